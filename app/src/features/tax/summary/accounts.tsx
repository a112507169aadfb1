import { type TaxYear } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { type ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { accountsAtom, useAccountName } from '../../../state/ledger';
import { useMoney } from '../../../state/money';
import { Card, ListRow, Notice } from '../../../ui';
import { useMethodSheet } from './useMethodSheet';

/** Shown until each account with a sale has a known method. */
export function BrokerQuestion({ tax }: { tax: TaxYear }): ReactElement {
  const t = useMessages('tax');
  const nameOf = useAccountName();
  const { open, sheet } = useMethodSheet(tax.year);
  const id = tax.accounts.find(({ isMethodAssumed }) => isMethodAssumed)?.accountId;
  const account = useAtomValue(accountsAtom).find((one) => one.id === id);
  return (
    <>
      {account && (
        <Notice
          title={account.broker ? nameOf(account.id) : t.askBroker(nameOf(account.id))}
          message={t.askBrokerWhy}
          action={{
            label: account.broker ? t.chooseMethod : t.chooseBroker,
            testID: 'choose-broker',
            onPress: () => open(account.id),
          }}
        />
      )}
      {sheet}
    </>
  );
}

export function AccountsCard({ tax }: { tax: TaxYear }): ReactElement | null {
  const t = useMessages('tax');
  const money = useMoney();
  const nameOf = useAccountName();
  const { open, sheet } = useMethodSheet(tax.year);
  if (tax.accounts.length === 0) return null;
  return (
    <Card title={t.byAccount}>
      {tax.accounts.map(({ accountId, method, isMethodAssumed, gainKrw }) => (
        <ListRow
          key={accountId}
          title={nameOf(accountId)}
          subtitle={isMethodAssumed ? t.doubts.assumedMethod.badge : t.methods[method]}
          detail={money.krw(gainKrw, { signed: true })}
          testID={`tax-account-${accountId}`}
          onPress={() => open(accountId)}
        />
      ))}
      {sheet}
    </Card>
  );
}
