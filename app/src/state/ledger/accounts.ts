import {
  type Account,
  ALL_ACCOUNTS,
  blankAccount,
  brokerName,
  DEFAULT_ACCOUNT_ID,
  readAccounts,
} from '@seohak/ledger';
import { atom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useLanguage, useMessages } from '../../i18n';
import { documentsAtom, entriesAtom } from '../user-data';
import { demoEntriesAtom } from './demo';
import { isSameJson } from './reference/device-cache';

const namedAndUsedAtom = atom((get): Account[] => {
  const named = readAccounts(get(documentsAtom));
  const unnamed = new Set<string>();
  for (const { account_id, to_account_id } of get(entriesAtom)) {
    if (account_id !== null) unnamed.add(account_id);
    if (to_account_id !== null) unnamed.add(to_account_id);
  }
  for (const { id } of named) unnamed.delete(id);
  return [...named, ...[...unnamed].sort().map(blankAccount)];
});

/** The default account first. One that another device deleted stays while entries name it. */
export const accountsAtom = selectAtom(namedAndUsedAtom, (accounts) => accounts, isSameJson);

/** Until then, no screen speaks of accounts. */
export const hasAccountsAtom = atom((get) => get(accountsAtom).length > 1);

const chosenAccountAtom = atom<string>(ALL_ACCOUNTS);

/** `ALL_ACCOUNTS`, or the id of an account that still exists. */
export const accountFilterAtom = atom(
  (get): string => {
    const chosen = get(chosenAccountAtom);
    const exists =
      get(demoEntriesAtom) === null && get(accountsAtom).some(({ id }) => id === chosen);
    return exists ? chosen : ALL_ACCOUNTS;
  },
  (_get, set, filter: string) => {
    set(chosenAccountAtom, filter);
  },
);

/** An account's own name, else its broker's. */
export function useAccountName(): (id: string) => string {
  const t = useMessages('tax');
  const language = useLanguage();
  const accounts = useAtomValue(accountsAtom);
  return (id) => {
    const { name, broker } = accounts.find((account) => account.id === id) ?? blankAccount(id);
    if (name !== '') return name;
    if (broker && broker !== 'other') return brokerName(broker, language);
    return id === DEFAULT_ACCOUNT_ID ? t.defaultAccount : t.unnamedAccount;
  };
}
