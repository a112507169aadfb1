/** Rows of cells. Empty rows are kept, so that an index names the row the user sees. */
export type Grid = string[][];

/** A file with its container taken off. */
export interface Source {
  /** One for each sheet. */
  grids: Grid[];
  text?: string;
  json?: unknown;
  /** Set for delimited text, where a stray separator shifts a row's cells. */
  separator?: string;
  /** A quoted field runs to the end of the text and swallows the rows after it. */
  hasOpenQuote?: boolean;
  /** The file stops without a line end, as one that was cut off does. */
  endsAbruptly?: boolean;
}
