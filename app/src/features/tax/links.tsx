import { ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import Calculator from 'lucide-react-native/icons/calculator';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { holdingAtom } from '../../state/ledger';
import { LinkCard, ShortcutTile } from '../../ui';

export function TaxLink(): ReactElement {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  return (
    <ShortcutTile
      icon={Receipt}
      title={t.shortTitle}
      testID="open-tax"
      onPress={() => navigation.navigate('Tax')}
    />
  );
}

export function WhatIfLink({ symbol }: { symbol: string }): ReactElement | null {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  const holding = useAtomValue(holdingAtom(symbol));
  if (!holding || holding.quantity === ZERO) return null;
  return (
    <LinkCard
      icon={Calculator}
      title={t.whatIf}
      subtitle={t.whatIfHolding}
      testID="holding-what-if"
      onPress={() =>
        navigation.navigate('WhatIf', { symbol, account: holding.accounts[0]?.accountId })
      }
    />
  );
}
