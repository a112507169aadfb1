export { addDays, dateOf, DAY_MS, isWeekday, startOf } from './dates';
export * from './sessions';
export * from './settlement';
export * from './trading-days';
