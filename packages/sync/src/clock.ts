import type { Patch, State } from './state';

const NEGLIGIBLE_ERROR_MS = 250;

export interface ClockReading {
  askedAt: number;
  serverTime: number;
  answeredAt: number;
}

/**
 * Learns the device clock's error from one request. Edits made before the first reading are
 * shifted by it, and no waiting edit stays dated in the future.
 */
export function afterClockReading(state: State, reading: ClockReading): Patch | null {
  const { askedAt, serverTime, answeredAt } = reading;
  const measured = Math.round(serverTime - (askedAt + answeredAt) / 2);
  const known = state.bookmarks.clockOffset;
  const roundTrip = Math.abs(answeredAt - askedAt);
  if (known !== null && Math.abs(measured - known) <= roundTrip / 2 + NEGLIGIBLE_ERROR_MS) {
    return null;
  }

  const slots: Patch['slots'] = [];
  for (const key of state.pendingKeys) {
    const { confirmed, pending } = state.slots.get(key) ?? {};
    if (!pending) continue;
    const stamp = Date.parse(pending.record.updated_at);
    const corrected = Math.min(stamp + (known === null ? measured : 0), answeredAt + measured);
    if (Math.abs(corrected - stamp) <= NEGLIGIBLE_ERROR_MS) continue;
    const record = { ...pending.record, updated_at: new Date(corrected).toISOString() };
    slots.push([key, { confirmed, pending: { ...pending, record } }]);
  }
  return { slots, bookmarks: { clockOffset: measured } };
}
