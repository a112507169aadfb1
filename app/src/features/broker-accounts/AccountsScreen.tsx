import { brokerName } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useLanguage, useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { accountsAtom, useAccountName } from '../../state/ledger';
import { entriesAtom } from '../../state/user-data';
import { Button, Card, EmptyState, ListRow, Screen } from '../../ui';
import { entriesOfAccount, UserDataGate } from '../../widgets';

export function AccountsScreen(): ReactElement {
  const t = useMessages('brokerAccounts');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const accounts = useAtomValue(accountsAtom);
  const entries = useAtomValue(entriesAtom);
  const nameOf = useAccountName();
  const hasAccounts = accounts.length > 1 || accounts.some(({ broker }) => broker !== null);
  return (
    <UserDataGate title={t.title}>
      <Screen
        title={t.title}
        testID="brokers"
        footer={
          <Button
            label={t.add}
            testID="add-broker"
            onPress={() => navigation.navigate('BrokerAccountForm')}
          />
        }
      >
        <Card>
          {hasAccounts ? (
            accounts.map(({ id, broker }) => {
              const atBroker = broker && brokerName(broker, language);
              return (
                <ListRow
                  key={id}
                  title={nameOf(id)}
                  subtitle={atBroker && atBroker !== nameOf(id) ? atBroker : undefined}
                  detail={t.entries(entriesOfAccount(entries, id).length)}
                  onPress={() => navigation.navigate('BrokerAccountForm', { accountId: id })}
                />
              );
            })
          ) : (
            <EmptyState icon={Landmark} title={t.emptyTitle} message={t.emptyMessage} />
          )}
        </Card>
      </Screen>
    </UserDataGate>
  );
}
