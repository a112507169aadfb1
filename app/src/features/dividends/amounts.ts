import type { Decimal, DividendAmounts } from '@seohak/ledger';
import { useMoney } from '../../state/money';

type Part = 'gross' | 'withheld' | 'net';

interface ShownAmounts {
  valueOf: (amounts: DividendAmounts, part: Part) => Decimal | null;
  textOf: (amounts: DividendAmounts, part: Part) => string;
}

/** In the chosen currency. Won are at the rate of the day received, not today's. */
export function useShownAmounts(): ShownAmounts {
  const money = useMoney();
  const inWon = money.currency === 'KRW';
  const valueOf: ShownAmounts['valueOf'] = (amounts, part) =>
    inWon ? amounts[`${part}Krw`] : amounts[part];
  return {
    valueOf,
    textOf: (amounts, part) => (inWon ? money.krw : money.usd)(valueOf(amounts, part)),
  };
}
