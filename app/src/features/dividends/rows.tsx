import type { DividendAmounts, DividendYear, ReceivedDividend } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMonthDay, useLanguage, useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { hasAccountsAtom, useAccountName } from '../../state/ledger';
import { useSymbolName } from '../../state/market';
import { CARD_INSET, FigureRow, ListRow, space, Stack, Text } from '../../ui';
import { useShownAmounts } from './amounts';

export type HistoryItem = { key: string } & (
  { month: number; total: DividendAmounts } | { dividend: ReceivedDividend }
);

/** Each month with a dividend, followed by its dividends, newest first. */
export function historyItems({ year, months }: DividendYear): HistoryItem[] {
  return months
    .map((total, index) => ({ key: `${year}-${index}`, month: index + 1, total }))
    .filter(({ total }) => total.dividends.length > 0)
    .reverse()
    .flatMap((heading) => [
      heading,
      ...heading.total.dividends.map((dividend) => ({ key: dividend.entry.id, dividend })),
    ]);
}

function DividendRow({ dividend }: { dividend: ReceivedDividend }): ReactElement {
  const t = useMessages('dividends');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { textOf } = useShownAmounts();
  const nameOf = useAccountName();
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const date = formatMonthDay(dividend.receivedOn, language);
  return (
    <ListRow
      title={useSymbolName(dividend.symbol)}
      subtitle={hasAccounts ? `${date} · ${nameOf(dividend.accountId)}` : date}
      trailing={
        <Stack gap={0} align="flex-end">
          <Text variant="row">{textOf(dividend, 'net')}</Text>
          <Text variant="caption" tone="muted">
            {t.withheldOf(textOf(dividend, 'withheld'))}
          </Text>
        </Stack>
      }
      testID="dividend"
      onPress={() => navigation.navigate('EntryForm', { entryId: dividend.entry.id })}
    />
  );
}

export function HistoryRow({ item }: { item: HistoryItem }): ReactElement {
  const t = useMessages('dividends');
  const { textOf } = useShownAmounts();
  return (
    <View style={{ paddingHorizontal: CARD_INSET, paddingVertical: space.sm }}>
      {'dividend' in item ? (
        <DividendRow dividend={item.dividend} />
      ) : (
        <FigureRow label={t.month(item.month)} value={textOf(item.total, 'net')} tone="muted" />
      )}
    </View>
  );
}
