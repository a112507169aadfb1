export type * from './records';
export * from './calendar';
