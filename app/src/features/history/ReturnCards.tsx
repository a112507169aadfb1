import type { Decimal, HistoryRange } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatPercent, useMessages } from '../../i18n';
import { Card, Divider, FigureRow } from '../../ui';
import { useHistoryMoney } from './useHistoryMoney';

interface ReturnRowProps {
  label: string;
  fraction: Decimal | null | undefined;
  hint?: string;
  testID: string;
}

function ReturnRow({ fraction, ...row }: ReturnRowProps): ReactElement {
  return <FigureRow {...row} isChange value={formatPercent(fraction)} />;
}

export function ReturnCards({ range }: { range: HistoryRange }): ReactElement {
  const t = useMessages('history');
  const format = useHistoryMoney();
  const { points, timeWeighted, moneyWeighted, benchmarkReturn } = range;
  const last = points[points.length - 1];
  return (
    <>
      <Card title={t.returns}>
        <ReturnRow
          label={t.timeWeighted}
          hint={t.timeWeightedHint}
          fraction={timeWeighted}
          testID="time-weighted"
        />
        <ReturnRow
          label={t.moneyWeighted}
          hint={t.moneyWeightedHint}
          fraction={moneyWeighted?.overall}
          testID="money-weighted"
        />
        {moneyWeighted?.annual != null && (
          <ReturnRow label={t.annual} fraction={moneyWeighted.annual} testID="annual-return" />
        )}
        <Divider />
        <FigureRow label={t.putIn} hint={t.putInHint} value={format(last?.putIn)} testID="put-in" />
      </Card>
      <Card title={t.comparison}>
        <FigureRow
          label={t.benchmarkValue}
          value={format(last?.benchmark)}
          testID="benchmark-value"
        />
        <ReturnRow label={t.benchmarkReturn} fraction={benchmarkReturn} testID="benchmark-return" />
      </Card>
    </>
  );
}
