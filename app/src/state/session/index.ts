export {
  credentialsAtom,
  profileAtom,
  type Session,
  sessionExpiredAtom,
  signedOutByServerAtom,
  startSessionAtom,
} from './atoms';
export { changeNickname, refreshProfileAtom, syncProfile } from './profile';
export { deleteAccount, endSession, endTokenOnServer, tokensToEndAtom } from './sign-out';
