import {
  NO_USER_DATA,
  type Pending,
  pendingOf,
  type Replica,
  type SyncProgress,
  type UserData,
  viewOf,
} from '@seohak/sync';
import { atom, getDefaultStore } from 'jotai';
import { GUEST, replicaOf } from './replicas';

export interface Snapshot extends UserData {
  status: 'loading' | 'ready' | 'failed';
  pending: Pending;
  progress: SyncProgress | null;
  /** The account's records have never been pulled here, and the first try has yet to end. */
  awaitsFirstSync: boolean;
}

const LOADING: Snapshot = {
  ...NO_USER_DATA,
  status: 'loading',
  pending: pendingOf([]),
  progress: null,
  awaitsFirstSync: false,
};

/** Mirrors one owner's replica into an atom, for as long as anything reads that atom. */
export class OpenStore {
  readonly snapshotAtom = atom(LOADING);
  /** Null until it has opened. */
  replica: Replica | null = null;

  constructor(readonly owner: string) {
    this.snapshotAtom.onMount = () => {
      const unsubscribe = this.open().then(
        (replica) =>
          replica.subscribe(() => {
            // Figures would be worked out again for each page of a long transfer, and be wrong.
            if (!this.snapshot.progress) this.publish();
          }),
        () => null,
      );
      return () => void unsubscribe.then((stop) => stop?.());
    };
  }

  async open(): Promise<Replica> {
    if (this.replica) return this.replica;
    try {
      this.replica = await replicaOf(this.owner);
    } catch (error) {
      this.update({ status: 'failed' });
      throw error;
    }
    this.update({
      awaitsFirstSync: this.owner !== GUEST && this.replica.state.bookmarks.cursor === 0,
    });
    this.publish();
    return this.replica;
  }

  publish(): void {
    if (!this.replica) return;
    const { state } = this.replica;
    const hasPending = this.owner !== GUEST && state.pendingKeys.size > 0;
    const pending = hasPending ? pendingOf(state.pendingKeys) : LOADING.pending;
    this.update({ ...viewOf(state, this.snapshot), status: 'ready', pending });
  }

  /** Null once a round has ended, well or not. */
  showProgress(progress: SyncProgress | null): void {
    if (!progress && this.snapshot.progress) this.publish();
    this.update(progress ? { progress } : { progress, awaitsFirstSync: false });
  }

  private get snapshot(): Snapshot {
    return getDefaultStore().get(this.snapshotAtom);
  }

  private update(change: Partial<Snapshot>): void {
    getDefaultStore().set(this.snapshotAtom, { ...this.snapshot, ...change });
  }
}
