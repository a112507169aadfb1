export { addDays } from './dates';
export * from './sessions';
export * from './settlement';
export * from './trading-days';
