import {
  defaultSettlementDate,
  holdingsOf,
  lossesWorthRealizing,
  type SaleContext,
  yearOf,
} from '@seohak/ledger';
import { atom } from 'jotai';
import { ledgerAtom, priceAtom, taxBookAtom, taxYearAtom } from '../../../state/ledger';
import { sessionAtom, usdKrwAtom } from '../../../state/market';

/** Tax is on the user's own holdings in every account, whatever Portfolio shows. */
export const ownHoldingsAtom = atom((get) => holdingsOf(get(ledgerAtom)).open);

const tradeDateAtom = atom((get) => get(sessionAtom).hours.date);

/** The tax year that an order placed now at a Korean broker falls in. */
export const saleYearAtom = atom((get) =>
  yearOf(defaultSettlementDate('sell', get(tradeDateAtom), false)),
);

export const saleContextAtom = atom((get): SaleContext | null => {
  const rate = get(usdKrwAtom);
  if (rate === null) return null;
  const tradeDate = get(tradeDateAtom);
  const ofTrade = get(taxYearAtom(yearOf(tradeDate)));
  const ofSettlement = get(taxYearAtom(get(saleYearAtom)));
  const taxYearOf = (year: number): typeof ofTrade =>
    year === ofTrade.year ? ofTrade : ofSettlement;
  return { book: get(taxBookAtom), taxYearOf, tradeDate, rate };
});

export const lossesAtom = atom((get) => {
  const context = get(saleContextAtom);
  if (!context) return [];
  const targets = get(ownHoldingsAtom).flatMap(({ symbol, accounts }) => {
    const price = get(priceAtom(symbol))?.price;
    return price === undefined
      ? []
      : accounts.map(({ accountId }) => ({ symbol, accountId, price }));
  });
  return lossesWorthRealizing(context, targets);
});
