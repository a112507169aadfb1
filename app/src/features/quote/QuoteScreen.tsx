import type { ReactElement } from 'react';
import { type Routes, Sections } from '../../navigation';
import { queryClient } from '../../state/api';
import { instrumentOf, refreshMarket } from '../../state/market';
import { Screen } from '../../ui';
import { CurrencyToggle, MarketStatusBar } from '../../widgets';
import { Actions } from './Actions';
import { DayFigures, ExtendedHours } from './figures';
import { Headline } from './Headline';
import { PriceChart } from './PriceChart';

export function QuoteScreen(route: Routes['QuoteDetail']): ReactElement {
  // A link may be typed by hand.
  const symbol = route.symbol.toUpperCase().replace('-', '.');
  const isStock = instrumentOf(symbol).kind === 'stock';
  return (
    <Screen
      actions={isStock && <CurrencyToggle />}
      banner={<MarketStatusBar />}
      footer={isStock && <Actions symbol={symbol} />}
      testID="quote"
      onRefresh={() =>
        Promise.all([refreshMarket(), queryClient.invalidateQueries({ type: 'active' })])
      }
    >
      <Headline symbol={symbol} />
      <PriceChart symbol={symbol} />
      {isStock && <ExtendedHours symbol={symbol} />}
      <DayFigures symbol={symbol} />
      {isStock && <Sections slot="quoteDetail" symbol={symbol} />}
    </Screen>
  );
}
