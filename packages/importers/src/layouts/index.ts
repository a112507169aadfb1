import { ghostfolio } from './ghostfolio';
import { ibkrCash, ibkrTrades } from './ibkr-flex';
import { ibkrStatement } from './ibkr-statement';
import { kis } from './kis';
import { kiwoom } from './kiwoom';
import type { Layout } from './layout';
import { ledger } from './ledger';
import { meritz } from './meritz';
import { miraeHistory } from './mirae-history';
import { miraeJournal } from './mirae-journal';
import { namuh } from './namuh';
import { samsung } from './samsung';
import { schwab } from './schwab';
import { shinhan } from './shinhan';
import { toss } from './toss';
import { wealthfolio, wealthfolioHoldings } from './wealthfolio';
import { yahoo } from './yahoo';

/** Tried in this order, so the layouts with the commonest headers come last. */
export const LAYOUTS: readonly Layout[] = [
  kiwoom,
  miraeHistory,
  miraeJournal,
  namuh,
  meritz,
  shinhan,
  samsung,
  kis,
  toss,
  yahoo,
  ibkrTrades,
  ibkrCash,
  ibkrStatement,
  schwab,
  ghostfolio,
  wealthfolio,
  ledger,
  wealthfolioHoldings,
];
