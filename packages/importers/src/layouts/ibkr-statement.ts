import type { Source } from '../files/source';
import type { Table, TableRecord } from '../reading/table';
import { securityIn } from './ibkr-flex';
import { isNegative, type Layout } from './layout';

const SECTIONS = ['Trades', 'Dividends', 'Withholding Tax', 'Corporate Actions', 'Transfers'];
const COLUMNS = [
  'Asset Category',
  'Currency',
  'Symbol',
  'Description',
  'Date/Time',
  'Date',
  'Quantity',
  'Qty',
  'T. Price',
  'Proceeds',
  'Amount',
  'Comm/Fee',
];

/** Many tables in one file: a row names its section, then whether it is a header, data or a total. */
function tabulate({ grids: [grid = []] }: Source): Table | null {
  if (!grid.slice(0, 10).some(([section, role]) => section && role?.trim() === 'Header'))
    return null;
  const records: TableRecord[] = [];
  let header: string[] = [];
  grid.forEach((padded, index) => {
    const cells = padded.map((cell) => cell.trim());
    const [section = '', role, first = ''] = cells;
    if (role === 'Header') header = cells;
    if (role !== 'Data' || !SECTIONS.includes(section) || first.startsWith('Total')) return;
    // Executions and closed lots repeat what their order says.
    if (section === 'Trades' && first !== 'Order') return;
    const values = COLUMNS.map((column) => cells[header.indexOf(column)] ?? '');
    records.push({ row: index + 1, cells: [section, ...values] });
  });
  return { header: ['Section', ...COLUMNS], records };
}

export const ibkrStatement: Layout = {
  id: 'ibkr-statement',
  broker: 'ibkr',
  signature: [],
  tabulate,
  columns: {
    date: ['Date/Time', 'Date'],
    type: 'Section',
    symbol: 'Symbol',
    currency: 'Currency',
    quantity: ['Quantity', 'Qty'],
    price: 'T. Price',
    amount: ['Proceeds', 'Amount'],
    fee: 'Comm/Fee',
  },
  words: {
    buy: ['buy'],
    sell: ['sell'],
    split: ['split'],
    dividend: ['Dividends'],
    withholding: ['Withholding Tax'],
    sharesIn: ['Transfers'],
  },
  adapt(cells, cell) {
    const category = cell('Asset Category');
    if (category === 'Forex' || category === 'Cash') return 'cash';
    if (category && category !== 'Stocks') return 'not-shares';
    if (cells.type === 'Trades')
      return { ...cells, type: isNegative(cells.quantity) ? 'sell' : 'buy' };
    const described = { ...cells, ...securityIn(cell('Description')) };
    const ratio = /Split (\d+ for \d+)/i.exec(cell('Description'))?.[1];
    if (!ratio) return described;
    return isNegative(cells.quantity) ? [] : { ...described, type: 'split', ratio };
  },
};
