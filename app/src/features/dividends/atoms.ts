import { dividendProposals, dividendYear, receivedDividends, yearOf } from '@seohak/ledger';
import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import {
  corporateActionsAtom,
  isSampleReferenceAtom,
  ledgerAtom,
  typedAmountsAtom,
  usDateAtom,
} from '../../state/ledger';
import { documentsAtom } from '../../state/user-data';

const receivedAtom = atom((get) => receivedDividends(get(ledgerAtom)));

/** Newest first. */
export const yearsWithDividendsAtom = atom((get) => [
  ...new Set(get(receivedAtom).map(({ receivedOn }) => yearOf(receivedOn))),
]);

export const dividendYearAtom = atomFamily((year: number) =>
  atom((get) => dividendYear(get(receivedAtom), year, get(typedAmountsAtom)(year, 'otherIncome'))),
);

const unrecordedAtom = atom((get) => {
  // The sample's dividends are made up, and must never become entries.
  if (get(isSampleReferenceAtom)) return [];
  const known = new Map(
    get(corporateActionsAtom).map(({ symbol, dividends }) => [symbol, dividends]),
  );
  return dividendProposals(get(ledgerAtom), known, get(usDateAtom));
});

export const proposalsAtom = atom((get) => {
  const dismissed = get(documentsAtom);
  return get(unrecordedAtom).filter(({ key }) => !dismissed.has(key));
});
