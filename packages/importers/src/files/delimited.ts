import Papa from 'papaparse';
import { FileError } from '../file-error';
import { MAX_GRID_ROWS } from '../limits';
import type { OnProgress } from '../progress';
import type { Grid, Source } from './source';

const SEPARATORS = ['\t', ',', ';', '|'];
const ROWS_PER_STEP = 5000;
const SAMPLE_CHARACTERS = 32 * 1024;

/** The most cells that two rows share. Papa's own guess is misled by titles above a table. */
function tableWidth(sample: string, delimiter: string): number {
  const widths = Papa.parse<string[]>(sample, { delimiter, newline: '\n' })
    .data.map((cells) => cells.length)
    .sort((a, b) => b - a);
  const [widest = 0, next = 0] = widths;
  return next + widest / (widest + 1);
}

function chooseSeparator(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const widths = SEPARATORS.map((separator) => tableWidth(sample, separator));
  return SEPARATORS[widths.indexOf(Math.max(...widths))] ?? ',';
}

/** A quote opens a field only straight after its separator. */
function unpad(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  const quotedOrPadding = new RegExp(`"[^"]*"|([${separator}]) +(?=")`, 'g');
  return text.replace(quotedOrPadding, (match, padded?: string) => padded ?? match);
}

export async function readDelimited(raw: string, onProgress?: OnProgress): Promise<Source> {
  const text = raw.replace(/\r\n?/g, '\n');
  const separator = chooseSeparator(text);
  const unpadded = unpad(text, separator);
  const grid: Grid = [];
  // Papa's fast mode would split all the rest of the text at every step.
  const options = {
    delimiter: separator,
    newline: '\n',
    preview: ROWS_PER_STEP,
    fastMode: false,
  } as const;
  for (let start = 0; ;) {
    const { data, errors, meta } = Papa.parse<string[]>(unpadded.slice(start), options);
    if (grid.push(...data) > MAX_GRID_ROWS) throw new FileError('too-many-rows');
    if (!meta.truncated) {
      const hasOpenQuote = errors.some(({ code }) => code === 'MissingQuotes');
      return { grids: [grid], text, separator, hasOpenQuote };
    }
    start += meta.cursor;
    await onProgress?.(start / unpadded.length);
  }
}
