export {
  type Credentials,
  credentialsAtom,
  deletedAccountAtom,
  profileAtom,
  type Session,
  signedOutByServerAtom,
  startSessionAtom,
} from './atoms';
export {
  deleteAccount,
  endSession,
  endSessionIfRefused,
  endTokenOnServer,
  tokensToEndAtom,
} from './ending';
export { changeNickname, refreshProfileAtom, syncProfile } from './profile';
