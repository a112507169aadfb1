import type { Valuation } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatChange, useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { Divider, FigureRow, Stack, Text } from '../../../ui';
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
        <FigureRow
          dense
          label={isWon ? t.totalCostAtTodaysRate : t.totalCost}
          value={money.amount(valuation.cost)}
          testID={`${scope}-cost`}
        />
        {isWon && (
          <FigureRow
            dense
            isChange
            label={t.gainWithCurrency}
            value={money.krw(valuation.totalGainKrw, { signed: true })}
            testID={`${scope}-gain-with-currency`}
          />
        )}
        <FigureRow
          dense
          isChange
          label={t.today}
          value={formatChange(
            money.amount(valuation.dayGain, { signed: true }),
            valuation.dayGainPercent,
          )}
          testID={`${scope}-today`}
        />
        {valuation.tradedToday && (
          <FigureRow
            dense
            isChange
            label={t.todayWithTrades}
            value={money.amount(valuation.dayGainWithTrades, { signed: true })}
            testID={`${scope}-today-with-trades`}
          />
        )}
      </Stack>
      {isWon && valuation.rateDoubt && valuation.rateDoubt !== 'opening' && (
        <Text variant="small" tone="muted">
          {t.rateDoubts[valuation.rateDoubt]}
        </Text>
      )}
    </Stack>
  );
}
