import { useAtomValue } from 'jotai';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { Sections, useAppNavigation } from '../../../navigation';
import { isDemoAtom } from '../../../state/ledger';
import { Row, ShortcutTile, space } from '../../../ui';

/** History, and what other features add. It stands above the holdings, however many they are. */
export function Shortcuts(): ReactElement | null {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  // The sample has no tax or dividends, and its line opens History.
  if (useAtomValue(isDemoAtom)) return null;
  return (
    <Row wrap gap={space.gap} align="stretch">
      <ShortcutTile
        icon={ChartLine}
        title={t.history}
        testID="open-history"
        onPress={() => navigation.navigate('History')}
      />
      <Sections slot="portfolio" />
    </Row>
  );
}
