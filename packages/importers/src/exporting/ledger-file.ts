import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  DEFAULT_ACCOUNT_ID,
  type Ledger,
  methodOf,
  type Movement,
  type ParsedEntry,
  type Security,
  taxRate,
  toPlain,
  yearOf,
} from '@seohak/ledger';
import Papa from 'papaparse';
import { guardFormula } from '../cells/text';
import { compareText } from '../compare-text';

// prettier-ignore
const COLUMNS = [
  'date', 'type', 'symbol', 'quantity', 'price', 'amount', 'fee', 'tax', 'ratio', 'account', 'to_account',
  'settled', 'rate', 'base_rate', 'note', 'to_symbol', 'shares_as_of', 'broker', 'method', 'ria',
] as const;
/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

type Row = Partial<Record<(typeof COLUMNS)[number], string | null>> & {
  date: string;
  sequence: number;
};

/** A name of its own for each account. The default account has none while it has no settings. */
function accountNames({ accounts }: Ledger): (id: string | null) => string {
  const names = new Map<string, string>();
  const taken = new Set<string>();
  return (stored) => {
    const id = stored ?? DEFAULT_ACCOUNT_ID;
    const known = names.get(id);
    if (known !== undefined) return known;
    const account = accounts.get(id);
    const hasSettings =
      account &&
      (account.broker !== null || account.isRia || Object.keys(account.methods).length > 0);
    const base =
      account?.name || (stored === null && !hasSettings ? '' : (account?.broker ?? 'account'));
    let name = base;
    for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = `${base} ${copy}`;
    taken.add(name.toLowerCase());
    names.set(id, guardFormula(name));
    return guardFormula(name);
  };
}

/** The base rate that the figures used, unless it only stands in for the official one. */
function officialRate(movement: Movement | undefined): string | null {
  const rate = movement && taxRate(movement) === movement.baseRate ? movement.baseRate : null;
  return rate && (rate.source === 'entry' || (rate.source === 'official' && !rate.isProvisional))
    ? toPlain(rate.value)
    : null;
}

function entryRow(
  { entry, accountId, kind }: ParsedEntry,
  movement: Movement | undefined,
  ledger: Ledger,
  nameOf: (id: string | null) => string,
): Row {
  const account = ledger.accounts.get(accountId);
  const name = nameOf(entry.account_id);
  const method =
    movement && (kind === 'sell' || kind === 'transfer')
      ? methodOf(account, yearOf(movement.settledOn))
      : null;
  return {
    sequence: entry.sequence,
    date: entry.purchased_on,
    type: entry.kind,
    symbol: entry.symbol,
    quantity: entry.quantity,
    price: entry.unit_price_usd,
    amount: entry.amount_usd,
    fee: entry.fee_usd,
    tax: entry.tax_usd,
    ratio: entry.ratio_new === null ? null : `${entry.ratio_new}:${entry.ratio_old}`,
    account: name,
    to_account: kind === 'transfer' ? nameOf(entry.to_account_id) : null,
    // A sale's own date is always written, since the method beside it goes by that year.
    settled: method ? movement?.settledOn : entry.settled_on,
    rate: entry.rate,
    base_rate: kind === 'transfer' ? null : officialRate(movement),
    note: entry.note && guardFormula(entry.note),
    to_symbol: entry.to_symbol,
    shares_as_of: entry.shares_as_of,
    broker: name && (account?.broker ?? 'none'),
    method,
    ria: account?.isRia ? 'yes' : null,
  };
}

/** The provider's splits, on their ex-dates, under the symbol that the security had then. */
function providerSplitRows(security: Security): Row[] {
  const datesOfEntries = new Map(
    security.entries.map(({ entry }) => [entry.id, entry.purchased_on]),
  );
  const renames = security.entries.filter(
    (parsed) => parsed.kind === 'rename' && !security.scale.conversions.has(parsed),
  );
  return security.splits
    .filter(({ date, entryIds }) => !entryIds.some((id) => datesOfEntries.get(id) === date))
    .map(({ date, ratio_new, ratio_old }) => ({
      sequence: -Infinity,
      date,
      type: 'split',
      symbol:
        renames.find(({ entry }) => entry.purchased_on >= date)?.entry.symbol ?? security.symbol,
      ratio: `${ratio_new}:${ratio_old}`,
    }));
}

/** The ledger file. It includes the splits and official rates that were used, so it stands alone. */
export function writeLedgerFile(ledger: Ledger): Uint8Array {
  const nameOf = accountNames(ledger);
  const rows = [...ledger.securities.values()].flatMap((security) => {
    const movements = new Map(security.movements.map((movement) => [movement.parsed, movement]));
    return providerSplitRows(security).concat(
      security.entries.map((parsed) => entryRow(parsed, movements.get(parsed), ledger, nameOf)),
    );
  });
  rows.sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      Number(a.sequence > b.sequence) - Number(a.sequence < b.sequence),
  );
  const text = Papa.unparse([
    [...COLUMNS],
    ...rows.map((row) => COLUMNS.map((column) => row[column] ?? '')),
  ]);
  return utf8fromStringLoose(`${BYTE_ORDER_MARK}${text}\r\n`);
}
