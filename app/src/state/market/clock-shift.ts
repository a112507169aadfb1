import type { MarketOverview } from './types';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

/**
 * What to add to the device's clock to get the market's. It is zero unless a development server
 * was started at another time; and a device whose own clock was moved is left to that clock.
 */
export function clockShift(
  { now, clock_offset_ms: offset }: Pick<MarketOverview, 'now' | 'clock_offset_ms'>,
  deviceNow: number,
): number {
  return Math.abs(deviceNow + offset - Date.parse(now)) < CLOCK_TOLERANCE_MS ? offset : 0;
}
