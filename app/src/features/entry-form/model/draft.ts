import { checkEntry, type EntryDraft, type EntryFault, type EntryProblem } from '@seohak/contract';
import {
  type Decimal,
  isWonRate,
  parseDecimal,
  parseTypedNumber,
  quantityForAmount,
  toPlain,
  toStoredAccountId,
  ZERO,
} from '@seohak/ledger';
import {
  type Field,
  type FormValues,
  isByAmount,
  layoutOf,
  NUMBER_FIELDS,
  type NumberField,
} from './values';

export type Problem =
  | EntryProblem
  | 'not_a_number'
  | 'not_whole'
  | 'not_a_rate'
  | 'negative'
  | 'too_many_shares'
  | 'price_too_precise'
  | 'no_symbol'
  | 'buys_nothing'
  | 'before_trade'
  | 'above_dividend';

export type Problems = Partial<Record<Field, Problem>>;

function isNumberField(field: string): field is NumberField {
  return NUMBER_FIELDS.some((known) => known === field);
}

function stored(field: Field, text: string): string | number | null {
  if (field === 'account_id' || field === 'to_account_id') return toStoredAccountId(text);
  if (field === 'purchased_on') return text;
  if (!isNumberField(field)) return text.trim() || null;
  const value = parseTypedNumber(text);
  if (value === null) return null;
  return field === 'ratio_old' || field === 'ratio_new' ? Number(toPlain(value)) : toPlain(value);
}

function numberOf(text: string | null): Decimal | null {
  return text === null ? null : parseDecimal(text);
}

/** A trade's exact total, where it has one, stands for as long as its quantity and price do. */
function withTotal(draft: EntryDraft, values: FormValues, base: EntryDraft): EntryDraft {
  if (values.kind === 'dividend') return draft;
  const price = numberOf(draft.unit_price_usd);
  if (isByAmount(values)) {
    const amount = numberOf(draft.amount_usd);
    const quantity = amount === null || price === null ? null : quantityForAmount(amount, price);
    return { ...draft, quantity: quantity === null ? null : toPlain(quantity) };
  }
  const isSame =
    price === numberOf(base.unit_price_usd) && numberOf(draft.quantity) === numberOf(base.quantity);
  return isSame ? draft : { ...draft, amount_usd: null };
}

function sharesAsOf(values: FormValues, base: EntryDraft): string | null {
  const { shares_as_of: before } = base;
  if (before === null || values.symbol !== base.symbol) return null;
  return values.isRestated && before > values.purchased_on ? before : values.purchased_on;
}

/** The entry that saving would store. What the form does not show stays as `base` has it. */
export function draftOf(values: FormValues, base: EntryDraft): EntryDraft {
  const { main, details } = layoutOf(values);
  const typed = [...main, ...details].map(
    (field) => [field, stored(field, values[field])] as const,
  );
  const draft = {
    ...base,
    ...Object.fromEntries(typed),
    kind: values.kind,
    symbol: values.symbol,
    shares_as_of: sharesAsOf(values, base),
  };
  // An imported opening position's base rate, which the form does not show, would override the new rate in tax.
  if (values.kind === 'opening' && numberOf(draft.rate) !== numberOf(base.rate))
    draft.base_rate = null;
  return withTotal(draft, values, base);
}

const MAY_BE_ZERO: readonly string[] = ['fee_usd', 'tax_usd'];

function explain({ field, problem }: EntryFault): Problem {
  if (field === 'symbol' || (field === 'to_symbol' && problem === 'required')) return 'no_symbol';
  if (field === 'quantity' && problem === 'too_large') return 'too_many_shares';
  if (field === 'unit_price_usd' && problem === 'too_precise') return 'price_too_precise';
  if (problem === 'not_positive' && MAY_BE_ZERO.includes(field)) return 'negative';
  return problem === 'malformed' && field.startsWith('ratio') ? 'not_whole' : problem;
}

/** Empty when the entry may be saved, as far as the entry alone can tell. */
export function problemsOf(values: FormValues, base: EntryDraft, now: number): Problems {
  const draft = draftOf(values, base);
  const { main, details } = layoutOf(values);
  const shown: readonly Field[] = ['symbol', ...main, ...details];
  const problems: Problems = {};

  for (const field of shown) {
    const isTyped = isNumberField(field) && values[field].trim() !== '';
    if (isTyped && parseTypedNumber(values[field]) === null) problems[field] = 'not_a_number';
  }
  const amount = numberOf(draft.amount_usd);
  if (shown.includes('amount_usd')) {
    if (amount === null) problems.amount_usd ??= 'required';
    else if (amount <= ZERO) problems.amount_usd = 'not_positive';
  }
  for (const fault of checkEntry(draft, now)) {
    const field = shown.find((name) => name === fault.field);
    if (field) problems[field] ??= explain(fault);
    else if (fault.field === 'quantity' && fault.problem !== 'required') {
      problems.amount_usd ??= fault.problem === 'too_large' ? 'too_many_shares' : 'buys_nothing';
    }
  }

  for (const field of ['rate', 'base_rate'] as const) {
    const rate = shown.includes(field) ? numberOf(draft[field]) : null;
    if (rate !== null && !isWonRate(rate)) problems[field] ??= 'not_a_rate';
  }
  if (isByAmount(values) && numberOf(draft.unit_price_usd) === ZERO) {
    problems.unit_price_usd = 'not_positive';
  }
  if (shown.includes('settled_on') && draft.settled_on && draft.settled_on < draft.purchased_on) {
    problems.settled_on ??= 'before_trade';
  }
  if (values.kind === 'dividend' && amount !== null && (numberOf(draft.tax_usd) ?? ZERO) > amount) {
    problems.tax_usd ??= 'above_dividend';
  }
  if (values.kind === 'split' && draft.ratio_new === draft.ratio_old) problems.ratio_new ??= 'same';
  return problems;
}
