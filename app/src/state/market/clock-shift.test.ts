import { expect, test } from 'vitest';
import { clockShift } from './clock-shift';

const real = Date.parse('2027-01-06T06:00:00Z');
const started = Date.parse('2024-06-10T14:00:00Z');
const movedServer = { now: new Date(started).toISOString(), clock_offset_ms: started - real };

test('an ordinary server never corrects the device, however wrong its clock', () => {
  const server = { now: new Date(real).toISOString(), clock_offset_ms: 0 };
  expect(clockShift(server, real + 9 * 3_600_000)).toBe(0);
});

test('the device follows a server that was started at another time', () => {
  expect(real + clockShift(movedServer, real)).toBe(started);
});

test('a device that was moved as well is not moved twice', () => {
  expect(clockShift(movedServer, started)).toBe(0);
});
