import { Parser } from 'htmlparser2';
import { FileError } from '../file-error';
import { FILE_LIMITS, MAX_GRID_ROWS } from '../limits';
import type { Grid } from './source';

function span(attribute: string | undefined): number {
  return Math.min(Math.max(Number(attribute) || 1, 1), FILE_LIMITS.columns);
}

/** The rows of all the page's tables. A merged cell's text stands in its first place only. */
export function readHtml(html: string): Grid {
  if (!/<\/table\s*>/i.test(html))
    throw new FileError(/<tr\b/i.test(html) ? 'cut-off' : 'unrelated');
  const grid: Grid = [];
  /** For each column, the number of the last row that a cell from above covers. */
  const coveredUntil: number[] = [];
  let cells: string[] = [];
  let open: number | null = null;

  function openCell(attributes: Record<string, string>): void {
    while ((coveredUntil[cells.length] ?? 0) >= grid.length) cells.push('');
    if (cells.length >= FILE_LIMITS.columns) return;
    open = cells.length;
    for (let count = span(attributes.colspan); count > 0; count -= 1) {
      coveredUntil[cells.length] = grid.length + span(attributes.rowspan) - 1;
      cells.push('');
    }
  }

  new Parser({
    onopentag(name, attributes) {
      if (name === 'tr') {
        cells = [];
        open = null;
        if (grid.push(cells) > MAX_GRID_ROWS) throw new FileError('too-many-rows');
      } else if ((name === 'td' || name === 'th') && grid.length > 0) openCell(attributes);
    },
    ontext(text) {
      if (open !== null) cells[open] += text;
    },
    onclosetag(name) {
      if (name === 'td' || name === 'th') open = null;
    },
  }).end(html);
  return grid;
}
