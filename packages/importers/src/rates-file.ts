import { type DatedValue, isWonRate, toPlain } from '@seohak/ledger';
import { readDate } from './cells/dates';
import { readNumber } from './cells/numbers';
import { keyOf } from './cells/text';
import { FileError } from './file-error';
import type { Grid, Source } from './files/source';
import type { Problem } from './reading/activity';
import {
  type SpellingAnswers,
  SpellingEvidence,
  type SpellingQuestion,
} from './reading/conventions';
import { HEADER_SEARCH_ROWS, type Table, tableAt } from './reading/table';

const DATE_HEADER = /^(date|날짜|일자|기준일|기준일자)$/;
const RATE_HEADER = /^(rate|baserate|usdkrw|환율|기준환율|매매기준율)$/;

/** Two columns that start with a date and a number can be nothing else, header or not. */
function withHeader(grid: Grid): { rows: Grid; added: number } {
  const [date = '', rate = '', ...rest] = grid[0] ?? [];
  const isBare = rest.length === 0 && readDate(date, 'ymd') && readNumber(rate, 'point');
  return isBare ? { rows: [['date', 'rate'], ...grid], added: 1 } : { rows: grid, added: 0 };
}

/** A table of dates and base rates, reduced to those two columns. */
export function findRateTable(source: Source): Table | null {
  for (const { rows: grid, added } of source.grids.map(withHeader)) {
    for (const [start, cells] of grid.slice(0, HEADER_SEARCH_ROWS).entries()) {
      const keys = cells.map(keyOf);
      const columns = [DATE_HEADER, RATE_HEADER].map((header) =>
        keys.findIndex((key) => header.test(key)),
      );
      const isLedger = keys.some((key) => /symbol|ticker|quantity|종목|티커|수량/.test(key));
      if (columns.includes(-1) || isLedger) continue;
      const { header, records, separator } = tableAt(source, grid, start);
      if (records.length === 0) throw new FileError('no-rows');
      const pick = (row: string[]): string[] => columns.map((index) => row[index]?.trim() ?? '');
      return {
        header: pick(header),
        records: records.map((record) => ({
          ...record,
          row: record.row - added,
          cells: pick(record.cells),
        })),
        separator,
      };
    }
  }
  return null;
}

export interface RateFile {
  rates: DatedValue[];
  problems: Problem[];
}

export function readRates(table: Table, answers: SpellingAnswers): RateFile | SpellingQuestion {
  const evidence = new SpellingEvidence();
  for (const { cells } of table.records) evidence.see({ date: cells[0], rate: cells[1] });
  const spelling = evidence.verdict(answers, table);
  if ('kind' in spelling) return spelling;
  const file: RateFile = { rates: [], problems: [] };
  for (const {
    row,
    isShifted,
    cells: [dateCell = '', rateCell = ''],
  } of table.records) {
    // Banks list holidays with no rate.
    if (!/\d/.test(dateCell) || /^[-.]?$/.test(rateCell)) continue;
    const date = readDate(dateCell, spelling.dateOrder);
    const rate = readNumber(rateCell, spelling.decimalMark);
    if (isShifted) file.problems.push({ row, reason: 'shifted' });
    else if (!date)
      file.problems.push({ row, reason: 'bad-date', column: table.header[0], value: dateCell });
    else if (rate !== null && isWonRate(rate)) file.rates.push([date, toPlain(rate, 4)]);
    else
      file.problems.push({
        row,
        reason: rate === null ? 'bad-number' : 'out-of-range',
        column: table.header[1],
        value: rateCell,
      });
  }
  return file;
}
