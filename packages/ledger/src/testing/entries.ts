import { BLANK_ENTRY } from '@seohak/contract';
import {
  baseRates,
  blankAccount,
  decimal,
  holdingsOf,
  holdingsToPrice,
  toPlain,
  totalPortfolio,
  valueHolding,
} from '..';

let count = 0;

export function entry(kind, date, fields = {}) {
  count += 1;
  return {
    ...BLANK_ENTRY,
    id: `entry-${count}`,
    kind,
    symbol: 'NVDA',
    purchased_on: date,
    sequence: count,
    created_at: '2027-01-01T00:00:00Z',
    updated_at: '2027-01-01T00:00:00Z',
    deleted: false,
    ...fields,
  };
}

const trade =
  (kind) =>
  (date, quantity, price, fields = {}) =>
    entry(kind, date, { quantity: String(quantity), unit_price_usd: String(price), ...fields });

export const buy = trade('buy');
export const sell = trade('sell');
export const opening = trade('opening');

export const split = (date, ratio_new, ratio_old, fields = {}) =>
  entry('split', date, { ratio_new, ratio_old, ...fields });

export const transfer = (date, quantity, account_id, to_account_id) =>
  entry('transfer', date, { quantity: String(quantity), account_id, to_account_id });

export const dividend = (date, amount_usd, tax_usd, fields = {}) =>
  entry('dividend', date, { amount_usd, tax_usd, ...fields });

export const account = (id, fields) => ({ ...blankAccount(id), ...fields });

export const officialRates = (rates) =>
  baseRates([{ source: 'official', rows: Object.entries(rates) }]);

export const providerSplit = (date, ratio_new, ratio_old) =>
  new Map([['NVDA', [{ date, ratio_new, ratio_old }]]]);

/** `prices` holds `[price, previous close]` by symbol. */
export function portfolioOf(ledger, prices, { rate = null, tradingDay = '2027-01-05' } = {}) {
  const now = { rate: rate && decimal(rate), tradingDay };
  const valued = holdingsToPrice(holdingsOf(ledger), tradingDay).map((holding) => {
    const [price, previous] = prices[holding.symbol] ?? [];
    const quote = price && {
      price: decimal(price),
      previousClose: previous ? decimal(previous) : null,
    };
    return valueHolding(holding, quote ?? null, now);
  });
  return totalPortfolio(valued, now.rate);
}

/** An object's decimals as text, to compare with expected figures. */
export function plain(value, places = 4) {
  if (typeof value === 'bigint') return toPlain(value, places);
  if (Array.isArray(value)) return value.map((item) => plain(item, places));
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, plain(item, places)]));
}
