import { ALL_ACCOUNTS } from '@seohak/ledger';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useMessages } from '../i18n';
import { accountFilterAtom, accountsAtom, demoEntriesAtom, useAccountName } from '../state/ledger';
import { Chip } from '../ui';

/** Chooses whose figures the portfolio's screens show. Absent for a user with a single account. */
export function AccountFilter(): ReactElement | null {
  const t = useMessages('brokerAccounts');
  const accounts = useAtomValue(accountsAtom);
  const isDemo = useAtomValue(demoEntriesAtom) !== null;
  const [filter, setFilter] = useAtom(accountFilterAtom);
  const nameOf = useAccountName();
  if (accounts.length < 2 || isDemo) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t.filter}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6 }}
    >
      {[ALL_ACCOUNTS, ...accounts.map(({ id }) => id)].map((id) => (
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
