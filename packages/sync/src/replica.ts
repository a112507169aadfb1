import { UserDataError } from './errors';
import type { Journal } from './journal';
import { decodePage, encodePages } from './page';
import { type Patch, State } from './state';

/** Reading a page costs about as much as reading this many records. */
const PAGE_WEIGHT = 10;
const WEIGHT_NOT_WORTH_COMPACTING = 2_000;

async function guarded<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    throw new UserDataError('store_failed', { cause });
  }
}

/**
 * One owner's data on this device. Memory changes only after the journal has, so what a screen
 * shows is on disk. An edit appends one small page; a snapshot replaces the pages now and then.
 */
export class Replica {
  state = new State();
  private position = 0;
  private weight = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  private constructor(private readonly journal: Journal) {}

  static async open(journal: Journal): Promise<Replica> {
    const replica = new Replica(journal);
    await replica.catchUp();
    return replica;
  }

  /** Calls `listener` after each change, this tab's or another's. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    const unwatch = this.journal.watch(() => {
      // If the read fails, the next transaction repeats it and reports the failure.
      this.transact(() => null).catch(() => undefined);
    });
    return () => {
      this.listeners.delete(listener);
      unwatch();
    };
  }

  /**
   * Stores what `plan` makes of the newest state, all of it or nothing, and tells whether there
   * was anything to store. `plan` runs again if another tab wrote first.
   */
  transact(plan: (state: State) => Patch | null): Promise<boolean> {
    return this.inTurn(async () => {
      await this.catchUp();
      for (;;) {
        const patch = plan(this.state);
        if (!patch) return false;
        if (!(await this.write(patch, 'extend'))) continue;
        this.state.apply(patch);
        this.notify();
        // The edit is safe already, and a snapshot that finds no room is tried again later.
        this.inTurn(() => this.compact()).catch(() => undefined);
        return true;
      }
    });
  }

  /** Replaces the whole store by what `plan` keeps of it, leaving no old page with the rest. */
  keepOnly(plan: (state: State) => Patch): Promise<void> {
    return this.inTurn(async () => {
      let kept = plan(this.state);
      while (!(await this.write(kept, 'replace'))) kept = plan(this.state);
      this.state = new State();
      this.state.apply(kept);
      this.notify();
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async catchUp(): Promise<void> {
    const pages = await guarded(async () =>
      (await this.journal.readAfter(this.position)).map(({ position, text }) => ({
        position,
        page: decodePage(text),
      })),
    );
    for (const { position, page } of pages) {
      if (page.reset) {
        this.state = new State();
        this.weight = 0;
      }
      this.state.apply(page);
      this.weight += PAGE_WEIGHT + (page.slots?.length ?? 0);
      this.position = position;
    }
    if (pages.length > 0) this.notify();
  }

  private async write(patch: Patch, mode: 'extend' | 'replace'): Promise<boolean> {
    const texts = encodePages(patch, mode === 'replace');
    if (!(await guarded(() => this.journal.append(this.position, texts, mode)))) {
      const before = this.position;
      await this.catchUp();
      // With nothing new to read, the journal has shrunk: its storage was cleared under us.
      if (this.position === before) throw new UserDataError('store_failed');
      return false;
    }
    if (mode === 'replace') this.weight = 0;
    this.weight += texts.length * PAGE_WEIGHT + (patch.slots?.length ?? 0);
    this.position += texts.length;
    return true;
  }

  private async compact(): Promise<void> {
    if (this.weight > 1.5 * this.state.slots.size + WEIGHT_NOT_WORTH_COMPACTING) {
      await this.write(this.state.asPatch(), 'replace');
    }
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
