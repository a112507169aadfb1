import { memoize } from '../memoize';
import type { Conversions } from './mergers';
import { compareEntries, type ParsedEntry } from './parse';

interface PoolKind<Pool> {
  /** An account's pool of the security that survives. */
  survivor: (accountId: string) => Pool;
  empty: () => Pool;
  pour: (from: Pool, into: Pool) => void;
}

/** Keeps the shares of each side of a merger apart until it happens. Ask in ledger order. */
export class SidePools<Pool> {
  private readonly ahead: ParsedEntry[];
  private readonly poolsOf = memoize<ParsedEntry, Map<string, Pool>>(() => new Map());

  constructor(
    private readonly conversions: Conversions,
    private readonly kind: PoolKind<Pool>,
  ) {
    const mergers = [...conversions.values()].flatMap((conversion) => conversion.mergers);
    this.ahead = [...new Set(mergers)].sort(compareEntries);
  }

  /** The account's pool of the entry's own security. */
  of(parsed: ParsedEntry, accountId: string): Pool {
    if (this.conversions.size === 0) return this.kind.survivor(accountId);
    this.mergeBefore(parsed);
    return this.pool(this.conversions.get(parsed)?.mergers[0], accountId);
  }

  /** Without an entry, carries out every merger that is left. */
  mergeBefore(parsed?: ParsedEntry): void {
    for (let next = this.ahead[0]; next; next = this.ahead[0]) {
      if (parsed && compareEntries(parsed, next) < 0) return;
      this.ahead.shift();
      const into = this.conversions.get(next)?.mergers[1];
      for (const [accountId, pool] of this.poolsOf(next))
        this.kind.pour(pool, this.pool(into, accountId));
    }
  }

  private pool(endedBy: ParsedEntry | undefined, accountId: string): Pool {
    const survivor = this.kind.survivor(accountId);
    if (!endedBy) return survivor;
    const pools = this.poolsOf(endedBy);
    const pool = pools.get(accountId) ?? this.kind.empty();
    pools.set(accountId, pool);
    return pool;
  }
}
