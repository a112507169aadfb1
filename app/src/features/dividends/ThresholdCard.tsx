import { abs, type DividendYear, toFloat, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatKrw, useMessages } from '../../i18n';
import { useMoney } from '../../state/money';
import { Card, Divider, Notice, ProgressBar, Row, Text } from '../../ui';
import { TypedAmountRow } from '../../widgets';

export function ThresholdCard({ year }: { year: DividendYear }): ReactElement {
  const t = useMessages('dividends');
  const money = useMoney();
  const { progress, roomKrw, rateDoubt } = year;
  return (
    <Card title={t.threshold}>
      <Row wrap align="baseline" gap={6}>
        <Text variant="figure" testID="dividends-income">
          {money.krw(year.incomeKrw)}
        </Text>
        <Text tone="muted">{t.outOf(formatKrw(year.threshold))}</Text>
      </Row>
      {progress === null || roomKrw === null ? (
        <Notice tone="warning" message={t.missingRate} />
      ) : (
        <>
          <ProgressBar label={t.threshold} value={toFloat(progress)} />
          <Text variant="caption" tone={roomKrw < ZERO ? 'warning' : 'muted'}>
            {(roomKrw < ZERO ? t.passed : t.roomLeft)(money.krw(abs(roomKrw)))}
          </Text>
        </>
      )}
      {rateDoubt && (
        <Text variant="caption" tone="muted">
          {t.rateDoubts[rateDoubt]}
        </Text>
      )}
      {year.hasPaidAbroad && <Notice message={t.paidAbroad} />}
      <Divider />
      <TypedAmountRow year={year.year} name="otherIncome" />
    </Card>
  );
}
