import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ChartCandle, ChartTrade, TimeMark } from '../types';

export type Scale = ScaleLinear<number, number>;

export const TIME_AXIS_HEIGHT = 22;
const AXIS_GAP = 8;
const LABEL_GAP = 18;

/** Maps the values' range to pixels, highest at `top`. A flat series is drawn in the middle. */
export function valueScale(values: readonly number[], top: number, bottom: number): Scale {
  let low = Infinity;
  let high = -Infinity;
  for (const value of values) {
    low = Math.min(low, value);
    high = Math.max(high, value);
  }
  if (low > high) return scaleLinear([0, 1], [bottom, top]);
  const margin = low === high ? Math.abs(low) * 0.01 || 1 : 0;
  return scaleLinear([low - margin, high + margin], [bottom, top]);
}

/** Gives each of `count` points an equal slot, and maps its index to the slot's middle. */
export function slotScale(count: number, width: number): Scale {
  return scaleLinear([-0.5, count - 0.5], [0, width]);
}

/** In pixels at the axis's type size, where digits are tabular. */
function characterWidth(character: string): number {
  if (/[\da-z$]/.test(character)) return 7;
  return /[,.: ]/.test(character) ? 3.5 : 11;
}

function labelWidth(label: string): number {
  return Array.from(label).reduce((width, character) => width + characterWidth(character), 0);
}

export function axisWidth(labels: readonly string[]): number {
  return Math.max(0, ...labels.map(labelWidth)) + AXIS_GAP;
}

export interface PlacedLabel {
  label: string;
  left: number;
}

/** Centres each label under its point, short of the edges, and drops any that would crowd the last. */
export function placeLabels(marks: readonly TimeMark[], x: Scale, width: number): PlacedLabel[] {
  const placed: PlacedLabel[] = [];
  let free = 0;
  for (const { index, label } of marks) {
    const size = labelWidth(label);
    const left = Math.max(0, Math.min(width - size, x(index) - size / 2));
    if (left < free) continue;
    placed.push({ label, left });
    free = left + size + LABEL_GAP;
  }
  return placed;
}

/** Up to `most` evenly spaced indexes, from the first to the last. */
export function spreadIndexes(count: number, most: number): number[] {
  const shown = Math.min(count, most);
  return Array.from({ length: shown }, (_, step) =>
    shown === 1 ? 0 : Math.round((step * (count - 1)) / (shown - 1)),
  );
}

export interface TradeMark {
  index: number;
  side: ChartTrade['side'];
}

/** One mark for each candle and side, however many fills it holds. Trades before the first candle have none. */
export function tradeMarks(
  candles: readonly ChartCandle[],
  trades: readonly ChartTrade[],
): TradeMark[] {
  const marks = new Map<string, TradeMark>();
  let index = -1;
  for (const { time, side } of [...trades].sort((a, b) => a.time - b.time)) {
    while ((candles[index + 1]?.time ?? Infinity) <= time) index += 1;
    if (index >= 0) marks.set(`${index}${side}`, { index, side });
  }
  return [...marks.values()];
}
