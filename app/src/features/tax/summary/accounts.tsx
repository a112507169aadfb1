import {
  type Account,
  accountKey,
  type AccountSettings,
  BROKER_IDS,
  BROKERS,
} from '@seohak/ledger';
import { COST_METHODS, methodOf, type TaxYear } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { useLanguage, useMessages } from '../../../i18n';
import { accountsAtom, useAccountName } from '../../../state/ledger';
import { useMoney } from '../../../state/money';
import { Card, ListRow, Notice, Sheet, Text, useTheme } from '../../../ui';
import { useSaveEdits } from '../../../widgets/useSaveEdits';

interface MethodSheetProps {
  account: Account;
  year: number;
  onClose: () => void;
}

/** Asks for the broker where there is none, and for the method where the broker leaves it open. */
function MethodSheet({ account, year, onClose }: MethodSheetProps): ReactElement {
  const t = useMessages('tax');
  const language = useLanguage();
  const { colors } = useTheme();
  const save = useSaveEdits();
  const { id, ...settings } = account;
  const current = methodOf(account, year);

  const change = async (changes: Partial<AccountSettings>): Promise<void> => {
    const isSaved = await save({
      documents: [{ key: accountKey(id), value: { ...settings, ...changes } }],
    });
    if (isSaved && methodOf({ ...account, ...changes }, year)) onClose();
  };

  if (account.broker === null && current === null) {
    return (
      <Sheet visible title={t.chooseBroker} onClose={onClose}>
        {BROKER_IDS.map((broker) => {
          const { nameKo, nameEn, method } = BROKERS[broker];
          return (
            <ListRow
              key={broker}
              title={language === 'ko' ? nameKo : nameEn}
              detail={method ? t.methods[method] : undefined}
              trailing={null}
              testID={`broker-${broker}`}
              onPress={() => void change({ broker })}
            />
          );
        })}
      </Sheet>
    );
  }
  return (
    <Sheet visible title={t.chooseMethod} onClose={onClose}>
      <Text tone="muted">{t.methodHelp(year)}</Text>
      {COST_METHODS.map((method) => (
        <ListRow
          key={method}
          title={t.methods[method]}
          subtitle={t.methodDetails[method]}
          trailing={method === current ? <Check size={20} color={colors.ink} /> : null}
          testID={`method-${method}`}
          onPress={() => void change({ methods: { ...account.methods, [year]: method } })}
        />
      ))}
    </Sheet>
  );
}

function useMethodSheet(year: number): { open: (id: string) => void; sheet: ReactElement | null } {
  const [id, open] = useState<string>();
  const account = useAtomValue(accountsAtom).find((one) => one.id === id);
  const close = (): void => open(undefined);
  return {
    open,
    sheet: account ? <MethodSheet account={account} year={year} onClose={close} /> : null,
  };
}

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
