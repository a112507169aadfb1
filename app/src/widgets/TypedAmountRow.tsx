import { type TypedAmount, ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../i18n';
import { useAppNavigation } from '../navigation';
import { typedAmountsAtom } from '../state/ledger';
import { useMoney } from '../state/money';
import { ListRow } from '../ui';

/** A won amount that the user types for a year's tax, and the way to its form. */
export function TypedAmountRow({ year, name }: { year: number; name: TypedAmount }): ReactElement {
  const t = useMessages('tax');
  const money = useMoney();
  const navigation = useAppNavigation();
  const amount = useAtomValue(typedAmountsAtom)(year, name);
  return (
    <ListRow
      title={t.typed[name].title}
      detail={amount === ZERO ? t.notTyped : money.krw(amount)}
      testID={`typed-${name}`}
      onPress={() => navigation.navigate('TypedAmount', { year: String(year), name })}
    />
  );
}
