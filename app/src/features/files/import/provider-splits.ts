import type { KnownSplit } from '@seohak/ledger';
import { getDefaultStore } from 'jotai';
import { corporateActionsAtom, refreshActions, replayOptionsAtom } from '../../../state/ledger';
import { providerAtom } from '../../../state/market';
import { onlineAtom } from '../../../state/network';

const PATIENCE_MS = 4000;
const RETRY_MS = 700;

const atoms = getDefaultStore();
const asked = new Set<string>();

function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

async function fetchUntil(deadline: number, provider: string, symbols: string[]): Promise<void> {
  const pending = await refreshActions(provider, symbols);
  if (pending.length === 0 || Date.now() + RETRY_MS > deadline) return;
  await pause(RETRY_MS);
  await fetchUntil(deadline, provider, pending);
}

/**
 * The splits that will apply once the ledger holds these symbols, so that the preview shows the
 * real result. Only the symbols leave the device. Offline, it goes by what is cached.
 */
export async function providerSplits(
  symbols: string[],
): Promise<ReadonlyMap<string, readonly KnownSplit[]>> {
  const provider = atoms.get(providerAtom);
  const cached = new Set(atoms.get(corporateActionsAtom).map(({ symbol }) => symbol));
  const unknown = symbols.filter((symbol) => !cached.has(symbol) && !asked.has(symbol));
  if (provider !== null && unknown.length > 0 && atoms.get(onlineAtom)) {
    for (const symbol of unknown) asked.add(symbol);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
    await Promise.race([
      fetchUntil(Date.now() + PATIENCE_MS, provider, unknown).catch(() => undefined),
      timeout,
    ]);
    clearTimeout(timer);
  }
  return atoms.get(replayOptionsAtom).splits;
}
