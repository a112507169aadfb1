import { useAtomValue, useSetAtom } from 'jotai';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileDown from 'lucide-react-native/icons/file-down';
import Landmark from 'lucide-react-native/icons/landmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { Sections, useAppNavigation } from '../../../navigation';
import { hasAccountsAtom } from '../../../state/ledger';
import { Card, EmptyState, ListRow } from '../../../ui';
import { demoWantedAtom } from '../demo/DemoPortfolio';

export function FirstSteps(): ReactElement {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const setDemoWanted = useSetAtom(demoWantedAtom);
  const hasAccounts = useAtomValue(hasAccountsAtom);
  return (
    <>
      <Card>
        <EmptyState
          icon={ChartPie}
          title={t.emptyTitle}
          message={t.emptyMessage}
          testID="portfolio-empty"
          action={{ label: t.recordPurchase, onPress: () => navigation.navigate('EntryForm') }}
        />
      </Card>
      <Card>
        <ListRow
          icon={Zap}
          title={t.quickStart}
          subtitle={t.quickStartDetail}
          testID="quick-start"
          onPress={() => navigation.navigate('EntryForm', { kind: 'opening' })}
        />
        <ListRow
          icon={FileDown}
          title={t.import}
          subtitle={t.importDetail}
          testID="open-import"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={Sparkles}
          title={t.demo}
          subtitle={t.demoDetail}
          testID="show-demo"
          onPress={() => setDemoWanted(true)}
        />
        {hasAccounts && (
          <ListRow
            icon={Landmark}
            title={t.brokers}
            testID="open-brokers"
            onPress={() => navigation.navigate('BrokerAccounts')}
          />
        )}
      </Card>
      <Sections slot="portfolioEmpty" />
    </>
  );
}
