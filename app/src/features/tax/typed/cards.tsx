import { RIA_OUTSIDE_AMOUNTS, type TaxYear } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useMoney } from '../../../state/money';
import { Card, Divider, FigureRow, ListRow, Text } from '../../../ui';
import { TypedAmountRow } from '../../../widgets';

export function TypedAmountsCard({ tax: { year, rules, ria } }: { tax: TaxYear }): ReactElement {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  return (
    <Card title={t.typedTitle}>
      <TypedAmountRow year={year} name="otherGain" />
      {rules.hedgeCap !== null && <TypedAmountRow year={year} name="hedgeDeduction" />}
      {rules.ria && !ria && (
        <ListRow
          title={t.riaTitle}
          subtitle={t.riaSetUp}
          onPress={() => navigation.navigate('BrokerAccounts')}
        />
      )}
    </Card>
  );
}

export function RiaCard({ tax: { year, ria } }: { tax: TaxYear }): ReactElement | null {
  const t = useMessages('tax');
  const money = useMoney();
  if (!ria) return null;
  return (
    <Card title={t.riaTitle}>
      <FigureRow label={t.riaGain} value={money.krw(ria.gain)} />
      <FigureRow label={t.riaProceeds} value={money.krw(ria.proceeds)} />
      <FigureRow label={t.riaOutside} value={money.krw(ria.outsideNet)} />
      <Divider />
      {RIA_OUTSIDE_AMOUNTS.map((name) => (
        <TypedAmountRow key={name} year={year} name={name} />
      ))}
      <Text variant="caption" tone="muted">
        {t.riaNote}
      </Text>
    </Card>
  );
}
