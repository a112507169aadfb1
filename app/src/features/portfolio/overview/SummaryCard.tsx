import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { portfolioAtom } from '../../../state/ledger';
import { Card } from '../../../ui';
import { useFullRefresh } from '../../../widgets';
import { Headline } from '../figures/Headline';
import { ValuationFigures } from '../figures/ValuationFigures';
import { pricesLoadingAtom } from './atoms';
import { HistoryLine } from './HistoryLine';

export function SummaryCard(): ReactElement {
  const t = useMessages('portfolio');
  const portfolio = useAtomValue(portfolioAtom);
  const isLoading = useAtomValue(pricesLoadingAtom);
  // The header has no room for it on a narrow screen.
  const refresh = useFullRefresh();
  return (
    <Card testID="summary">
      <Headline
        label={t.totalValue}
        valuation={portfolio}
        isLoading={isLoading}
        scope="total"
        action={refresh.button}
      />
      {!isLoading && (
        <>
          <HistoryLine />
          <ValuationFigures valuation={portfolio} scope="total" />
        </>
      )}
    </Card>
  );
}
