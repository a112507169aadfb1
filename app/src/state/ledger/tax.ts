import { readTypedAmounts, taxBook, taxYear, yearOf } from '@seohak/ledger';
import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { koreaDate } from '../../i18n';
import { marketMinuteAtom } from '../market';
import { documentsAtom } from '../user-data';
import { ledgerAtom } from './replay';

export const taxBookAtom = atom((get) => taxBook(get(ledgerAtom)));

export const typedAmountsAtom = atom((get) => readTypedAmounts(get(documentsAtom)));

export const taxYearAtom = atomFamily((year: number) =>
  atom((get) => taxYear(get(taxBookAtom), year, get(typedAmountsAtom))),
);

export const koreaDateAtom = atom((get) => koreaDate(get(marketMinuteAtom)));

export const currentYearAtom = atom((get) => yearOf(get(koreaDateAtom)));
