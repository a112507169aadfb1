import { tradeDateOfSettlement } from '@seohak/contract';
import { memoize, toPlain } from '@seohak/ledger';
import { type DateOrder, readDate } from '../cells/dates';
import { type DecimalMark, readNumber } from '../cells/numbers';
import { readRatio } from '../cells/ratios';
import { freeText, keyOf, plainText } from '../cells/text';
import { tickerOf } from '../cells/tickers';
import {
  type Action,
  type Cells,
  type DateField,
  isNegative,
  type Layout,
  type SkipReason,
} from '../layouts/layout';
import type { Activity, SecurityName } from './activity';
import { type NumberOf, readFigures, RowFault } from './figures';
import { isSkip, type Meaning, type RecordReader } from './records';

export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** The date of a holding that has none. */
  today: string;
}

const DOLLAR = /^(usd|us\$|\$|달러|미국달러|미달러|미화)$/;
const CURRENCY = /^([a-z]{3}|other|[₩¥€£]|.{0,6}(원|원화|엔|엔화|위안|위안화|유로|달러))$/;

function isTrade(action: Action): boolean {
  return action === 'buy' || action === 'sell';
}

/** Turns one record's cells into an activity. */
export class RowReader {
  private readonly key = memoize(keyOf);
  private readonly text = memoize(freeText);
  private readonly tradeDate = memoize((settled: string) => tradeDateOfSettlement(settled));
  private readonly dateIn: (cell: string) => string | null;
  /** One object for each spelling, so that it is resolved once. */
  private readonly security = memoize((joined: string): SecurityName => {
    const [symbol = '', isin = '', name = ''] = joined.split('\x1f').map(plainText);
    return { symbol, isin, name };
  });

  constructor(
    private readonly layout: Layout,
    private readonly records: RecordReader,
    private readonly conventions: Conventions,
  ) {
    this.dateIn = memoize((cell: string) => readDate(cell, conventions.dateOrder));
  }

  /** Throws a `RowFault` for a row that it does not understand. */
  read(cells: Cells, row: number): Activity | SkipReason {
    const meaning = this.meaningOf(cells);
    if (meaning && isSkip(meaning)) return meaning;
    if (this.isForeign(cells)) return 'foreign';
    if (!meaning) throw new RowFault(cells.type ? 'unknown-type' : 'missing-value', 'type');
    if (!(cells.symbol || cells.isin || cells.name)) throw new RowFault('missing-value', 'symbol');
    if (meaning === 'rename' && !tickerOf(plainText(cells.toSymbol ?? '')))
      throw new RowFault(cells.toSymbol ? 'unknown-type' : 'missing-value', 'toSymbol');
    const ratio = meaning === 'split' ? readRatio(cells.ratio ?? '') : null;
    if (meaning === 'split' && !ratio)
      throw new RowFault(cells.ratio ? 'bad-ratio' : 'missing-value', 'ratio');

    const settled = this.date(cells, 'settled');
    const date = this.date(cells, 'date') ?? (settled && this.dateOfBooking(meaning, settled));
    if (!date && !(this.layout.datesOptional && meaning === 'buy')) {
      throw new RowFault('missing-value', this.layout.columns.date ? 'date' : 'settled');
    }
    if (isTrade(meaning) && date && settled && settled < date)
      throw new RowFault('out-of-range', 'settled');

    const action = date ? meaning : 'opening';
    return {
      row,
      action,
      date: date ?? this.conventions.today,
      isUndated: !date,
      settled,
      sharesAsOf: this.date(cells, 'sharesAsOf'),
      security: this.security(
        `${cells.symbol ?? ''}\x1f${cells.isin ?? ''}\x1f${cells.name ?? ''}`,
      ),
      toSecurity: meaning === 'rename' ? this.security(cells.toSymbol ?? '') : null,
      ratio,
      account: this.text(cells.account ?? ''),
      toAccount: this.text(cells.toAccount ?? ''),
      broker: this.key(cells.broker ?? ''),
      method: this.key(cells.method ?? ''),
      isRia: this.key(cells.ria ?? '') === 'yes',
      note: cells.note ? freeText(cells.note) : '',
      reference: cells.reference ? this.reference(cells.reference) : '',
      ...readFigures(action, this.numbersOf(cells), this.layout.standsAlone ?? false),
    };
  }

  private meaningOf({ type, quantity }: Cells): Meaning | null {
    if (type) return this.records.meaningOf(type);
    if (!this.layout.typesOptional) return null;
    return isNegative(quantity) ? 'sell' : 'buy';
  }

  private isForeign({ currency = '' }: Cells): boolean {
    const key = this.key(currency);
    if (key === '' || DOLLAR.test(key)) return false;
    if (!CURRENCY.test(key)) throw new RowFault('unknown-type', 'currency');
    return true;
  }

  /** A spreadsheet respells a row's number like any other. */
  private reference(cell: string): string {
    const value = readNumber(cell, this.conventions.decimalMark);
    return value === null ? cell : toPlain(value);
  }

  /** Only trades are booked days after they happen. */
  private dateOfBooking(action: Action, settled: string): string {
    return isTrade(action) ? this.tradeDate(settled) : settled;
  }

  private date(cells: Cells, field: DateField): string | null {
    const cell = cells[field];
    if (!cell) return null;
    const date = this.dateIn(cell);
    if (!date) throw new RowFault('bad-date', field);
    return date;
  }

  private numbersOf(cells: Cells): NumberOf {
    return (field) => {
      const cell = cells[field];
      if (!cell) return null;
      const value = readNumber(cell, this.conventions.decimalMark);
      if (value === null) throw new RowFault('bad-number', field);
      return value;
    };
  }
}
