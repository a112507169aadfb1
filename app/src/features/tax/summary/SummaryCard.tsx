import {
  type Assessment,
  type Decimal,
  divide,
  dueDates,
  negate,
  type TaxYear,
  toFloat,
  ZERO,
} from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatDate, formatPercent, useLanguage, useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { Badge, Card, Divider, FigureRow, ProgressBar, Row, Stack, Text } from '../../../ui';
import { rateBadges } from './doubts';

interface PartProps {
  tax: TaxYear;
  assessment: Assessment;
}

function Payments({ tax: { year, rules }, assessment }: PartProps): ReactElement {
  const t = useMessages('tax');
  const language = useLanguage();
  const money = useMoney();
  const due = dueDates(year);
  const rate = (value: Decimal): string => formatPercent(value, { signed: false, places: 0 });
  const nationalHint = [t.dueBy(formatDate(due.national, language))];
  if (assessment.deferrable > ZERO)
    nationalHint.push(t.deferrable(money.krw(assessment.deferrable)));
  return (
    <>
      <FigureRow
        label={t.national(rate(rules.nationalRate))}
        value={money.krw(assessment.national)}
        hint={nationalHint.join('\n')}
        testID="tax-national"
      />
      <FigureRow
        label={t.local(rate(rules.localRate))}
        value={money.krw(assessment.local)}
        hint={t.dueBy(formatDate(due.local, language))}
        testID="tax-local"
      />
    </>
  );
}

function AllowanceLeft({ tax, assessment }: PartProps): ReactElement {
  const t = useMessages('tax');
  const money = useMoney();
  return (
    <>
      <FigureRow
        label={t.allowanceLeft}
        value={money.krw(assessment.allowanceLeft)}
        hint={assessment.gain < ZERO ? t.lossIncluded : undefined}
        testID="tax-allowance-left"
      />
      {assessment.allowanceLeft > ZERO && (
        <ProgressBar
          label={t.allowanceUsed}
          value={toFloat(divide(assessment.allowanceUsed, tax.rules.allowance))}
        />
      )}
      <Text variant="caption" tone="muted">
        {t.noTaxDue}
      </Text>
    </>
  );
}

export function SummaryCard({ tax }: { tax: TaxYear }): ReactElement {
  const t = useMessages('tax');
  const money = useMoney();
  const { assessment, otherGain } = tax;
  const methods = new Set(tax.accounts.map(({ method }) => t.methods[method]));
  const deduction = (label: string, amount: Decimal | undefined, testID: string): ReactElement => (
    <FigureRow
      label={label}
      value={money.krw(amount === undefined ? null : negate(amount))}
      testID={testID}
    />
  );
  return (
    <Card>
      <Stack gap={2}>
        <Row wrap gap={6}>
          <Text variant="caption" tone="muted">
            {t.estimate}
          </Text>
          {rateBadges(tax.doubts).map((doubt) => (
            <Badge key={doubt} label={t.doubts[doubt].badge} tone="warning" />
          ))}
        </Row>
        <Text variant="hero" fit testID="tax-total">
          {money.krw(assessment?.total)}
        </Text>
        <Text variant="caption" tone="muted">
          {[t.basis(tax.year + 1), ...methods].join(' · ')}
        </Text>
      </Stack>
      <FigureRow
        label={t.gain}
        value={money.krw(tax.gain)}
        hint={otherGain === ZERO ? undefined : t.otherGainIncluded(money.krw(otherGain))}
        testID="tax-gain"
      />
      {deduction(t.allowance, assessment?.allowanceUsed, 'tax-allowance')}
      {tax.ria && deduction(t.riaDeduction, assessment?.riaDeduction, 'tax-ria')}
      {tax.rules.hedgeCap !== null &&
        tax.hedgeClaim > ZERO &&
        deduction(t.typed.hedgeDeduction.title, assessment?.hedgeDeduction, 'tax-hedge')}
      <FigureRow label={t.base} value={money.krw(assessment?.base)} testID="tax-base" />
      {assessment && (
        <>
          <Divider />
          {assessment.total > ZERO ? (
            <Payments tax={tax} assessment={assessment} />
          ) : (
            <AllowanceLeft tax={tax} assessment={assessment} />
          )}
        </>
      )}
    </Card>
  );
}
