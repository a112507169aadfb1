import { useAtomValue } from 'jotai';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';

import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { LinkCard } from '../../ui/LinkCard';
import { proposalsAtom } from './atoms';

export function DividendsLink(): ReactElement {
  const t = useMessages('dividends');
  const navigation = useAppNavigation();
  const waiting = useAtomValue(proposalsAtom).length;
  return (
    <LinkCard
      icon={Coins}
      title={t.title}
      subtitle={waiting > 0 ? t.waiting(String(waiting)) : t.teaser}
      testID="open-dividends"
      onPress={() => navigation.navigate('Dividends')}
    />
  );
}
