export { UserDataError } from '@seohak/sync';
export { useUserDataActions } from './actions';
export {
  documentsAtom,
  entriesAtom,
  pendingAtom,
  setAsideAtom,
  storeFailuresAtom,
  syncProgressAtom,
  unsentCountAtom,
  userDataStatusAtom,
  watchlistAtom,
} from './atoms';
