/** Counts who needs each symbol, and gathers the newly needed ones of one render into one call. */
export class Demand {
  private readonly users = new Map<string, number>();
  private fresh = new Set<string>();
  private readonly retries = new Set<ReturnType<typeof setTimeout>>();

  constructor(private readonly onNeeded: (symbols: string[]) => void) {}

  get symbols(): string[] {
    return [...this.users.keys()];
  }

  /** Returns the function that withdraws the need. */
  add(symbols: readonly string[]): () => void {
    for (const symbol of symbols) {
      const users = this.users.get(symbol) ?? 0;
      this.users.set(symbol, users + 1);
      if (users === 0) this.announce(symbol);
    }
    return () => {
      for (const symbol of symbols) {
        const users = (this.users.get(symbol) ?? 0) - 1;
        if (users > 0) this.users.set(symbol, users);
        else this.users.delete(symbol);
      }
      if (this.users.size > 0) return;
      this.retries.forEach(clearTimeout);
      this.retries.clear();
    };
  }

  /** Asks again after a wait, for those of the symbols that are still needed by then. */
  retry(symbols: readonly string[], waitMs: number, ask: (symbols: string[]) => void): void {
    if (this.needed(symbols).length === 0) return;
    const timer = setTimeout(() => {
      this.retries.delete(timer);
      ask(this.needed(symbols));
    }, waitMs);
    this.retries.add(timer);
  }

  private needed(symbols: Iterable<string>): string[] {
    return [...symbols].filter((symbol) => this.users.has(symbol));
  }

  private announce(symbol: string): void {
    if (this.fresh.size === 0) {
      setTimeout(() => {
        const symbols = this.needed(this.fresh);
        this.fresh = new Set();
        if (symbols.length > 0) this.onNeeded(symbols);
      });
    }
    this.fresh.add(symbol);
  }
}

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
