export { SyncClient, type SyncProgress } from './client';
export { Editor, type Edits } from './editor';
export { isStoreFailure, UserDataError } from './errors';
export type { Journal, JournalPage } from './journal';
export {
  clearMergedGuest,
  hasUnmergedData,
  mergeGuest,
  previewMerge,
  type MergePreview,
} from './merge';
export { isEntry } from './record';
export { Replica } from './replica';
export type { Device } from './stage';
export type { SetAside } from './state';
export { httpTransport, type Transport } from './transport';
export { NO_USER_DATA, pendingOf, viewOf, type Pending, type UserData } from './view';
export { symbolOfKey } from './watchlist';
