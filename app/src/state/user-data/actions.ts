import { Editor, type Edits, isStoreFailure } from '@seohak/sync';
import { getDefaultStore } from 'jotai';
import { openStoreAtom, storeFailuresAtom } from './atoms';
import { syncNow } from './link';
import { device } from './replicas';

const atoms = getDefaultStore();

async function edit(work: (editor: Editor) => Promise<void>): Promise<void> {
  const store = atoms.get(openStoreAtom);
  try {
    await work(new Editor(await store.open(), device));
  } catch (error) {
    if (isStoreFailure(error)) {
      atoms.set(storeFailuresAtom, (count) => count + 1);
    }
    throw error;
  }
  store.publish();
  void syncNow();
}

export const userDataActions = {
  addSymbol: (symbol: string): Promise<void> => edit((editor) => editor.addSymbol(symbol)),
  removeSymbol: (symbol: string): Promise<void> => edit((editor) => editor.removeSymbol(symbol)),
  reorderSymbols: (symbols: readonly string[]): Promise<void> =>
    edit((editor) => editor.reorderSymbols(symbols)),
  /** One transaction, of any size. */
  save: (edits: Edits): Promise<void> => edit((editor) => editor.save(edits)),
  restoreSetAside: (id: string): Promise<void> => edit((editor) => editor.restore(id)),
  discardSetAside: (ids: readonly string[]): Promise<void> => edit((editor) => editor.discard(ids)),
  newId: (): string => device.newId(),
  /** Count up from it for a batch. */
  nextSequence(): number {
    const { replica } = atoms.get(openStoreAtom);
    return replica ? new Editor(replica, device).nextSequence() : device.now();
  },
  /** Tries again after the store failed to open; the status atom gives the result. */
  reopen(): void {
    atoms
      .get(openStoreAtom)
      .open()
      .catch(() => undefined);
  },
};

/** Writes resolve once they are on disk, and reject with a `UserDataError` otherwise. */
export const useUserDataActions = (): typeof userDataActions => userDataActions;
