import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { feedStateAtom, usdKrwAtom } from '../../../state/market';
import { currencyAtom } from '../../../state/preferences';
import { Notice } from '../../../ui';

/** The cause of every won figure reading "—". */
export function MissingRateNotice(): ReactElement | null {
  const t = useMessages('portfolio');
  const [currency, setCurrency] = useAtom(currencyAtom);
  const hasRate = useAtomValue(usdKrwAtom) !== null;
  const isLoading = useAtomValue(feedStateAtom) === 'loading';
  if (currency === 'USD' || hasRate || isLoading) return null;
  return (
    <Notice
      tone="warning"
      message={t.missingCurrentRate}
      action={{ label: t.showInDollars, onPress: () => setCurrency('USD') }}
    />
  );
}
