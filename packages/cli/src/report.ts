import { unappliedSplits } from '@seohak/importers';
import {
  type CostMethod,
  type Decimal,
  type Documents,
  type Holding,
  holdingsOf,
  type Ledger,
  ONE,
  readTypedAmounts,
  taxBook,
  type TaxDoubt,
  taxYear,
  type TaxYear,
  taxYears,
  toFixed,
  toPlain,
} from '@seohak/ledger';

/** What `--json` prints. Null stands for won that cannot be known. */
export interface Report {
  holdings: {
    symbol: string;
    quantity: string;
    cost_usd: string;
    avg_cost_usd: string | null;
    paid_krw: string | null;
  }[];
  realized_usd: string;
  dividends_usd: string;
  tax: {
    year: number;
    gain_krw: string | null;
    national_krw: string | null;
    local_krw: string | null;
  }[];
  notices: string[];
}

const DOUBTS: Partial<Record<TaxDoubt, string>> = {
  missingRate: 'is unknown, because a base rate is missing. Pass --rates.',
  oversold: 'is unknown, because more was sold than was held.',
  provisionalRate: 'uses the last rate in --rates for a later day.',
  openingPosition: 'is an estimate, because it rests on an opening position.',
  holidaySettlement:
    "rests on a settlement date worked out across a holiday. Compare it with the broker's.",
};

function won(value: Decimal | null | undefined): string | null {
  return value === null || value === undefined ? null : toFixed(value, 0);
}

function holdingRow({
  symbol,
  quantity,
  cost,
  averageCost,
  paidKrw,
}: Holding): Report['holdings'][number] {
  return {
    symbol,
    quantity: toPlain(quantity, 6),
    cost_usd: toFixed(cost, 2),
    avg_cost_usd:
      averageCost === null
        ? null
        : toFixed(averageCost, averageCost > 0n && averageCost < ONE ? 4 : 2),
    paid_krw: won(paidKrw),
  };
}

function ledgerNotices(ledger: Ledger): string[] {
  return [...ledger.securities.values()].flatMap((security) => [
    ...security.oversales.map(
      ({ entry, available }) =>
        `${entry.symbol} is oversold: ${entry.quantity} left on ${entry.purchased_on}, but only ${toPlain(available, 6)} were held.`,
    ),
    ...unappliedSplits(security).map(
      ({ date, ratio_new, ratio_old }) =>
        `${security.symbol}'s ${ratio_new}:${ratio_old} split of ${date} is not in the files, and quantities are as written. --known-splits applies it.`,
    ),
  ]);
}

function taxNotices({ year, doubts }: TaxYear): string[] {
  return doubts.flatMap((doubt) => (DOUBTS[doubt] ? [`the tax for ${year} ${DOUBTS[doubt]}`] : []));
}

export function buildReport(
  ledger: Ledger,
  documents: Documents,
  method: CostMethod | undefined,
  importNotices: string[],
): Report {
  const { open, realized, dividends } = holdingsOf(ledger);
  const book = taxBook(ledger, method);
  const years = taxYears(book).map((year) => taxYear(book, year, readTypedAmounts(documents)));
  const withoutRate = open.filter(({ paidKrw }) => paidKrw === null).map(({ symbol }) => symbol);
  return {
    holdings: open.map(holdingRow),
    realized_usd: toFixed(realized, 2),
    dividends_usd: toFixed(dividends, 2),
    tax: years.map(({ year, gain, assessment }) => ({
      year,
      gain_krw: won(gain),
      national_krw: won(assessment?.national),
      local_krw: won(assessment?.local),
    })),
    notices: [
      ...importNotices,
      ...ledgerNotices(ledger),
      ...(withoutRate.length > 0
        ? [
            `won paid is unknown for ${withoutRate.join(', ')}, because a rate is missing. Pass --rates.`,
          ]
        : []),
      ...years.flatMap(taxNotices),
    ],
  };
}
