import type { Entry } from '@seohak/contract';
import { isForeignAccount } from '../accounts/accounts';
import { addKnown, doubtOf, inWon, subtractKnown, worseDoubt } from '../holdings/position';
import type { Ledger, Movement, RateDoubt } from '../holdings/types';
import { dayOf, yearOf } from '../market/days';
import {
  add,
  decimal,
  type Decimal,
  max,
  multiply,
  ratio,
  subtract,
  sum,
  ZERO,
} from '../numbers/decimal';
import { wholeWon } from '../tax/lines';
import { taxRules } from '../tax/rules';

/** Dollars, and won at the base rate of the day received. */
export interface DividendAmounts {
  gross: Decimal;
  withheld: Decimal;
  net: Decimal;
  grossKrw: Decimal | null;
  withheldKrw: Decimal | null;
  netKrw: Decimal | null;
  /** Korea's 14% less the foreign tax, plus a tenth of that as local tax: 소득세법 §129. */
  koreanTaxKrw: Decimal | null;
}

export interface ReceivedDividend extends DividendAmounts {
  entry: Entry;
  symbol: string;
  accountId: string;
  receivedOn: string;
  /** No Korean tax was withheld, so it is reportable whatever its size. */
  isPaidAbroad: boolean;
  rateDoubt: RateDoubt | null;
}

export interface DividendYear extends DividendAmounts {
  year: number;
  /** January first. */
  months: (DividendAmounts & { dividends: ReceivedDividend[] })[];
  threshold: Decimal;
  /** These dividends and the typed other income, before tax. */
  incomeKrw: Decimal | null;
  /** A fraction of the threshold; above 1 once it is passed. */
  progress: Decimal | null;
  /** Negative once the threshold is passed. */
  roomKrw: Decimal | null;
  hasPaidAbroad: boolean;
  rateDoubt: RateDoubt | null;
}

const KOREAN_WITHHOLDING = decimal('0.14');
const WITH_LOCAL_TAX = decimal('1.1');
/** Tax rounded to cents can fall this far short of its rate. */
const HALF_CENT = decimal('0.005');

function received(ledger: Ledger, symbol: string, movement: Movement): ReceivedDividend {
  const { entry, accountId, amount: gross, withheld, fee } = movement.parsed;
  const won = (usd: Decimal): Decimal | null => {
    const exact = inWon(usd, movement.baseRate?.value);
    return exact === null ? null : wholeWon(exact);
  };
  const isPaidAbroad = isForeignAccount(ledger.accounts.get(accountId));
  const shortfall = max(ZERO, subtract(multiply(gross, KOREAN_WITHHOLDING), withheld));
  const owes = !isPaidAbroad && shortfall > HALF_CENT;
  const net = subtract(gross, add(withheld, fee));
  return {
    entry,
    symbol,
    accountId,
    receivedOn: movement.settledOn,
    isPaidAbroad,
    rateDoubt: doubtOf(movement.baseRate),
    gross,
    withheld,
    net,
    grossKrw: won(gross),
    withheldKrw: won(withheld),
    netKrw: won(net),
    koreanTaxKrw: owes ? won(multiply(shortfall, WITH_LOCAL_TAX)) : ZERO,
  };
}

/** Across all accounts, newest first. */
export function receivedDividends(ledger: Ledger): ReceivedDividend[] {
  return [...ledger.securities.values()]
    .flatMap(({ symbol, movements }) =>
      movements
        .filter(({ parsed }) => parsed.kind === 'dividend')
        .map((movement) => received(ledger, symbol, movement)),
    )
    .sort((a, b) => dayOf(b.receivedOn) - dayOf(a.receivedOn));
}

function total(parts: readonly DividendAmounts[]): DividendAmounts {
  const usd = (name: 'gross' | 'withheld' | 'net'): Decimal => sum(parts.map((part) => part[name]));
  const won = (name: keyof DividendAmounts): Decimal | null =>
    parts.map((part) => part[name]).reduce(addKnown, ZERO);
  return {
    gross: usd('gross'),
    withheld: usd('withheld'),
    net: usd('net'),
    grossKrw: won('grossKrw'),
    withheldKrw: won('withheldKrw'),
    netKrw: won('netKrw'),
    koreanTaxKrw: won('koreanTaxKrw'),
  };
}

export function dividendYear(
  all: readonly ReceivedDividend[],
  year: number,
  otherIncome: Decimal,
): DividendYear {
  const inYear = all.filter(({ receivedOn }) => yearOf(receivedOn) === year);
  const months = Array.from({ length: 12 }, (_, index) => {
    const dividends = inYear.filter(
      ({ receivedOn }) => Number(receivedOn.slice(5, 7)) === index + 1,
    );
    return { ...total(dividends), dividends };
  });
  const amounts = total(months);
  const threshold = taxRules(year).financialIncomeThreshold;
  const incomeKrw = addKnown(amounts.grossKrw, otherIncome);
  return {
    ...amounts,
    year,
    months,
    threshold,
    incomeKrw,
    progress: ratio(incomeKrw, threshold),
    roomKrw: subtractKnown(threshold, incomeKrw),
    hasPaidAbroad: inYear.some(({ isPaidAbroad }) => isPaidAbroad),
    rateDoubt: inYear.map(({ rateDoubt }) => rateDoubt).reduce(worseDoubt, null),
  };
}
