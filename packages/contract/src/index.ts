export * from './check-entry';
export * from './entry-draft';
export * from './records';
export * from './calendar';
export * from './client';
export * from './generated/limits';
