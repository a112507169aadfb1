export * from './accounts/accounts';
export * from './accounts/brokers';
export { entryAmount, parseEntries, quantityForAmount } from './entries/parse';
export type { ParsedEntry } from './entries/parse';
export type { AppliedSplit, KnownSplit } from './entries/splits';
export type { HistoryCurrency } from './history/flows';
export * from './history/history';
export type { MoneyWeightedReturn } from './history/returns';
export { type Closes, dailyValues } from './history/values';
export * from './holdings/allocation';
export * from './holdings/edits';
export { holdingOf, holdingsOf, isInFilter } from './holdings/holdings';
export type { Holding, Holdings, Settled } from './holdings/holdings';
export { cashRate, inWon, receivingAccountOf } from './holdings/position';
export { replay, type ReplayOptions, replayParsed } from './holdings/replay';
export { type RestatementQuestion, restatementQuestions } from './holdings/restatement';
export * from './holdings/trades';
export type * from './holdings/types';
export * from './holdings/valuation';
export * from './market/base-rates';
export * from './market/won-rate';
export { dayOf, yearOf } from './market/days';
export {
  calendarSeries,
  type CalendarValues,
  dailySeries,
  type DailySeries,
  type DatedValue,
  extendCalendar,
} from './market/series';
export { defaultSettlementDate } from './market/settlement';
export * from './numbers/decimal';
export * from './numbers/typed-number';
export type { Assessment } from './tax/assessment';
export { type TaxDoubt, taxRate } from './tax/doubts';
export { type LineAmounts, taxBook, type TaxBook, type TaxLine, taxYears } from './tax/lines';
export { RIA_OUTSIDE_AMOUNTS } from './tax/ria';
export { dueDates, lastTradeDate } from './tax/rules';
export * from './tax/settings';
export { type AccountTax, taxYear, type TaxYear, totalOfLines } from './tax/year';
export * from './tax/what-if';
export * from './dividends/income';
export * from './dividends/proposals';
export { type Documents, readDocuments } from './documents';
export { BOOKING_DELAY_DAYS, isSameSplit } from './entries/splits';
export { QUANTITY_PLACES, toShares, toUnits } from './entries/share-scale';
export { groupBy } from './group-by';
export { memoize } from './memoize';
