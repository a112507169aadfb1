import type { Valuation } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatPercent, useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { COLUMN_WIDTH, Figure, FigureRow, Row, Stack } from '../../../ui';

const CARD_MARGINS = 68;
const DIGIT_WIDTH = 9.2;
/** A column is at least as wide as its label. */
const LABEL_DIGITS = 9;
/** The third column's label, and the gaps. */
const REST_WIDTH = 124;

/** Won paid, currency gain and the return including it: in columns where they fit, else in lines. */
export function WonFigures({
  valuation,
  scope,
}: {
  valuation: Valuation;
  scope: string;
}): ReactElement {
  const t = useMessages('portfolio');
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  const paid = { label: t.paid, value: money.krw(valuation.paidKrw), testID: `${scope}-paid` };
  const gain = {
    label: t.currencyGain,
    value: money.krw(valuation.currencyGainKrw, { signed: true }),
    testID: `${scope}-currency-gain`,
  };
  const percent = {
    label: t.returnWithCurrency,
    value: formatPercent(valuation.totalGainPercent),
    testID: `${scope}-return-with-currency`,
  };
  // Reckoned from won paid alone, which no tick changes, so that the layout never flips.
  const needed = (2 * Math.max(paid.value.length, LABEL_DIGITS) - 1) * DIGIT_WIDTH + REST_WIDTH;
  const fits = needed * fontScale <= Math.min(width, COLUMN_WIDTH) - CARD_MARGINS;
  return fits ? (
    <Row wrap align="flex-start" justify="space-between">
      <Figure {...paid} />
      <Figure {...gain} isChange />
      <Figure {...percent} isChange />
    </Row>
  ) : (
    <Stack gap={6}>
      <FigureRow dense {...paid} />
      <FigureRow dense {...gain} isChange />
      <FigureRow dense {...percent} isChange />
    </Stack>
  );
}
