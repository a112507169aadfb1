import { type Account, isForeignAccount } from '../accounts/accounts';
import { survivorDay } from '../entries/mergers';
import { toShares } from '../entries/share-scale';
import { receivingAccountOf } from '../holdings/position';
import type { Ledger, Movement, Security } from '../holdings/types';
import { dayOf, yearOf } from '../market/days';
import { defaultSettlementDate, koreanBankDayFrom } from '../market/settlement';
import { decimal, type Decimal, multiply, round, subtract, ZERO } from '../numbers/decimal';

export interface KnownDividend {
  /** The ex-date. */
  date: string;
  /** Dollars a share, as shares stood on that date. */
  amount: string;
}

/** A dividend that an account was due and has not recorded. Dollars, rounded to cents. */
export interface DividendProposal {
  /** The key of the document that dismisses it. */
  key: string;
  symbol: string;
  accountId: string;
  exDate: string;
  quantity: Decimal;
  perShare: Decimal;
  gross: Decimal;
  withheld: Decimal;
  net: Decimal;
  /**
   * The provider gives no payment date, and a dividend of December is often paid in January. For
   * such a one, the next year's first bank day; null where its year is in no doubt.
   */
  nextYearArrival: string | null;
}

type Due = Omit<DividendProposal, 'nextYearArrival'>;

/** The rate in Article 12 of the Korea–US tax treaty. */
const US_WITHHOLDING = decimal('0.15');
/** A dividend is paid within this long of its ex-date. */
const PAYMENT_DELAY_DAYS = 60;

export function usWithholding(gross: Decimal): Decimal {
  return round(multiply(gross, US_WITHHOLDING), 2);
}

function addUnits(held: Map<string, bigint>, accountId: string, units: bigint): void {
  held.set(accountId, (held.get(accountId) ?? 0n) + units);
}

function nextYearArrival(exDate: string, account: Account | undefined): string | null {
  const year = yearOf(exDate);
  const earliest = defaultSettlementDate('dividend', exDate, isForeignAccount(account));
  const isInDoubt = exDate >= `${year}-12-01` && yearOf(earliest) === year;
  return isInDoubt ? koreanBankDayFrom(`${year + 1}-01-01`) : null;
}

function propose(
  { symbol }: Security,
  accountId: string,
  dividend: KnownDividend,
  quantity: Decimal,
): Due {
  const perShare = decimal(dividend.amount);
  const gross = round(multiply(quantity, perShare), 2);
  const withheld = usWithholding(gross);
  const key = `dividend/${symbol}/${dividend.date}/${accountId}`;
  const net = subtract(gross, withheld);
  return {
    key,
    symbol,
    accountId,
    exDate: dividend.date,
    quantity,
    perShare,
    gross,
    withheld,
    net,
  };
}

/** Each recorded dividend answers for the latest open one that it could be the payment of. */
function unrecorded(security: Security, known: readonly KnownDividend[]): Due[] {
  const held = new Map<string, bigint>();
  const open = new Map<string, Due[]>();
  let next = 0;

  const proposeThrough = (day: number): void => {
    for (; next < known.length; next += 1) {
      const dividend = known[next] as KnownDividend;
      const exDay = dayOf(dividend.date);
      if (exDay > day) return;
      for (const [accountId, units] of held) {
        if (units === 0n) continue;
        const quantity = toShares(units, security.scale.on(exDay));
        const proposals = open.get(accountId) ?? [];
        proposals.push(propose(security, accountId, dividend, quantity));
        open.set(accountId, proposals);
      }
    }
  };

  const apply = (movement: Movement): void => {
    const { kind, accountId, day } = movement.parsed;
    if (kind === 'dividend') {
      const proposals = open.get(accountId) ?? [];
      const latest = proposals[proposals.length - 1];
      if (latest && day - dayOf(latest.exDate) <= PAYMENT_DELAY_DAYS) proposals.pop();
      return;
    }
    const leaves = kind === 'sell' || kind === 'transfer';
    addUnits(held, accountId, leaves ? -movement.units : movement.units);
    if (kind === 'transfer') addUnits(held, receivingAccountOf(movement), movement.units);
  };

  // The shares of a security that was merged into this one earn its dividends only from then on.
  const { conversions } = security.scale;
  const dayFor = ({ parsed }: Movement): number => survivorDay(parsed, conversions);
  const movements = security.movements
    .filter(({ kind, parsed }) => kind !== 'dividend' || !conversions.has(parsed))
    .sort((a, b) => dayFor(a) - dayFor(b));
  for (const movement of movements) {
    // A trade on the ex-date comes too late to change who is paid.
    proposeThrough(dayFor(movement));
    apply(movement);
  }
  proposeThrough(Infinity);
  return [...open.values()].flat();
}

/** Newest first. Each symbol's known dividends are in date order. */
export function dividendProposals(
  ledger: Ledger,
  known: ReadonlyMap<string, readonly KnownDividend[]>,
  today: string,
): DividendProposal[] {
  return [...ledger.securities.values()]
    .flatMap((security) => unrecorded(security, known.get(security.symbol) ?? []))
    .filter(({ exDate, gross }) => exDate <= today && gross > ZERO)
    .map((due) => ({
      ...due,
      nextYearArrival: nextYearArrival(due.exDate, ledger.accounts.get(due.accountId)),
    }))
    .sort((a, b) => dayOf(b.exDate) - dayOf(a.exDate));
}
