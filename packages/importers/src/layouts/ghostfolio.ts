import * as v from 'valibot';
import { newYorkDate, utcDate } from '../cells/dates';
import type { Source } from '../files/source';
import type { Table } from '../reading/table';
import type { Layout } from './layout';

const HALF_DAY = 12 * 3_600_000;
const KEYS = [
  'date',
  'symbol',
  'dataSource',
  'currency',
  'unitPrice',
  'quantity',
  'type',
  'fee',
  'comment',
];
const HEADER = [
  'Date',
  'Code',
  'DataSource',
  'Currency',
  'Price',
  'Quantity',
  'Action',
  'Fee',
  'Note',
  'Account',
];
const Export = v.object({
  accounts: v.optional(v.array(v.object({ id: v.string(), name: v.string() }))),
  activities: v.array(v.record(v.string(), v.unknown())),
});

/** An instant on the hour is midnight where its owner lives; any other is the time of the trade. */
function tradeDate(cell: string): string {
  if (!/^\d{4}-\d\d-\d\dT.*Z$/.test(cell)) return cell;
  const instant = Date.parse(cell);
  return (
    (/:00:00(\.0+)?Z$/.test(cell) ? utcDate(instant + HALF_DAY) : newYorkDate(instant)) ?? cell
  );
}

function tabulate({ json }: Source): Table | null {
  if (!v.is(Export, json)) return null;
  // A file of one account goes where the user puts it; several stay apart, since tax matches lots by account.
  const { accounts = [] } = json;
  const names = new Map<unknown, string>(
    accounts.length > 1 ? accounts.map(({ id, name }) => [id, name]) : [],
  );
  const records = json.activities.map((activity, index) => ({
    row: index + 1,
    cells: [...KEYS.map((key) => activity[key]), names.get(activity.accountId)].map((value) =>
      typeof value === 'string' || typeof value === 'number' ? String(value) : '',
    ),
  }));
  return { header: HEADER, records };
}

export const ghostfolio: Layout = {
  id: 'ghostfolio',
  signature: ['Date', 'Code', 'Currency', 'Price', 'Quantity', 'Action', 'Fee'],
  tabulate,
  columns: {
    date: 'Date',
    type: 'Action',
    symbol: 'Code',
    currency: 'Currency',
    quantity: 'Quantity',
    price: 'Price',
    fee: 'Fee',
    note: 'Note',
    account: 'Account',
  },
  words: {
    buy: ['buy'],
    sell: ['sell'],
    dividend: ['dividend'],
    cash: ['fee', 'interest', 'liability'],
    'not-shares': ['item'],
  },
  handKept: true,
  adapt(cells, cell) {
    const isOwnAsset = /^(MANUAL|COINGECKO)$/i.test(cell('DataSource'));
    if (isOwnAsset && /buy|sell/i.test(cells.type ?? '')) return 'not-shares';
    return { ...cells, date: cells.date && tradeDate(cells.date) };
  },
};
