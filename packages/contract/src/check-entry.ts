import { DAY_MS, startOf } from './calendar/dates';
import type { EntryDraft } from './entry-draft';
import { NOTE_CHARACTERS } from './generated/limits';
import type { EntryKind } from './records';

export type EntryProblem =
  | 'required'
  | 'malformed'
  | 'not_positive'
  | 'too_large'
  | 'too_precise'
  | 'too_long'
  | 'future'
  | 'too_early'
  | 'same';

export interface EntryFault {
  field: keyof EntryDraft;
  problem: EntryProblem;
}

type Check<Value> = (value: Value, draft: EntryDraft, now: number) => EntryProblem | null;

const SEOUL_OFFSET_MS = 9 * 3_600_000;
const EARLIEST_DATE = Date.UTC(1900, 0, 1);

const TRADE_FIELDS = ['quantity', 'unit_price_usd'] as const;
const REQUIRED_FIELDS = new Map<string, readonly (keyof EntryDraft)[]>(
  Object.entries({
    buy: TRADE_FIELDS,
    sell: TRADE_FIELDS,
    opening: TRADE_FIELDS,
    dividend: ['amount_usd'],
    split: ['ratio_new', 'ratio_old'],
    rename: ['to_symbol'],
    transfer: ['quantity'],
  } as const satisfies Record<EntryKind, unknown>),
);

const matching =
  (pattern: RegExp): Check<string> =>
  (text) =>
    pattern.test(text) ? null : 'malformed';

const uuid = matching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const symbol = matching(/^[A-Z0-9][A-Z0-9.-]{0,19}$/);

const decimal =
  (places: number, largest: number, zero: 'allowed' | 'refused'): Check<string> =>
  (text) => {
    const parts = /^(-?)(\d{1,14})(?:\.(\d{1,14}))?$/.exec(text);
    if (!parts) return 'malformed';
    const whole = Number(parts[2]);
    const fraction = (parts[3] ?? '').replace(/0+$/, '');
    if (parts[1] || (zero === 'refused' && whole === 0 && !fraction)) return 'not_positive';
    if (whole > largest || (whole === largest && fraction)) return 'too_large';
    return fraction.length > places ? 'too_precise' : null;
  };

/** "Today" is Korea's, which is never behind New York's. */
const date =
  (daysAhead: number): Check<string> =>
  (text, _draft, now) => {
    const midnight = /^\d{4}-\d\d-\d\d$/.test(text) ? startOf(text) : NaN;
    if (new Date(midnight).getUTCDate() !== Number(text.slice(8))) return 'malformed';
    if (midnight < EARLIEST_DATE) return 'too_early';
    return midnight > now + SEOUL_OFFSET_MS + daysAhead * DAY_MS ? 'future' : null;
  };

const ratioTerm: Check<number> = (term) => {
  if (!Number.isInteger(term)) return 'malformed';
  if (term < 1) return 'not_positive';
  return term > 1_000_000 ? 'too_large' : null;
};

const note: Check<string> = (text) => {
  const characters = Array.from(text);
  if (characters.length > NOTE_CHARACTERS) return 'too_long';
  // Postgres stores neither NUL nor half of a surrogate pair.
  return characters.some((one) => one === '\0' || /^[\ud800-\udfff]$/.test(one))
    ? 'malformed'
    : null;
};

const dollars = decimal(6, 1e12, 'allowed');
const exchangeRate = decimal(6, 100_000, 'refused');
const purchasePrice = decimal(4, 1e9, 'refused');
// Shares may arrive as a gift or a spin-off, and leave as worthless.
const otherPrice = decimal(4, 1e9, 'allowed');

const CHECKS: { [Field in keyof EntryDraft]: Check<NonNullable<EntryDraft[Field]>> } = {
  id: uuid,
  kind: (kind) => (REQUIRED_FIELDS.has(kind) ? null : 'malformed'),
  symbol,
  purchased_on: date(0),
  sequence: (sequence) => (Number.isSafeInteger(sequence) ? null : 'malformed'),
  account_id: uuid,
  to_account_id: uuid,
  to_symbol: (text, draft, now) => (text === draft.symbol ? 'same' : symbol(text, draft, now)),
  quantity: decimal(6, 1_000_000, 'refused'),
  unit_price_usd: (text, draft, now) =>
    (draft.kind === 'buy' ? purchasePrice : otherPrice)(text, draft, now),
  amount_usd: dollars,
  fee_usd: dollars,
  tax_usd: dollars,
  ratio_new: ratioTerm,
  ratio_old: ratioTerm,
  settled_on: date(30),
  rate: exchangeRate,
  base_rate: exchangeRate,
  shares_as_of: date(0),
  import_id: uuid,
  note,
};
const FIELDS = Object.keys(CHECKS) as (keyof EntryDraft)[];

function checkField<Field extends keyof EntryDraft>(
  field: Field,
  draft: EntryDraft,
  now: number,
): EntryProblem | null {
  const value = draft[field];
  if (value === null) return REQUIRED_FIELDS.get(draft.kind)?.includes(field) ? 'required' : null;
  if (value === '' && field !== 'note') return 'required';
  return CHECKS[field](value, draft, now);
}

/**
 * What the server would refuse in an entry; empty when it is valid. Guests have no server, so the
 * rules exist on both sides, and `data/cases/entries.json` holds the two to the same answers.
 */
export function checkEntry(draft: EntryDraft, now: number): EntryFault[] {
  const faults: EntryFault[] = [];
  for (const field of FIELDS) {
    const problem = checkField(field, draft, now);
    if (problem) faults.push({ field, problem });
  }
  if (draft.kind === 'transfer' && draft.account_id === draft.to_account_id) {
    faults.push({ field: 'to_account_id', problem: 'same' });
  }
  return faults;
}
