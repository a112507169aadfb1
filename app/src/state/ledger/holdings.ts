import {
  allocation,
  decimal,
  holdingsOf,
  holdingsToPrice,
  type Price,
  type RestatementQuestion,
  restatementQuestions,
  totalPortfolio,
  valueHolding,
} from '@seohak/ledger';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { atomFamily } from 'jotai-family';
import { optionalDecimal, quoteAtom, usdKrwAtom } from '../market';
import { accountFilterAtom } from './accounts';
import { demoEntriesAtom } from './demo';
import { savedClosesAtom, seriesOf } from './reference/closes';
import { shownLedgerAtom, tradingDayAtom } from './replay';

export const holdingsAtom = atom((get) => holdingsOf(get(shownLedgerAtom), get(accountFilterAtom)));

const holdingsBySymbolAtom = atom((get) => {
  const { open, closed } = get(holdingsAtom);
  return new Map([...open, ...closed].map((holding) => [holding.symbol, holding]));
});

/** Open or closed. */
export const holdingAtom = atomFamily((symbol: string) =>
  atom((get) => get(holdingsBySymbolAtom).get(symbol) ?? null),
);

/** The symbols whose quotes the portfolio's figures need. */
export const pricedSymbolsAtom = atom((get) =>
  holdingsToPrice(get(holdingsAtom), get(tradingDayAtom)).map(({ symbol }) => symbol),
);

/** It ignores the parts of a quote that no figure uses, such as the volume. */
export const priceAtom = atomFamily((symbol: string) =>
  selectAtom(
    quoteAtom(symbol),
    (quote): Price | null =>
      quote
        ? { price: decimal(quote.price), previousClose: optionalDecimal(quote.prev_close) }
        : null,
    (a, b) => a?.price === b?.price && a?.previousClose === b?.previousClose,
  ),
);

export const valuedHoldingAtom = atomFamily((symbol: string) =>
  atom((get) => {
    const holding = get(holdingAtom(symbol));
    if (!holding) return null;
    const now = { rate: get(usdKrwAtom), tradingDay: get(tradingDayAtom) };
    return valueHolding(holding, get(priceAtom(symbol)), now);
  }),
);

export const portfolioAtom = atom((get) =>
  totalPortfolio(
    get(pricedSymbolsAtom).flatMap((symbol) => get(valuedHoldingAtom(symbol)) ?? []),
    get(usdKrwAtom),
  ),
);

export const allocationAtom = atom((get) => allocation(get(portfolioAtom).holdings));

/** `symbol` is the security's current one. */
export const restatementQuestionsAtom = atom(
  (get): (RestatementQuestion & { symbol: string })[] => {
    if (get(demoEntriesAtom)) return [];
    return [...get(shownLedgerAtom).securities.values()].flatMap((security) => {
      const { symbol, splits } = security;
      const closes = splits.length > 0 && get(savedClosesAtom).get(symbol);
      const questions = closes ? restatementQuestions(security, seriesOf(closes)) : [];
      return questions.map((question) => ({ ...question, symbol }));
    });
  },
);
