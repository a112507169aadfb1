/** Told how far a stage has come, from 0 to 1. Awaited, so that a screen can paint meanwhile. */
export type OnProgress = (fraction: number) => Promise<void> | void;

const ITEMS_PER_STEP = 2000;

export async function forEachPaced<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  onProgress?: OnProgress,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    if (start > 0) await onProgress?.(start / items.length);
    for (const item of items.slice(start, start + ITEMS_PER_STEP)) visit(item);
  }
}

/** Reports one part of a stage, which runs from `start` to `end` of it. */
export function within(start: number, end: number, onProgress?: OnProgress): OnProgress {
  return (fraction) => onProgress?.(start + (end - start) * fraction);
}
