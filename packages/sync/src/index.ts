export { SyncClient, type SyncProgress } from './client';
export { Editor, type Edits } from './editor';
export { isStoreFailure, UserDataError } from './errors';
export type { Journal, JournalPage } from './journal';
export {
  clearMergedGuest,
  hasUnmergedData,
  mergeGuest,
  type MergePreview,
  passToGuest,
  previewMerge,
} from './merge';
export { isEntry } from './record';
export { Replica } from './replica';
export type { Device } from './stage';
export type { SetAside } from './state';
export { httpTransport, type Transport } from './transport';
export { NO_USER_DATA, type Pending, pendingOf, type UserData, viewOf } from './view';
export { symbolOfKey } from './watchlist';
