import type { UserData } from '@seohak/sync';
import { purchase } from '@seohak/sync/testing';
import { expect } from 'vitest';
import type { Random } from './random';
import type { Tab } from './tab';

// Few records, so that devices keep colliding.
const DRAFTS = [1, 2, 3, 4].map((number) => purchase(number));
const KEYS = ['tax/2024', 'tax/2025'];
const SYMBOLS = ['AAPL', 'MSFT', 'NVDA', 'TSLA', 'BRK.B', 'QQQ'];

/**
 * Edits at random, and remembers the last thing done to each record by true time. Since every
 * saved edit reaches the server in the end, that is exactly what all devices must end up with.
 */
export class User {
  edits = 0;
  private readonly quantities = new Map<string, string>();
  private readonly documents = new Map<string, unknown>();
  private readonly watched = new Set<string>();
  private readonly timesAdded = new Map<string, number>();
  private lastOrder: string[] = [];

  constructor(private readonly random: Random) {}

  async edit({ editor, view }: Tab) {
    const { pick, chance, shuffled } = this.random;
    const { entries, documents, watchlist } = view();
    const [draft, key, symbol] = [pick(DRAFTS), pick(KEYS), pick(SYMBOLS)];
    const { id } = draft;
    const serial = this.edits + 1;
    const area = pick(['entry', 'entry', 'document', 'symbol', 'symbol', 'order']);

    if (area === 'entry' && entries.some((entry) => entry.id === id) && chance(30)) {
      await editor.save({ deleteEntries: [id] });
      this.quantities.delete(id);
    } else if (area === 'entry') {
      const quantity = String(serial);
      await editor.save({ entries: [{ ...draft, quantity }] });
      this.quantities.set(id, quantity);
    } else if (area === 'document' && documents.has(key) && chance(30)) {
      await editor.save({ deleteDocuments: [key] });
      this.documents.delete(key);
    } else if (area === 'document') {
      await editor.save({ documents: [{ key, value: { serial } }] });
      this.documents.set(key, { serial });
    } else if (area === 'order' && watchlist.length > 1) {
      const order = [...watchlist.slice(-1), ...shuffled(watchlist.slice(0, -1))];
      await editor.reorderSymbols(order);
      this.lastOrder = order;
    } else if (watchlist.includes(symbol)) {
      await editor.removeSymbol(symbol);
      this.watched.delete(symbol);
    } else {
      await editor.addSymbol(symbol);
      this.watched.add(symbol);
      this.timesAdded.set(symbol, (this.timesAdded.get(symbol) ?? 0) + 1);
    }
    this.edits++;
  }

  expectToFind({ entries, documents, watchlist }: UserData) {
    expect(entries.map(({ id, quantity }) => [id, quantity]).sort()).toEqual(
      [...this.quantities].sort(),
    );
    expect(documents).toEqual(this.documents);
    expect([...watchlist].sort()).toEqual([...this.watched].sort());
    // A symbol that was added again has rightly left its place.
    const kept = this.lastOrder.filter(
      (symbol) => this.watched.has(symbol) && this.timesAdded.get(symbol) === 1,
    );
    expect(watchlist.filter((symbol) => kept.includes(symbol))).toEqual(kept);
  }
}
