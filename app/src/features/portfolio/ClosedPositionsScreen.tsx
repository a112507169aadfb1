import type { Holding } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { holdingsAtom } from '../../state/ledger';
import { useSymbolName } from '../../state/market';
import { useMoney } from '../../state/money';
import {
  Card,
  CARD_INSET,
  CardList,
  ChangeText,
  EmptyState,
  ListRow,
  Screen,
  space,
  Stack,
  Text,
} from '../../ui';
import { AccountFilter, CurrencyToggle, UserDataGate } from '../../widgets';

function ClosedRow({ holding }: { holding: Holding }): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  const { symbol } = holding;
  const isWon = money.currency === 'KRW';
  return (
    <View style={{ paddingHorizontal: CARD_INSET, paddingVertical: space.sm }}>
      <ListRow
        title={useSymbolName(symbol)}
        subtitle={symbol}
        testID={`closed-${symbol}`}
        onPress={() => navigation.navigate('HoldingDetail', { symbol })}
        trailing={
          <Stack gap={0} align="flex-end">
            {isWon && <ChangeText text={money.krw(holding.realizedKrw, { signed: true })} />}
            <ChangeText
              variant={isWon ? 'caption' : 'row'}
              text={money.usd(holding.realized, { signed: true })}
            />
          </Stack>
        }
      />
    </View>
  );
}

export function ClosedPositionsScreen(): ReactElement {
  const t = useMessages('portfolio');
  const isWon = useMoney().currency === 'KRW';
  const { closed } = useAtomValue(holdingsAtom);
  return (
    <UserDataGate title={t.closed}>
      <Screen title={t.closed} actions={<CurrencyToggle />} scroll={false}>
        <CardList
          testID="closed-list"
          items={closed}
          keyOf={({ symbol }) => symbol}
          renderRow={(holding) => <ClosedRow holding={holding} />}
          heading={<Text variant="row">{isWon ? t.realizedInWon : t.realized}</Text>}
          before={<AccountFilter />}
          after={
            closed.length === 0 && (
              <Card>
                <EmptyState title={t.noClosed} message={t.noClosedMessage} />
              </Card>
            )
          }
        />
      </Screen>
    </UserDataGate>
  );
}
