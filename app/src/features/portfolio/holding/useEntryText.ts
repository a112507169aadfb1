import { cashRate, inWon, receivingAccountOf, ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { formatDate, formatPrice, formatRate, useLanguage, useMessages } from '../../../i18n';
import { hasAccountsAtom, useAccountName } from '../../../state/ledger';
import { optionalDecimal } from '../../../state/market';
import { useMoney } from '../../../state/money';
import type { EntryLine } from './entry-lines';

interface EntryText {
  kind: string;
  date: string;
  /** What happened: "10 shares × $100.00". */
  terms: string;
  /** Entries stay in dollars, as they were recorded. */
  amount: string | null;
  /** The amount at the entry's own rate, while won is shown. */
  won: string | null;
  details: string[];
}

export function useEntryText({ parsed, movement }: EntryLine): EntryText {
  const t = useMessages('portfolio');
  const { kinds } = useMessages('entryForm');
  const language = useLanguage();
  const money = useMoney();
  const nameOf = useAccountName();
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const { entry, kind, accountId } = parsed;

  const trade = `${t.shares(money.quantity(parsed.quantity))} × ${formatPrice(optionalDecimal(entry.unit_price_usd))}`;
  const terms = {
    buy: trade,
    sell: trade,
    opening: trade,
    transfer: t.shares(money.quantity(parsed.quantity)),
    dividend: t.beforeTax,
    split: t.ratio(entry.ratio_old ?? 1, entry.ratio_new ?? 1),
    rename: `${entry.symbol} → ${entry.to_symbol ?? ''}`,
    unreadable: entry.kind,
  }[kind];

  const movesMoney = movement !== undefined && kind !== 'transfer';
  const showsWon = movesMoney && money.currency === 'KRW';
  const rate = movement && cashRate(movement)?.value;
  const details = [
    movesMoney && hasAccounts && nameOf(accountId),
    movement && !movesMoney && `${nameOf(accountId)} → ${nameOf(receivingAccountOf(movement))}`,
    showsWon && t.atRate(formatRate(rate)),
    entry.settled_on !== null && t.settledOn(formatDate(entry.settled_on, language)),
    parsed.fee !== ZERO && t.fee(money.usd(parsed.fee)),
    parsed.withheld !== ZERO && t.tax(money.usd(parsed.withheld)),
  ];
  return {
    kind: kinds[kind],
    date: formatDate(entry.purchased_on, language),
    terms,
    amount: movesMoney ? money.usd(parsed.amount) : null,
    won: showsWon ? money.krw(inWon(parsed.amount, rate)) : null,
    details: details.filter((detail) => typeof detail === 'string'),
  };
}
