import { blankAccount } from '@seohak/ledger';
import { useStore } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n';
import { useGoBack } from '../../navigation';
import { accountsAtom } from '../../state/ledger';
import { useUserDataActions } from '../../state/user-data';
import { EmptyState, Screen } from '../../ui';
import { UserDataGate } from '../../widgets';
import { AccountForm } from './AccountForm';

function Opened({ accountId }: { accountId?: string }): ReactElement {
  const t = useMessages('brokerAccounts');
  const { back } = useMessages('common');
  const goBack = useGoBack();
  const atoms = useStore();
  const { newId } = useUserDataActions();
  const [account] = useState(() =>
    accountId ? atoms.get(accountsAtom).find(({ id }) => id === accountId) : blankAccount(newId()),
  );
  if (account) return <AccountForm account={account} isNew={!accountId} />;
  return (
    <Screen title={t.editTitle}>
      <EmptyState title={t.gone} action={{ label: back, onPress: goBack }} />
    </Screen>
  );
}

export function AccountFormScreen({ accountId }: { accountId?: string }): ReactElement {
  const t = useMessages('brokerAccounts');
  return (
    <UserDataGate title={accountId ? t.editTitle : t.add}>
      <Opened accountId={accountId} />
    </UserDataGate>
  );
}
