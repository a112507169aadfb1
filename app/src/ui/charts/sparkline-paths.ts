export interface SparkCandle {
  open: number;
  high: number;
  low: number;
  close: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Leaves room for the width of a stroke at the extremes. */
const MARGIN = 2;

/** Maps prices to heights so that all of them fit. Equal prices sit in the middle. */
export function verticalScale(
  prices: readonly number[],
  height: number,
): (price: number) => number {
  const high = Math.max(...prices);
  const span = high - Math.min(...prices);
  return (price) =>
    span === 0 ? height / 2 : MARGIN + ((high - price) / span) * (height - 2 * MARGIN);
}

/** Joins each `size` neighbours into one candle. */
export function mergeCandles(candles: readonly SparkCandle[], size: number): SparkCandle[] {
  const merged: SparkCandle[] = [];
  candles.forEach(({ open, high, low, close }, index) => {
    const last = index % size === 0 ? undefined : merged.pop();
    merged.push({
      open: last?.open ?? open,
      high: Math.max(high, last?.high ?? high),
      low: Math.min(low, last?.low ?? low),
      close,
    });
  });
  return merged;
}

function box(left: number, top: number, width: number, height: number): string {
  const side = width.toFixed(1);
  return `M${left.toFixed(1)} ${top.toFixed(1)}h${side}v${height.toFixed(1)}h-${side}z`;
}

/** One filled path for all rising candles and one for all falling, `step` pixels apart. */
export function candlePaths(
  candles: readonly SparkCandle[],
  step: number,
  y: (price: number) => number,
): { up: string; down: string } {
  const paths = { up: '', down: '' };
  const body = step * 0.7;
  const wick = 0.6;
  candles.forEach(({ open, high, low, close }, index) => {
    const centre = (index + 0.5) * step;
    const top = y(Math.max(open, close));
    paths[close >= open ? 'up' : 'down'] +=
      box(centre - wick / 2, y(high), wick, y(low) - y(high)) +
      box(centre - body / 2, top, body, Math.max(1, y(Math.min(open, close)) - top));
  });
  return paths;
}

export function linePath(
  values: readonly number[],
  width: number,
  y: (price: number) => number,
): string {
  const step = width / (values.length - 1);
  return `M${values.map((value, index) => `${(index * step).toFixed(1)} ${y(value).toFixed(1)}`).join('L')}`;
}
