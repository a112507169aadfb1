import { type Decimal, ONE, ZERO } from '@seohak/ledger';
import type { Ratio } from '../reading/activity';
import { readNumber } from './numbers';
import { plainText } from './text';

const LARGEST_TERM = 1_000_000n;

export function ratioOf(newShares: Decimal, oldShares: Decimal): Ratio | null {
  if (newShares <= ZERO || oldShares <= ZERO) return null;
  let [divisor, rest]: [bigint, bigint] = [newShares, oldShares];
  while (rest > 0n) [divisor, rest] = [rest, divisor % rest];
  const [top, bottom] = [newShares / divisor, oldShares / divisor];
  if (top > LARGEST_TERM || bottom > LARGEST_TERM) return null;
  return { ratio_new: Number(top), ratio_old: Number(bottom) };
}

/** `10:1`, `10-for-1` or `10`. Excel takes the first for a time of day and saves `10:01:00 AM`. */
export function readRatio(cell: string): Ratio | null {
  const text = plainText(cell).replace(/^(1899-12-3\d|1900-01-00) /, '');
  const [, top = '', bottom] =
    /^'?([\d.]+)(?: ?(?::|\/|대|-?for-?) ?([\d.]+)(?::00(?: AM)?)?)?$/i.exec(text) ?? [];
  const [newShares, oldShares] = [
    readNumber(top, 'point'),
    bottom ? readNumber(bottom, 'point') : ONE,
  ];
  return newShares === null || oldShares === null ? null : ratioOf(newShares, oldShares);
}
