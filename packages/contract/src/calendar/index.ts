export { addDays, dateOf, DAY_MS, startOf } from './dates';
export * from './sessions';
export * from './settlement';
export * from './trading-days';
