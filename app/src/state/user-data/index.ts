export { UserDataError } from '@seohak/sync';
export { useUserDataActions } from './actions';
export {
  documentsAtom,
  entriesAtom,
  isArrivingAtom,
  pendingAtom,
  setAsideAtom,
  storeFailuresAtom,
  syncBlockedByStoreAtom,
  syncProgressAtom,
  userDataStatusAtom,
  watchlistAtom,
} from './atoms';
export { eraseCopy, sendUnsentEdits } from './erasing';
export { syncNow } from './link';
export { guestHasData, mergeGuestData, previewGuestData } from './merging';
