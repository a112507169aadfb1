import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../i18n';
import { currencyAtom } from '../state/preferences';
import { Segmented } from '../ui';

export function CurrencyToggle(): ReactElement {
  const t = useMessages('common');
  const [currency, setCurrency] = useAtom(currencyAtom);
  return (
    <Segmented
      compact
      label={t.currency}
      options={[
        { value: 'KRW', label: '₩', spokenLabel: t.currencies.KRW, testID: 'currency-KRW' },
        { value: 'USD', label: '$', spokenLabel: t.currencies.USD, testID: 'currency-USD' },
      ]}
      value={currency}
      onChange={setCurrency}
    />
  );
}
