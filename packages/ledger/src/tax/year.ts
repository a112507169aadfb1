import type { CostMethod } from '../accounts/brokers';
import { groupBy } from '../group-by';
import { addKnown } from '../holdings/position';
import { type Decimal, ZERO } from '../numbers/decimal';
import { assess, type Assessment } from './assessment';
import { mergeDoubts, type TaxDoubt } from './doubts';
import type { LineAmounts, TaxBook, TaxLine } from './lines';
import { riaDeduction, riaPurchases, type RiaTotals, withRiaSales } from './ria';
import { LAST_CONFIRMED_YEAR, taxRules, type TaxRules } from './rules';
import type { TypedAmounts } from './settings';

export interface AccountTax extends LineAmounts {
  accountId: string;
  method: CostMethod;
  isMethodAssumed: boolean;
}

export interface TaxYear {
  year: number;
  rules: TaxRules;
  lines: readonly TaxLine[];
  saleCount: number;
  /** The accounts with a sale, each with the sums of its lines. */
  accounts: AccountTax[];
  /** Typed by the user. */
  otherGain: Decimal;
  hedgeClaim: Decimal;
  /** All lines and `otherGain`; null when a line is unknown. */
  gain: Decimal | null;
  /** Null in a year without the scheme, and for a user without such an account. */
  ria: RiaTotals | null;
  /** Null when an input is unknown; `doubts` says which. */
  assessment: Assessment | null;
  doubts: readonly TaxDoubt[];
}

export function totalOfLines(lines: readonly LineAmounts[]): LineAmounts {
  const total = (name: keyof LineAmounts): Decimal | null =>
    lines.map((line) => line[name]).reduce(addKnown, ZERO);
  return {
    proceedsKrw: total('proceedsKrw'),
    costKrw: total('costKrw'),
    expensesKrw: total('expensesKrw'),
    gainKrw: total('gainKrw'),
  };
}

function accountTotals(book: TaxBook, year: number, lines: readonly TaxLine[]): AccountTax[] {
  return [...groupBy(lines, ({ accountId }) => accountId)].map(([accountId, own]) => {
    const method = book.methodIn(accountId, year);
    return { accountId, method: method ?? 'fifo', isMethodAssumed: !method, ...totalOfLines(own) };
  });
}

export function assessYear(
  totals: Pick<TaxYear, 'gain' | 'ria' | 'hedgeClaim' | 'rules'>,
): Assessment | null {
  const ria = totals.ria ? riaDeduction(totals.ria) : ZERO;
  if (totals.gain === null || ria === null) return null;
  return assess(totals.gain, { ria, hedge: totals.hedgeClaim }, totals.rules);
}

export function taxYear(book: TaxBook, year: number, typed: TypedAmounts = () => ZERO): TaxYear {
  const { ledger } = book;
  const rules = taxRules(year);
  const lines = book.linesByYear.get(year) ?? [];
  const accounts = accountTotals(book, year, lines);
  const otherGain = typed(year, 'otherGain');
  const hasRia = [...ledger.accounts.values()].some(({ isRia }) => isRia);
  const totals = {
    rules,
    gain: accounts.map(({ gainKrw }) => gainKrw).reduce(addKnown, otherGain),
    hedgeClaim: typed(year, 'hedgeDeduction'),
    ria:
      rules.ria && hasRia
        ? withRiaSales(riaPurchases(ledger, year, rules.ria, typed), lines, ledger, rules.ria)
        : null,
  };
  const assessment = assessYear(totals);

  let doubts = lines.map((line) => line.doubts).reduce(mergeDoubts, []);
  if (!assessment && totals.gain !== null) doubts = mergeDoubts(doubts, ['missingRate']);
  if (year > LAST_CONFIRMED_YEAR) doubts = [...doubts, 'unconfirmedRules'];
  const saleCount = new Set(lines.map(({ entryId }) => entryId)).size;
  return { ...totals, year, lines, saleCount, accounts, otherGain, assessment, doubts };
}
