import type { Valuation } from '@seohak/ledger';
import type { ReactElement } from 'react';

import { useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { Divider, Stack, Text } from '../../../ui';
import { FigureLine } from './FigureLine';
import { SIGNED, withPercent } from './text';
import { WonFigures } from './WonFigures';

interface FiguresProps {
  valuation: Valuation;
  /** The start of the figures' test ids. */
  scope: string;
}

/** What stands under the headline, for the portfolio and for one holding alike. */
export function ValuationFigures({ valuation, scope }: FiguresProps): ReactElement {
  const t = useMessages('portfolio');
  const money = useMoney();
  const isWon = money.currency === 'KRW';
  return (
    <Stack gap={10}>
      {isWon && <WonFigures valuation={valuation} scope={scope} />}
      <Divider />
      <Stack gap={6}>
        <FigureLine
          label={isWon ? t.totalCostAtTodaysRate : t.totalCost}
          value={money.amount(valuation.cost)}
          testID={`${scope}-cost`}
        />
        {isWon && (
          <FigureLine
            isChange
            label={t.gainWithCurrency}
            value={money.krw(valuation.totalGainKrw, SIGNED)}
            testID={`${scope}-gain-with-currency`}
          />
        )}
        <FigureLine
          isChange
          label={t.today}
          value={withPercent(money.amount(valuation.dayGain, SIGNED), valuation.dayGainPercent)}
          testID={`${scope}-today`}
        />
        {valuation.tradedToday && (
          <FigureLine
            isChange
            label={t.todayWithTrades}
            value={money.amount(valuation.dayGainWithTrades, SIGNED)}
            testID={`${scope}-today-with-trades`}
          />
        )}
      </Stack>
      {isWon && valuation.rateDoubt && (
        <Text variant="small" tone="muted">
          {t.rateDoubts[valuation.rateDoubt]}
        </Text>
      )}
    </Stack>
  );
}
