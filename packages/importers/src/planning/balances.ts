import { addDays } from '@seohak/contract';
import {
  abs,
  dayOf,
  decimal,
  type Decimal,
  groupBy,
  type Ledger,
  round,
  type Security,
  subtract,
  toShares,
  toUnits,
  ZERO,
} from '@seohak/ledger';
import { compareText } from '../compare-text';
import { type Draft, type Placed, positionKey, type StatedBalance } from './draft';
import { securityFinder, unitsAfter, unitsMoved } from './positions';

/** Some brokers count shares to eight decimals, and the ledger to six. */
export const DUST = decimal('0.00001');

/** A position as the file's last balance states it, and as the ledger counts it on that day. */
export interface BalanceCheck {
  symbol: string;
  date: string;
  stated: Decimal;
  counted: Decimal;
  agrees: boolean;
}

/** Shares that must have been there before the file's first row about them. */
export interface Gap {
  from: Placed;
  date: string;
  quantity: Decimal;
}

interface Comparison extends BalanceCheck {
  missingUnits: bigint;
}

/** Rows of one day can be listed in any order, so any of their balances may be the day's last. */
function compare(security: Security, day: StatedBalance[]): Comparison | undefined {
  const last = day[day.length - 1];
  if (!last) return undefined;
  const { date, isBooked, from } = last;
  const units = unitsAfter(
    security,
    from.accountId,
    ({ settledOn, parsed }) => (isBooked ? settledOn : parsed.entry.purchased_on) <= date,
  );
  const factor = security.scale.on(dayOf(date));
  const counted = toShares(units, factor);
  const match = day.find(({ quantity }) => abs(subtract(quantity, counted)) < DUST);
  const stated = (match ?? last).quantity;
  return {
    symbol: from.symbol,
    date,
    stated,
    counted,
    agrees: match !== undefined,
    missingUnits: match ? 0n : toUnits(stated, factor) - units,
  };
}

function firstAndLast(security: Security, balances: StatedBalance[]): (Comparison | undefined)[] {
  const days = [...groupBy(balances, ({ date }) => date)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, day]) => day);
  return [compare(security, days[0] ?? []), compare(security, days[days.length - 1] ?? [])];
}

/** The furthest below zero that the import's entries take a position at the end of a day. */
function deepestShortfall(security: Security, accountId: string, importId: string | null): bigint {
  let [units, deepest, isTouched] = [0n, 0n, false];
  security.movements.forEach((movement, index) => {
    const moved = unitsMoved(movement, accountId);
    units += moved;
    isTouched ||= moved < 0n && movement.parsed.entry.import_id === importId;
    if (security.movements[index + 1]?.parsed.day === movement.parsed.day) return;
    if (isTouched && -units > deepest) deepest = -units;
    isTouched = false;
  });
  return deepest;
}

export function checkBalances(ledger: Ledger, balances: readonly StatedBalance[]): BalanceCheck[] {
  const find = securityFinder(ledger);
  return [...groupBy(balances, ({ from }) => positionKey(from)).values()].flatMap((stated) => {
    const security = find(stated[0]?.from.symbol ?? '');
    const last = security && firstAndLast(security, stated)[1];
    return last
      ? [
          {
            symbol: last.symbol,
            date: last.date,
            stated: last.stated,
            counted: last.counted,
            agrees: last.agrees,
          },
        ]
      : [];
  });
}

/** The positions that the file's balances or sales show to be older than the file. */
export function findGaps(
  ledger: Ledger,
  added: readonly Draft[],
  balances: readonly StatedBalance[],
): Gap[] {
  const find = securityFinder(ledger);
  const keyOf = ({ accountId, symbol }: Placed): string =>
    positionKey({ accountId, symbol: find(symbol)?.symbol ?? symbol });
  const stated = groupBy(balances, ({ from }) => keyOf(from));
  return [...groupBy(added, ({ from }) => keyOf(from))].flatMap(([key, drafts]) => {
    const earliest = drafts.reduce((a, b) => (b.entry.purchased_on < a.entry.purchased_on ? b : a));
    const { from } = earliest;
    const security = find(from.symbol);
    if (!security) return [];
    const [first, last] = firstAndLast(security, stated.get(key) ?? []);
    const byBalance = first && last && last.missingUnits > 0n ? first.missingUnits : 0n;
    const bySales = deepestShortfall(security, from.accountId, earliest.entry.import_id);
    const date = addDays(earliest.entry.purchased_on, -1);
    const quantity = round(
      toShares(byBalance > bySales ? byBalance : bySales, security.scale.on(dayOf(date))),
      6,
    );
    return quantity > ZERO ? [{ from, date, quantity }] : [];
  });
}
