import { BLANK_ENTRY, type EntryDraft, type EntryKind } from '@seohak/contract';
import { describe, expect, test } from 'vitest';
import { withField, withKind } from './changes';
import { draftOf, problemsOf } from './draft';
import { type FormValues, valuesOf } from './values';

const NOW = Date.parse('2026-03-04T15:00:00Z');
const blank: EntryDraft = {
  ...BLANK_ENTRY,
  id: '00000000-0000-4000-8000-000000000001',
  kind: 'buy',
  symbol: 'AAPL',
  purchased_on: '2026-03-02',
  sequence: 1,
};

const form = (typed: Partial<FormValues>, base = blank): FormValues => ({
  ...valuesOf(base.kind as EntryKind, base),
  ...typed,
});
const purchase = { quantity: '10', unit_price_usd: '100' };

test('numbers are read as people type them', () => {
  const typed = form({
    quantity: '1,250.5',
    unit_price_usd: '$１２０',
    rate: ' 1,380원',
    note: ' ',
  });
  expect(problemsOf(typed, blank, NOW)).toEqual({});
  expect(draftOf(typed, blank)).toEqual({
    ...blank,
    quantity: '1250.5',
    unit_price_usd: '120',
    rate: '1380',
  });
});

test.each<[Partial<FormValues>, object]>([
  [{ quantity: '' }, { quantity: 'required' }],
  [{ quantity: '0' }, { quantity: 'not_positive' }],
  [{ quantity: '-1' }, { quantity: 'not_positive' }],
  [{ quantity: '1,5' }, { quantity: 'not_a_number' }],
  [{ quantity: '0.0000001' }, { quantity: 'too_precise' }],
  [{ quantity: '1000000' }, {}],
  [{ quantity: '1000000.000001' }, { quantity: 'too_many_shares' }],
  [{ unit_price_usd: '0' }, { unit_price_usd: 'not_positive' }],
  [{ unit_price_usd: '1.23456' }, { unit_price_usd: 'price_too_precise' }],
  [{ purchased_on: '2026-03-06' }, { purchased_on: 'future' }],
  [{ purchased_on: '' }, { purchased_on: 'required' }],
  [{ symbol: '' }, { symbol: 'no_symbol' }],
  [{ fee_usd: 'free' }, { fee_usd: 'not_a_number' }],
  [{ fee_usd: '-1' }, { fee_usd: 'negative' }],
  [{ settled_on: '2026-03-01' }, { settled_on: 'before_trade' }],
  [{ byAmount: true }, { amount_usd: 'required' }],
  [{ byAmount: true, amount_usd: '0.00001' }, { amount_usd: 'buys_nothing' }],
  [{ byAmount: true, amount_usd: '900,000,000' }, { amount_usd: 'too_many_shares' }],
  [
    { kind: 'sell', byAmount: true, amount_usd: '5', unit_price_usd: '0' },
    { unit_price_usd: 'not_positive' },
  ],
  [{ kind: 'dividend', amount_usd: '2', tax_usd: '3' }, { tax_usd: 'above_dividend' }],
  [{ ...purchase, rate: '1.380' }, { rate: 'not_a_rate' }],
  [{ kind: 'split', ratio_old: '1', ratio_new: '1.5' }, { ratio_new: 'not_whole' }],
  [{ kind: 'split', ratio_old: '2', ratio_new: '2' }, { ratio_new: 'same' }],
  [{ kind: 'rename', to_symbol: 'AAPL' }, { to_symbol: 'same' }],
  [{ kind: 'transfer' }, { to_account_id: 'same' }],
])('%j has the problems %j', (typed, problems) => {
  expect(problemsOf(form({ ...purchase, ...typed }), blank, NOW)).toEqual(problems);
});

test('an amount buys whole millionths of a share and stays the exact cost', () => {
  const typed = form({ byAmount: true, amount_usd: '100', unit_price_usd: '300' });
  expect(draftOf(typed, blank)).toMatchObject({ quantity: '0.333333', amount_usd: '100' });
});

test('what was typed for another kind is not saved', () => {
  const typed = form({ ...purchase, kind: 'split', ratio_old: '1', ratio_new: '10' });
  expect(draftOf(typed, blank)).toEqual({ ...blank, kind: 'split', ratio_old: 1, ratio_new: 10 });
});

test("a dividend's tax follows its amount until it is typed", () => {
  const dividend = form({ kind: 'dividend' });
  const filled = { ...dividend, ...withField(dividend, 'amount_usd', '20') };
  expect(filled.tax_usd).toBe('3');
  expect(withField({ ...filled, tax_usd: '0' }, 'amount_usd', '30')).toEqual({ amount_usd: '30' });
  expect(withKind(filled, 'sell')).toEqual({ kind: 'sell', amount_usd: '', tax_usd: '' });
});

describe('editing an imported trade', () => {
  const imported: EntryDraft = {
    ...blank,
    purchased_on: '2024-03-04',
    quantity: '0.333333',
    unit_price_usd: '300.0000',
    amount_usd: '100.000000',
    shares_as_of: '2024-06-10',
    import_id: '00000000-0000-4000-8000-000000000002',
  };
  const edit = (typed: Partial<FormValues>) => draftOf(form(typed, imported), imported);

  test('a new note keeps all that the form does not show', () => {
    expect(edit({ note: 'gift' })).toEqual({ ...imported, unit_price_usd: '300', note: 'gift' });
  });

  test('a new quantity drops the old total', () => {
    expect(edit({ quantity: '1' })).toMatchObject({ amount_usd: null, shares_as_of: '2024-06-10' });
  });

  test('the answer about a split can be taken back, and never predates the trade', () => {
    expect(edit({ isRestated: false }).shares_as_of).toBe('2024-03-04');
    expect(edit({ purchased_on: '2024-07-01' }).shares_as_of).toBe('2024-07-01');
    expect(edit({ symbol: 'MSFT' }).shares_as_of).toBeNull();
  });
});

test('a new average rate replaces the base rate of an imported opening position', () => {
  const imported = { ...blank, ...purchase, kind: 'opening', rate: '1300', base_rate: '1310' };
  const edited = (typed: Partial<FormValues>) => draftOf(form(typed, imported), imported).base_rate;
  expect(edited({ quantity: '11' })).toBe('1310');
  expect(edited({ rate: '1,200' })).toBeNull();
});
