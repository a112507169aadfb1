import { type Settled, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { Card, FigureRow } from '../../../ui';

/** Money that has already moved. It stays in dollars: today's rate has no bearing on it. */
export function SettledCard({
  settled,
  scope,
}: {
  settled: Settled;
  scope: string;
}): ReactElement | null {
  const t = useMessages('portfolio');
  const money = useMoney();
  const hasSales = settled.realized !== ZERO || settled.realizedKrw !== ZERO;
  const others = (['dividends', 'withheld', 'fees'] as const).filter(
    (name) => settled[name] !== ZERO,
  );
  if (!hasSales && others.length === 0) return null;
  return (
    <Card title={t.settled}>
      {hasSales && (
        <FigureRow
          dense
          isChange
          label={t.realized}
          value={money.usd(settled.realized, { signed: true })}
          testID={`${scope}-realized`}
        />
      )}
      {hasSales && money.currency === 'KRW' && (
        <FigureRow
          dense
          isChange
          label={t.realizedInWon}
          value={money.krw(settled.realizedKrw, { signed: true })}
          testID={`${scope}-realized-won`}
        />
      )}
      {others.map((name) => (
        <FigureRow
          dense
          key={name}
          label={t[name]}
          value={money.usd(settled[name])}
          testID={`${scope}-${name}`}
        />
      ))}
    </Card>
  );
}
