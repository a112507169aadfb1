import type { Cells, Layout } from '../layouts/layout';
import { forEachPaced, type OnProgress, within } from '../progress';
import { type Activity, countSkip, type Problem, type Skipped } from './activity';
import { type SpellingAnswers, SpellingEvidence, type SpellingQuestion } from './conventions';
import { RowFault } from './figures';
import { isHarmless } from './harmless';
import { inTimeOrder } from './order';
import { RecordReader } from './records';
import { RowReader } from './row-reader';
import type { Table, TableRecord } from './table';

const QUOTED_CHARACTERS = 40;

/** A file, read. It keeps none of the columns that hold names or account numbers. */
export interface Statement {
  layout: Layout;
  /** Oldest first. */
  activities: Activity[];
  skipped: Skipped;
  problems: Problem[];
}

export interface ReadOptions extends SpellingAnswers {
  today: string;
  onProgress?: OnProgress;
}

/** Of a file that lists holdings date by date, only the newest list counts. */
function newestSnapshot(activities: Activity[], skipped: Skipped): Activity[] {
  const newest = activities.filter(({ date }) => date === activities[activities.length - 1]?.date);
  if (newest.length < activities.length)
    skipped['older-snapshot'] = activities.length - newest.length;
  return newest;
}

export async function readStatement(
  table: Table,
  layout: Layout,
  options: ReadOptions,
): Promise<Statement | SpellingQuestion> {
  const records = new RecordReader(layout, table);
  const evidence = new SpellingEvidence();
  await forEachPaced(
    table.records,
    (record) => {
      if (!record.isShifted) evidence.see(records.cellsOf(record));
    },
    within(0, 0.3, options.onProgress),
  );
  const spelling = evidence.verdict(options, {
    usualOrder: layout.dateOrder,
    separator: table.separator,
  });
  if ('kind' in spelling) return spelling;
  const rows = new RowReader(layout, records, { ...spelling, today: options.today });
  const activities: Activity[] = [];
  const skipped: Skipped = {};
  const problems: Problem[] = [];

  function readCells(cells: Cells, { row, isShifted }: TableRecord): void {
    try {
      const result = rows.read(cells, row);
      if (typeof result === 'string') countSkip(skipped, result);
      // A split reads nothing to the right of its ratio, and Wealthfolio's own sample shifts one.
      else if (isShifted && result.action !== 'split') problems.push({ row, reason: 'shifted' });
      else activities.push(result);
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      const fault = isShifted ? new RowFault('shifted') : error;
      const { reason, field } = fault;
      const value = field && cells[field]?.slice(0, QUOTED_CHARACTERS);
      problems.push({
        row,
        reason,
        column: field && records.headerOf(field),
        value,
        isHarmless: isHarmless(fault, cells, layout),
      });
    }
  }

  await forEachPaced(
    table.records,
    (record) => {
      const cells = records.cellsOf(record);
      if (records.isDecoration(record, cells)) return;
      const adapted = records.adapt(cells, record);
      if (typeof adapted === 'string') countSkip(skipped, adapted);
      else for (const part of adapted) readCells(part, record);
    },
    within(0.3, 1, options.onProgress),
  );
  const ordered = inTimeOrder(activities, layout.newestFirst);
  return {
    layout,
    activities: layout.snapshots ? newestSnapshot(ordered, skipped) : ordered,
    skipped,
    problems,
  };
}
