import type { TaxDoubt, TaxYear } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { Card, ListRow, Notice, Stack, Text } from '../../../ui';
import { OnceRatesArrive } from '../../../widgets';

const FATAL: readonly TaxDoubt[] = ['missingRate', 'oversold'];
const OF_RATES: readonly TaxDoubt[] = ['sampleRate', 'estimatedRate', 'provisionalRate'];

/** The doubts that belong beside the figure itself. */
export function rateBadges(doubts: readonly TaxDoubt[]): TaxDoubt[] {
  return OF_RATES.filter((doubt) => doubts.includes(doubt));
}

/** Why the tax is unknown, and what to do about it. */
export function UnknownTaxNotices({
  tax,
  onShowLines,
}: {
  tax: TaxYear;
  onShowLines: () => void;
}): ReactElement {
  const t = useMessages('tax');
  const notice = (doubt: TaxDoubt): ReactElement => (
    <Notice
      tone="warning"
      title={t.cannotCompute}
      message={t.doubts[doubt].message}
      action={{ label: t.showLines, onPress: onShowLines }}
      testID={`tax-${doubt}`}
    />
  );
  return (
    <>
      {tax.doubts.includes('oversold') && notice('oversold')}
      {tax.doubts.includes('missingRate') && (
        <OnceRatesArrive>{notice('missingRate')}</OnceRatesArrive>
      )}
    </>
  );
}

export function ProvisionalCard({ doubts }: { doubts: readonly TaxDoubt[] }): ReactElement | null {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  const listed = doubts.filter((doubt) => !FATAL.includes(doubt));
  const wantsRates = doubts.some((doubt) => /^(missing|sample|estimated)Rate$/.test(doubt));
  if (listed.length === 0 && !wantsRates) return null;
  return (
    <Card title={t.provisional} testID="tax-provisional">
      {listed.map((doubt) => (
        <Stack key={doubt} gap={0}>
          <Text variant="label">{t.doubts[doubt].badge}</Text>
          <Text variant="caption" tone="muted">
            {t.doubts[doubt].message}
          </Text>
        </Stack>
      ))}
      {wantsRates && <ListRow title={t.loadRates} onPress={() => navigation.navigate('Import')} />}
    </Card>
  );
}
