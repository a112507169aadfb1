import { dueDates, taxYears, ZERO } from '@seohak/ledger';
import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import {
  currentYearAtom,
  koreaDateAtom,
  taxBookAtom,
  taxYearAtom,
  typedAmountsAtom,
} from '../../../state/ledger';
import { Button, LinkCard, Screen, Text } from '../../../ui';
import { EntryDoubts, MarketStatusBar, UserDataGate, YearPicker } from '../../../widgets';
import { RiaCard, TypedAmountsCard } from '../typed/cards';
import { WhatIfCard } from '../what-if/WhatIfCard';
import { AccountsCard, BrokerQuestion } from './accounts';
import { ProvisionalCard, UnknownTaxNotices } from './doubts';
import { SummaryCard } from './SummaryCard';

/** The year to be filed next if it has sales or a typed gain, else the latest with sales. */
const likelyYearAtom = atom((get) => {
  const current = get(currentYearAtom);
  const toFile = get(koreaDateAtom) <= dueDates(current - 1).national ? current - 1 : current;
  if (get(typedAmountsAtom)(toFile, 'otherGain') !== ZERO) return toFile;
  const withSales = taxYears(get(taxBookAtom));
  return withSales.includes(toFile) ? toFile : (withSales[withSales.length - 1] ?? toFile);
});

function TaxOfYear(): ReactElement {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  const current = useAtomValue(currentYearAtom);
  const likely = useAtomValue(likelyYearAtom);
  const [chosen, choose] = useState<number>();
  const year = chosen ?? likely;
  const tax = useAtomValue(taxYearAtom(year));
  const years = [current, current - 1, ...taxYears(useAtomValue(taxBookAtom))];
  const params = { year: String(year) };
  const showLines = (): void => navigation.navigate('TaxLines', params);

  return (
    <Screen
      title={t.title}
      testID="tax"
      banner={<MarketStatusBar />}
      actions={<YearPicker years={years} value={year} onChange={choose} />}
      footer={
        tax.saleCount > 0 && (
          <Button
            label={t.exportForFiling}
            testID="tax-export"
            onPress={() => navigation.navigate('Export', params)}
          />
        )
      }
    >
      <SummaryCard tax={tax} />
      <UnknownTaxNotices tax={tax} onShowLines={showLines} />
      <EntryDoubts />
      <BrokerQuestion tax={tax} />
      <WhatIfCard shownYear={year} />
      <LinkCard
        title={t.lineCount(String(tax.saleCount))}
        testID="open-tax-lines"
        onPress={showLines}
      />
      <AccountsCard tax={tax} />
      <TypedAmountsCard tax={tax} />
      <RiaCard tax={tax} />
      <ProvisionalCard doubts={tax.doubts} />
      <Text variant="caption" tone="muted" align="center">
        {t.disclaimer}
      </Text>
    </Screen>
  );
}

export function TaxScreen(): ReactElement {
  return (
    <UserDataGate title={useMessages('tax').title}>
      <TaxOfYear />
    </UserDataGate>
  );
}
