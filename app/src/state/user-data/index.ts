export { UserDataError } from '@seohak/sync';
export { syncNow, useAccountData } from './account';
export { useUserDataActions } from './actions';
export {
  documentsAtom,
  entriesAtom,
  pendingAtom,
  setAsideAtom,
  storeFailuresAtom,
  syncBlockedByStoreAtom,
  syncProgressAtom,
  userDataStatusAtom,
  watchlistAtom,
} from './atoms';
