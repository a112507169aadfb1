import type { CandleSeries, Size } from '../types';
import { axisWidth, type Scale, slotScale, TIME_AXIS_HEIGHT, valueScale } from './geometry';

const VOLUME_SHARE = 0.14;
/** Room above and below the candles for the marks of trades. */
const MARK_ROOM = 16;
const TICKS = 4;
/** A session's first few candles stand together at the left, rather than far apart. */
const FEWEST_SLOTS = 20;

export interface CandleLayout {
  x: Scale;
  y: Scale;
  ticks: number[];
  plot: Size;
  volumeHeight: number;
  candleWidth: number;
}

export function layOutCandles(
  {
    candles,
    previousClose,
    formatPrice,
  }: Pick<CandleSeries, 'candles' | 'previousClose' | 'formatPrice'>,
  size: Size,
): CandleLayout {
  const height = size.height - TIME_AXIS_HEIGHT;
  const volumeHeight = candles.some(({ volume }) => volume > 0) ? height * VOLUME_SHARE : 0;
  const prices = candles.flatMap(({ high, low }) => [high, low]);
  if (previousClose != null) prices.push(previousClose);
  const y = valueScale(prices, MARK_ROOM, height - volumeHeight - MARK_ROOM);
  const ticks = y.ticks(TICKS);
  const width = size.width - axisWidth(ticks.map(formatPrice));
  const slots = Math.max(FEWEST_SLOTS, candles.length);
  return {
    x: slotScale(slots, width),
    y,
    ticks,
    plot: { width, height },
    volumeHeight,
    candleWidth: Math.max(0.8, Math.min(12, (width / slots) * 0.68)),
  };
}
