import type { Change } from '@seohak/contract';
import { afterPull, afterPush } from './answers';
import { inBatches } from './batches';
import { afterClockReading } from './clock';
import { keyOf } from './record';
import type { Replica } from './replica';
import type { Device } from './stage';
import type { Bookmarks, Patch, State } from './state';
import { isHistoryChanged, type Transport } from './transport';

/** Reported between the requests of a transfer that takes more than one. */
export interface SyncProgress {
  direction: 'down' | 'up';
  done: number;
  total: number;
}

/** Brings one account's replica and the server to the same state. */
export class SyncClient {
  private running: Promise<void> = Promise.resolve();
  private waiting: Promise<void> | null = null;
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
    private readonly device: Device,
    private readonly onProgress: (progress: SyncProgress | null) => void = () => undefined,
  ) {}

  /** Resolves when a whole round that began after this call has ended. Rounds never overlap. */
  sync(): Promise<void> {
    const start = (): Promise<void> => {
      this.waiting = null;
      this.running = this.round().finally(() => {
        this.onProgress(null);
      });
      return this.running;
    };
    return (this.waiting ??= this.running.then(start, start));
  }

  /** Ends this client for good: answers that are still on their way are dropped. */
  stop(): void {
    this.stopped = true;
  }

  private async round(): Promise<void> {
    while (!this.stopped) {
      try {
        if ((await this.pull()) && (await this.push())) return;
      } catch (error) {
        if (!isHistoryChanged(error)) throw error;
        await this.uploadAgain();
      }
    }
  }

  /**
   * Stores an answer only if the store is where it was when the request left. Otherwise another
   * tab has heard from the server since, this answer may be the older, and the round starts over.
   */
  private accept(asked: Bookmarks, plan: (state: State) => Patch): Promise<boolean> {
    return this.replica.transact((state) => {
      const { checkpoint, cursor } = state.bookmarks;
      const isCurrent = checkpoint === asked.checkpoint && cursor === asked.cursor;
      return isCurrent && !this.stopped ? plan(state) : null;
    });
  }

  private async pull(): Promise<boolean> {
    const start = this.replica.state.bookmarks.cursor;
    for (;;) {
      const asked = this.replica.state.bookmarks;
      const askedAt = this.device.now();
      const pulled = await this.transport.pull(asked.checkpoint, asked.cursor);
      const serverTime = Date.parse(pulled.server_time);
      const reading = { askedAt, serverTime, answeredAt: this.device.now() };
      await this.replica.transact((state) =>
        this.stopped ? null : afterClockReading(state, reading),
      );
      if (pulled.cursor === asked.cursor && pulled.checkpoint === asked.checkpoint) return true;

      const isLast = pulled.cursor === pulled.revision;
      if (!isLast) {
        const [done, total] = [pulled.cursor - start, pulled.revision - start];
        this.onProgress({ direction: 'down', done, total });
      }
      if (!(await this.accept(asked, (state) => afterPull(state, pulled)))) return false;
      if (isLast) return true;
    }
  }

  private async push(): Promise<boolean> {
    const { slots, pendingKeys } = this.replica.state;
    const queue = [...pendingKeys].flatMap((key) => slots.get(key)?.pending ?? []);
    for (const changes of this.withProgress(queue)) {
      if (this.stopped) return false;
      const asked = this.replica.state.bookmarks;
      const pushed = await this.transport.push(asked.checkpoint, changes);
      if (!(await this.accept(asked, (state) => afterPush(state, changes, pushed)))) return false;
    }
    return true;
  }

  /**
   * After a restore, offers the server every record that it once confirmed, under the operation id
   * and time that it had. The server keeps those that its backup lacked; a full pull follows.
   */
  private async uploadAgain(): Promise<void> {
    const { slots, bookmarks: asked } = this.replica.state;
    const offers = [...slots.values()].flatMap(({ confirmed }) =>
      confirmed ? { operation_id: confirmed.version, based_on: [], record: confirmed.record } : [],
    );
    const refused: [Change, string][] = [];
    let checkpoint: string | null = null;
    for (const changes of this.withProgress(offers)) {
      if (this.stopped) return;
      const pushed = await this.transport.push(checkpoint, changes);
      checkpoint = pushed.checkpoint;
      changes.forEach((change, index) => {
        const outcome = pushed.outcomes[index];
        if (outcome?.status === 'refused') refused.push([change, outcome.code]);
      });
    }
    await this.accept(asked, (state) => ({
      slots: refused.map(([{ record }]) => {
        const pending = state.slots.get(keyOf(record))?.pending;
        return [keyOf(record), pending ? { pending } : null];
      }),
      setAside: refused.map(([{ operation_id: id, record }, reason]) => [
        id,
        { id, reason, record },
      ]),
      bookmarks: { checkpoint, cursor: 0 },
    }));
  }

  private *withProgress(changes: Change[]): Generator<Change[]> {
    let done = 0;
    for (const batch of inBatches(changes)) {
      if (batch.length < changes.length) {
        this.onProgress({ direction: 'up', done, total: changes.length });
      }
      yield batch;
      done += batch.length;
    }
  }
}
