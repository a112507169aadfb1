import { type Money, useMoney } from '../../state/money';

/** History is already in the chosen currency, each day at its own rate, so nothing is converted. */
export function useHistoryMoney(): Money['krw'] {
  const money = useMoney();
  return money.currency === 'KRW' ? money.krw : money.usd;
}
