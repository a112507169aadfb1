import { useAtomValue } from 'jotai';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { type Routes, useAppNavigation } from '../../../navigation';
import { useAccountName } from '../../../state/ledger';
import { ChipGroup, EmptyState, Screen } from '../../../ui';
import { MarketStatusBar, UserDataGate } from '../../../widgets';
import { ownHoldingsAtom } from './atoms';
import { HoldingPicker } from './HoldingPicker';
import { SaleForm } from './SaleForm';

type Choice = NonNullable<Routes['WhatIf']>;

function WhatIf(initial: Choice): ReactElement {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  const nameOf = useAccountName();
  const holdings = useAtomValue(ownHoldingsAtom);
  const [choice, choose] = useState(initial);
  const holding = holdings.find(({ symbol }) => symbol === choice.symbol) ?? holdings[0];
  const position =
    holding?.accounts.find(({ accountId }) => accountId === choice.account) ?? holding?.accounts[0];

  return (
    <Screen title={t.whatIf} testID="what-if" banner={<MarketStatusBar />}>
      {holding && position ? (
        <SaleForm
          key={holding.symbol + position.accountId}
          symbol={holding.symbol}
          accountId={position.accountId}
          held={position.quantity}
          initialQuantity={choice.quantity}
        >
          <HoldingPicker
            holdings={holdings}
            value={holding.symbol}
            onChange={(symbol) => choose({ symbol })}
          />
          {holding.accounts.length > 1 && (
            <ChipGroup
              label={t.account}
              options={holding.accounts.map(({ accountId }) => accountId)}
              nameOf={nameOf}
              value={position.accountId}
              onChange={(account) => choose({ symbol: holding.symbol, account })}
            />
          )}
        </SaleForm>
      ) : (
        <EmptyState
          icon={Calculator}
          title={t.nothingHeld}
          action={{ label: t.recordPurchase, onPress: () => navigation.navigate('EntryForm', {}) }}
        />
      )}
    </Screen>
  );
}

export function WhatIfScreen(params: Choice): ReactElement {
  return (
    <UserDataGate title={useMessages('tax').whatIf}>
      <WhatIf {...params} />
    </UserDataGate>
  );
}
