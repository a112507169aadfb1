import {
  type Account,
  accountKey,
  type AccountSettings,
  BROKER_IDS,
  brokerName,
  BROKERS,
  COST_METHODS,
  methodOf,
} from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useLanguage, useMessages } from '../../../i18n';
import { accountsAtom } from '../../../state/ledger';
import { ListRow, Sheet, Text, useTheme } from '../../../ui';
import { useSaveEdits } from '../../../widgets';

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
          const { method } = BROKERS[broker];
          return (
            <ListRow
              key={broker}
              title={brokerName(broker, language)}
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

export function useMethodSheet(year: number): {
  open: (id: string) => void;
  sheet: ReactElement | null;
} {
  const [id, open] = useState<string>();
  const account = useAtomValue(accountsAtom).find((one) => one.id === id);
  const close = (): void => open(undefined);
  return {
    open,
    sheet: account ? <MethodSheet account={account} year={year} onClose={close} /> : null,
  };
}
