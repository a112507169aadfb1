import { ALL_ACCOUNTS, DEFAULT_ACCOUNT_ID } from '@seohak/ledger';
import { atom, useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useMessages } from '../i18n';
import { accountFilterAtom, accountsAtom, isDemoAtom, useAccountName } from '../state/ledger';
import { entriesAtom } from '../state/user-data';
import { Chip } from '../ui';
import { entriesOfAccount } from './account-entries';

/** Everyone has the default account, so it counts only once it holds something. */
const isDefaultUsedAtom = atom(
  (get) => entriesOfAccount(get(entriesAtom), DEFAULT_ACCOUNT_ID).length > 0,
);

/** Chooses whose figures the portfolio's screens show. Absent for a user with a single account. */
export function AccountFilter(): ReactElement | null {
  const t = useMessages('brokerAccounts');
  const accounts = useAtomValue(accountsAtom);
  const isDemo = useAtomValue(isDemoAtom);
  const [filter, setFilter] = useAtom(accountFilterAtom);
  const nameOf = useAccountName();
  const isDefaultUsed = useAtomValue(isDefaultUsedAtom);
  const ids = accounts
    .map(({ id }) => id)
    .filter((id) => id !== DEFAULT_ACCOUNT_ID || isDefaultUsed || id === filter);
  if (ids.length < 2 || isDemo) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t.filter}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6 }}
    >
      {[ALL_ACCOUNTS, ...ids].map((id) => (
        <Chip
          key={id}
          label={id === ALL_ACCOUNTS ? t.all : nameOf(id)}
          selected={id === filter}
          testID={`account-filter-${id}`}
          onPress={() => setFilter(id)}
        />
      ))}
    </ScrollView>
  );
}
