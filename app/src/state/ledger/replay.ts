import {
  baseRates,
  type KnownSplit,
  readLoadedRates,
  replay,
  type ReplayOptions,
} from '@seohak/ledger';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { providerAtom, sessionAtom } from '../market';
import { documentsAtom, entriesAtom } from '../user-data';
import { accountsAtom } from './accounts';
import { demoEntriesAtom } from './demo';
import { corporateActionsAtom } from './reference/actions';
import { isSameJson } from './reference/device-cache';
import { serverRatesAtom } from './reference/rates';

/** The trading day that regular prices describe. */
export const tradingDayAtom = atom((get) => get(sessionAtom).lastOpened.date);

/** The server's rates, splits and dividends are the sample's: none may be saved or exported. */
export const isSampleReferenceAtom = atom((get) => get(providerAtom) === 'sample');

const loadedRatesAtom = selectAtom(documentsAtom, readLoadedRates, isSameJson);

const ratesAtom = atom((get) => {
  const server = get(serverRatesAtom);
  return baseRates(server ? [get(loadedRatesAtom), server] : [get(loadedRatesAtom)]);
});

// An announced split waits until prices show it.
const pastSplitsAtom = selectAtom(
  atom((get) =>
    get(corporateActionsAtom)
      .map(({ symbol, splits }): [string, KnownSplit[]] => [
        symbol,
        splits.filter(({ date }) => date <= get(tradingDayAtom)),
      ])
      .filter(([, splits]) => splits.length > 0),
  ),
  (splits) => splits,
  isSameJson,
);

export const replayOptionsAtom = atom((get): Required<ReplayOptions> => ({
  accounts: get(accountsAtom),
  rates: get(ratesAtom),
  splits: new Map(get(pastSplitsAtom)),
}));

/** The user's own ledger. Nothing that it depends on changes with a price. */
export const ledgerAtom = atom((get) => replay(get(entriesAtom), get(replayOptionsAtom)));

/** The demonstration portfolio while it is on, else the user's own. */
export const shownLedgerAtom = atom((get) => {
  const demo = get(demoEntriesAtom);
  return demo ? replay(demo, get(replayOptionsAtom)) : get(ledgerAtom);
});
