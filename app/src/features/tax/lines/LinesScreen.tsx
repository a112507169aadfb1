import { ALL_ACCOUNTS, isInFilter, totalOfLines } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactElement, useMemo, useState } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { taxYearAtom, useAccountName } from '../../../state/ledger';
import { useMoney } from '../../../state/money';
import { Card, CardList, ChipGroup, EmptyState, FigureRow, Screen, Text } from '../../../ui';
import { UserDataGate } from '../../../widgets';
import { useYearParam } from '../year-param';
import { LineRow } from './LineRow';

function Lines({ year }: { year: number }): ReactElement {
  const t = useMessages('tax');
  const money = useMoney();
  const navigation = useAppNavigation();
  const nameOf = useAccountName();
  const tax = useAtomValue(taxYearAtom(year));
  const [chosen, choose] = useState<string>(ALL_ACCOUNTS);
  const accountIds = tax.accounts.map(({ accountId }) => accountId);
  const filter = accountIds.includes(chosen) ? chosen : ALL_ACCOUNTS;
  const total = totalOfLines(tax.accounts.filter(({ accountId }) => isInFilter(accountId, filter)));
  const rows = useMemo(
    () =>
      tax.lines
        .map((line, index) => ({ line, index }))
        .filter(({ line }) => isInFilter(line.accountId, filter)),
    [tax, filter],
  );

  if (rows.length === 0) {
    const recordSale = (): void => navigation.navigate('EntryForm', { kind: 'sell' });
    return (
      <Screen title={t.linesOf(year)}>
        <EmptyState
          icon={Receipt}
          title={t.noLines}
          message={t.noLinesHelp}
          action={{ label: t.recordSale, onPress: recordSale }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t.linesOf(year)} scroll={false}>
      <CardList
        testID="tax-lines"
        items={rows}
        keyOf={({ index }) => String(index)}
        renderRow={({ line }) => <LineRow line={line} />}
        heading={
          <Text variant="caption" tone="muted">
            {t.linesHeading}
          </Text>
        }
        before={
          <>
            {accountIds.length > 1 && (
              <ChipGroup
                label={t.account}
                options={[ALL_ACCOUNTS, ...accountIds]}
                nameOf={(id) => (id === ALL_ACCOUNTS ? t.allAccounts : nameOf(id))}
                value={filter}
                onChange={choose}
              />
            )}
            <Card>
              <FigureRow label={t.proceeds} value={money.krw(total.proceedsKrw)} />
              <FigureRow label={t.cost} value={money.krw(total.costKrw)} />
              <FigureRow label={t.expenses} value={money.krw(total.expensesKrw)} />
              <FigureRow
                strong
                label={t.gain}
                value={money.krw(total.gainKrw)}
                hint={t.notRealized}
                testID="lines-gain"
              />
            </Card>
          </>
        }
      />
    </Screen>
  );
}

export function LinesScreen(params: { year: string }): ReactElement {
  const year = useYearParam(params.year);
  return (
    <UserDataGate title={useMessages('tax').linesOf(year)}>
      <Lines year={year} />
    </UserDataGate>
  );
}
