import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { useMessages } from '../../../i18n';
import { portfolioAtom } from '../../../state/ledger';
import { Card } from '../../../ui';
import { Headline } from '../figures/Headline';
import { ValuationFigures } from '../figures/ValuationFigures';
import { pricesLoadingAtom } from './atoms';
import { HistoryLine } from './HistoryLine';

export function SummaryCard(): ReactElement {
  const t = useMessages('portfolio');
  const portfolio = useAtomValue(portfolioAtom);
  const isLoading = useAtomValue(pricesLoadingAtom);
  return (
    <Card testID="summary">
      <Headline label={t.totalValue} valuation={portfolio} isLoading={isLoading} scope="total" />
      {!isLoading && (
        <>
          <HistoryLine />
          <ValuationFigures valuation={portfolio} scope="total" />
        </>
      )}
    </Card>
  );
}
