import { BLANK_ENTRY, type Entry, type UserRecord } from '@seohak/contract';
import { emptyEntry, isEntry } from './record';
import type { Patch, Slot } from './state';

const FORMAT = 1;
const SLOTS_PER_PAGE = 1_000;

/** A journal page: part of a patch, as JSON, with entries' empty fields left out. */
export interface Page extends Patch {
  format: number;
  /** This page starts a snapshot: all that came before it is void. */
  reset?: boolean;
}

function withoutBlanks(record: UserRecord): object {
  if (!isEntry(record)) return record;
  const filled: Record<string, unknown> = {};
  for (const field in record) {
    const value = record[field as keyof Entry];
    if (value !== null || !(field in BLANK_ENTRY)) filled[field] = value;
  }
  return filled;
}

const shrink = ({ confirmed, pending }: Slot): object => ({
  confirmed: confirmed && { ...confirmed, record: withoutBlanks(confirmed.record) },
  pending: pending && { ...pending, record: withoutBlanks(pending.record) },
});

export function encodePages({ slots = [], ...rest }: Patch, reset: boolean): string[] {
  const count = Math.max(1, Math.ceil(slots.length / SLOTS_PER_PAGE));
  return Array.from({ length: count }, (_, index) =>
    JSON.stringify({
      format: FORMAT,
      ...(index === 0 && { reset, ...rest }),
      slots: slots
        .slice(index * SLOTS_PER_PAGE, (index + 1) * SLOTS_PER_PAGE)
        .map(([key, slot]) => [key, slot && shrink(slot)]),
    }),
  );
}

export function decodePage(text: string): Page {
  const page = JSON.parse(text) as Page;
  if (page.format !== FORMAT) throw new Error(`Unknown store format ${String(page.format)}`);
  for (const [, slot] of page.slots ?? []) {
    for (const held of [slot?.confirmed, slot?.pending]) {
      if (held && isEntry(held.record)) {
        held.record = Object.assign(emptyEntry(), held.record);
      }
    }
  }
  return page;
}
