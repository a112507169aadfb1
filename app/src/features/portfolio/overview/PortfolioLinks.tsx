import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { holdingsAtom, isDemoAtom } from '../../../state/ledger';
import { Card, ListRow } from '../../../ui';

export function PortfolioLinks(): ReactElement {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const { closed } = useAtomValue(holdingsAtom);
  const isDemo = useAtomValue(isDemoAtom);
  return (
    <Card style={{ gap: 0, paddingVertical: 8 }}>
      {closed.length > 0 && (
        <ListRow
          icon={Archive}
          title={t.closed}
          detail={t.closedCount(closed.length)}
          testID="open-closed"
          onPress={() => navigation.navigate('ClosedPositions')}
        />
      )}
      <ListRow
        icon={Landmark}
        title={t.brokers}
        testID="open-brokers"
        onPress={() => navigation.navigate('BrokerAccounts')}
      />
      <ListRow
        icon={FileDown}
        title={t.import}
        testID="open-import"
        onPress={() => navigation.navigate('Import')}
      />
      {!isDemo && (
        <ListRow
          icon={FileUp}
          title={t.export}
          testID="open-export"
          onPress={() => navigation.navigate('Export')}
        />
      )}
    </Card>
  );
}
