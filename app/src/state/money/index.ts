import { type Decimal, multiply } from '@seohak/ledger';
import { atom, useAtomValue } from 'jotai';
import { formatKrw, formatPrice, formatQuantity, formatUsd, type PriceOptions } from '../../i18n';
import { usdKrwAtom } from '../market';
import { type Currency, currencyAtom, hideAmountsAtom } from '../preferences';

type Format = (value: Decimal | null | undefined, options?: PriceOptions) => string;

export interface Money {
  currency: Currency;
  /** Dollars of the user's own, in the chosen currency; masked while amounts are hidden. */
  amount: Format;
  /** A share price in dollars, in the chosen currency; never masked. */
  price: Format;
  /** The user's own won, or dollars, shown as they are; masked while amounts are hidden. */
  krw: Format;
  usd: Format;
  /** A count of shares is masked too, since the price beside it would give the amount away. */
  quantity: (shares: Decimal) => string;
}

const MASK = '••••';

const mask: Format = () => MASK;

// Null while dollars are shown, so that a move of the won then re-renders nothing.
const shownRateAtom = atom((get) => (get(currencyAtom) === 'KRW' ? get(usdKrwAtom) : null));

const moneyAtom = atom((get): Money => {
  const currency = get(currencyAtom);
  const rate = get(shownRateAtom);
  const inWon: Format = (usd, options) =>
    formatKrw(usd == null || rate === null ? null : multiply(usd, rate), options);
  const own = (format: Format): Format => (get(hideAmountsAtom) ? mask : format);
  return {
    currency,
    amount: own(currency === 'KRW' ? inWon : formatUsd),
    price: currency === 'KRW' ? inWon : formatPrice,
    krw: own(formatKrw),
    usd: own(formatUsd),
    quantity: own(formatQuantity),
  };
});

export function useMoney(): Money {
  return useAtomValue(moneyAtom);
}
