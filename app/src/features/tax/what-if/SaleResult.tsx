import { lastTradeDate, type SaleContext, type SalePreview, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatDate, formatMonthDay, formatRate, useLanguage, useMessages } from '../../../i18n';
import { useMoney } from '../../../state/money';
import { Card, FigureRow, Notice, Stack, Text } from '../../../ui';

export function SaleResult({
  sale,
  context,
}: {
  sale: SalePreview;
  context: SaleContext;
}): ReactElement {
  const t = useMessages('tax');
  const language = useLanguage();
  const money = useMoney();
  const before = context.taxYearOf(sale.year);
  const gain = money.krw(sale.gainKrw, { signed: true });
  const isAverageLoss =
    context.book.methodIn(sale.accountId, sale.year) === 'average' && (sale.gainKrw ?? ZERO) < ZERO;
  const cause = before.doubts.includes('oversold') ? 'oversold' : 'missingRate';
  const deadline = t.lastTradeDate(formatMonthDay(lastTradeDate(sale.year), language), sale.year);
  return (
    <>
      <Card>
        <Stack gap={2}>
          <Text variant="caption" tone="muted">
            {t.taxChange(sale.year)}
          </Text>
          <Text variant="hero" fit testID="what-if-change" aria-live="polite">
            {money.krw(sale.taxChange, { signed: true })}
          </Text>
        </Stack>
        <FigureRow label={t.saleGain} value={gain} isChange testID="what-if-gain" />
        <FigureRow label={t.taxNow} value={money.krw(before.assessment?.total)} />
        <FigureRow label={t.taxAfter} value={money.krw(sale.after?.total)} />
        <FigureRow label={t.allowanceLeft} value={money.krw(sale.after?.allowanceLeft)} />
        <FigureRow label={t.settlesOn} value={formatDate(sale.settledOn, language)} />
      </Card>
      {sale.taxChange === null && (
        <Notice tone="warning" title={t.cannotCompute} message={t.doubts[cause].message} />
      )}
      {isAverageLoss && <Notice tone="warning" message={t.repurchaseWarning} />}
      <Notice title={deadline} message={t.checkNotice} />
      <Text variant="caption" tone="muted">
        {[
          t.whatIfBasis(formatRate(context.rate)),
          ...sale.doubts.map((doubt) => t.doubts[doubt].message),
        ].join(' ')}
      </Text>
    </>
  );
}
