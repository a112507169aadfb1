import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@seohak/contract';
import type { Transport } from '@seohak/sync';
import type { Random } from './random';

export class Lost extends Error {}

/** Holds every request and answer until the simulation decides its fate. */
export class Network {
  readonly counts = { requests: 0, lostRequests: 0, lostAnswers: 0, repeats: 0 };
  /** Without faults, everything arrives once and at once. */
  isFaulty = true;
  private readonly inFlight: (() => Promise<void> | void)[] = [];
  private readonly urgent: typeof this.inFlight = [];

  constructor(
    private readonly server: Transport,
    private readonly random: Random,
    private readonly serverTime: () => number,
  ) {}

  /**
   * A device's first clock reading is only as exact as its round trip is short. It is never held
   * here, so that which of two edits was the later has one right answer.
   */
  connect(hasReadClock: () => boolean): Transport {
    return {
      pull: (checkpoint, since) => {
        const send = async () => ({
          ...(await this.server.pull(checkpoint, since)),
          server_time: new Date(this.serverTime()).toISOString(),
        });
        return this.carry(send, hasReadClock() ? 'may wait' : 'at once');
      },
      push: (checkpoint, changes) =>
        this.carry(() => this.server.push(checkpoint, changes), 'may wait'),
    };
  }

  get isIdle() {
    return this.inFlight.length === 0 && this.urgent.length === 0;
  }

  /** Moves any one message on, so that later ones overtake earlier ones. */
  async step() {
    await this.inFlight.splice(this.random.int(0, Math.max(0, this.inFlight.length - 1)), 1)[0]?.();
    await this.settle();
  }

  /** Lets the clients run until each waits for a message that may be held. */
  async settle() {
    await setImmediate();
    while (this.urgent.length > 0) {
      await this.urgent.shift()?.();
      await setImmediate();
    }
  }

  private fault(percent: number, kind: keyof Network['counts']) {
    const happens = this.isFaulty && this.random.chance(percent);
    if (happens) this.counts[kind]++;
    return happens;
  }

  private carry<Answer>(send: () => Promise<Answer>, haste: 'may wait' | 'at once') {
    const queue = haste === 'at once' ? this.urgent : this.inFlight;
    const arrive = async () => {
      this.counts.requests++;
      const answer = send();
      // The only refusal that a correct client meets is the one after a restore.
      await answer.catch((error) => {
        if (!(error instanceof ApiError && error.status === 409)) throw error;
      });
      return { answer };
    };
    return new Promise<Answer>((resolve, reject) => {
      queue.push(async () => {
        // A copy may arrive long after the client has given up, or has moved on.
        if (this.fault(20, 'repeats')) this.inFlight.push(async () => void (await arrive()));
        if (this.fault(12, 'lostRequests')) return reject(new Lost());
        const { answer } = await arrive();
        queue.push(() => (this.fault(15, 'lostAnswers') ? reject(new Lost()) : resolve(answer)));
      });
    });
  }
}
