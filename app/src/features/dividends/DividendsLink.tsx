import { atom, useAtomValue } from 'jotai';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { ShortcutTile, useAfterPaint } from '../../ui';
import { proposalsAtom } from './atoms';

const notYetAtom = atom([]);

export function DividendsLink(): ReactElement {
  const t = useMessages('dividends');
  const navigation = useAppNavigation();
  // Working out the proposals must not hold up the portfolio's first paint.
  const waiting = useAtomValue(useAfterPaint() ? proposalsAtom : notYetAtom).length;
  return (
    <ShortcutTile
      icon={Coins}
      title={t.title}
      waiting={waiting > 0 ? t.waiting(String(waiting)) : undefined}
      testID="open-dividends"
      onPress={() => navigation.navigate('Dividends')}
    />
  );
}
