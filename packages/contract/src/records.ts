import type { Schemas } from './client';

export type Entry = Schemas['Entry'];
export type EntryKind = Schemas['EntryKind'];
export type UserDocument = Schemas['UserDocument'];
export type UserRecord = Schemas['UserRecord'];
export type VersionedRecord = Schemas['VersionedRecord'];
export type Change = Schemas['Change'];
export type Pulled = Schemas['Pulled'];
export type Pushed = Schemas['Pushed'];
