import {
  checkEntry,
  DOCUMENT_BYTES,
  ENTRIES_PER_USER,
  type Entry,
  type EntryDraft,
} from '@seohak/contract';
import { UserDataError } from './errors';
import { emptyEntry, isEntry, jsonBytes } from './record';
import type { Replica } from './replica';
import { correctedNow, type Device, type Edit, stage } from './stage';
import { shownRecord, type State } from './state';
import { addSymbols, isWatchlistKey, reorderSymbols, symbolOfKey, watchlistKey } from './watchlist';

export interface Edits {
  entries?: readonly EntryDraft[];
  deleteEntries?: readonly string[];
  documents?: readonly { key: string; value: unknown }[];
  deleteDocuments?: readonly string[];
}

const DOCUMENT_KEY = /^(?=.*\/)[\w.:/-]{1,200}$/;

function deletions(state: State, keys: readonly string[]): Edit[] {
  return keys.flatMap((key) => {
    const record = state.live(key);
    if (!record) return [];
    return isEntry(record) ? { ...record, deleted: true } : { key, value: null, deleted: true };
  });
}

function checkRoom(state: State, drafts: readonly EntryDraft[]): void {
  const added = drafts.filter(({ id }) => !state.slots.has(id)).length;
  if (added === 0 || state.slots.size + added <= ENTRIES_PER_USER) return;
  const held = [...state.slots.keys()].filter((key) => !key.includes('/')).length;
  if (held + added > ENTRIES_PER_USER) throw new UserDataError('ledger_full');
}

function entryEdits(state: State, device: Device, drafts: readonly EntryDraft[]): Edit[] {
  checkRoom(state, drafts);
  const now = correctedNow(state, device);
  const created_at = new Date(now).toISOString();
  return drafts.map((draft) => {
    // A form offers "today" by the device's clock, so that date is never refused here.
    const faults = checkEntry(draft, Math.max(now, device.now()));
    if (faults.length > 0) throw new UserDataError('invalid', { cause: faults });
    // Fields that only a newer app knows are carried along.
    const stored = shownRecord(state.slots.get(draft.id)) as Entry | undefined;
    return Object.assign(emptyEntry(), { created_at }, stored, draft, { deleted: false });
  });
}

function documentEdit({ key, value }: { key: string; value: unknown }): Edit {
  if (!DOCUMENT_KEY.test(key) || isWatchlistKey(key) || jsonBytes(value) > DOCUMENT_BYTES) {
    throw new UserDataError('invalid', { cause: key });
  }
  return { key, value, deleted: false };
}

/** The user's edits. Each call is one transaction, and resolves once that is on disk. */
export class Editor {
  constructor(
    private readonly replica: Replica,
    private readonly device: Device,
  ) {}

  save(edits: Edits): Promise<void> {
    return this.commit((state) => [
      ...deletions(state, [...(edits.deleteEntries ?? []), ...(edits.deleteDocuments ?? [])]),
      ...(edits.documents ?? []).map(documentEdit),
      ...entryEdits(state, this.device, edits.entries ?? []),
    ]);
  }

  addSymbol(symbol: string): Promise<void> {
    return this.commit((state) => addSymbols(state, this.device, [symbol]));
  }

  removeSymbol(symbol: string): Promise<void> {
    return this.commit((state) => deletions(state, [watchlistKey(symbol)]));
  }

  reorderSymbols(symbols: readonly string[]): Promise<void> {
    return this.commit((state) => reorderSymbols(state, symbols));
  }

  /** Makes a set-aside version the current one, as a new edit. */
  async restore(id: string): Promise<void> {
    await this.replica.transact((state) => {
      const record = state.setAside.get(id)?.record;
      if (!record) return null;
      const symbol = isEntry(record) || record.deleted ? null : symbolOfKey(record.key);
      const edits = symbol ? addSymbols(state, this.device, [symbol]) : [record];
      return { ...stage(state, this.device, edits), setAside: [[id, null]] };
    });
  }

  async discard(ids: readonly string[]): Promise<void> {
    await this.replica.transact(() => ({ setAside: ids.map((id) => [id, null]) }));
  }

  /** Later than every entry here, and near the time, so that two devices' entries interleave. */
  nextSequence(): number {
    const { state } = this.replica;
    let next = Math.round(correctedNow(state, this.device));
    for (const slot of state.slots.values()) {
      const record = shownRecord(slot);
      if (record && isEntry(record) && record.sequence >= next) next = record.sequence + 1;
    }
    return next;
  }

  private async commit(plan: (state: State) => Edit[]): Promise<void> {
    await this.replica.transact((state) => stage(state, this.device, plan(state)));
  }
}
