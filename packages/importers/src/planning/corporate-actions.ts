import { addDays } from '@seohak/contract';
import {
  abs,
  add,
  BOOKING_DELAY_DAYS,
  dayOf,
  type Decimal,
  groupBy,
  type KnownSplit,
  ONE,
  prorate,
  subtract,
  truncate,
  ZERO,
} from '@seohak/ledger';
import { ratioOf } from '../cells/ratios';
import { countSkip, type Ratio } from '../reading/activity';
import { type Draft, draftOf, type Placed, positionKey, type Workspace } from './draft';

/** Ratios such as 3:2 and 5:4 have small terms; 2:25 is what a dropped fraction leaves. */
const SMALL_TERM = 10;

export function isNear(a: string, b: string): boolean {
  return Math.abs(dayOf(a) - dayOf(b)) <= BOOKING_DELAY_DAYS;
}

function sharesOf({ activity }: Placed): Decimal {
  return abs(activity.quantity ?? ZERO);
}

function applyRatio(shares: Decimal, { ratio_new, ratio_old }: Ratio): Decimal {
  return prorate(shares, BigInt(ratio_new), BigInt(ratio_old));
}

function knownRatio({ symbol, activity }: Placed, work: Workspace): KnownSplit | undefined {
  return work.knownSplits(symbol).find(({ date }) => isNear(date, activity.date));
}

function plainRatio(before: Decimal, after: Decimal): Ratio | undefined {
  const exact = ratioOf(after, before);
  if (!exact) return undefined;
  const terms = [exact.ratio_new, exact.ratio_old];
  return terms.includes(1) || Math.max(...terms) <= SMALL_TERM ? exact : undefined;
}

/** Brokers pay out the fraction of a share that a split leaves, so a known ratio beats the quantities'. */
function ratioBetween(
  from: Placed,
  before: Decimal,
  after: Decimal,
  work: Workspace,
): Ratio | undefined {
  const known = knownRatio(from, work);
  if (known && abs(subtract(applyRatio(before, known), after)) < ONE) return known;
  return plainRatio(before, after);
}

function splitDraft(
  from: Placed,
  found: (Ratio & { date?: string }) | undefined,
  work: Workspace,
): Draft[] {
  const { symbol, activity } = from;
  const ratio =
    found ??
    work.interview.ask({
      kind: 'ratio',
      key: `ratio/${symbol}/${activity.date}`,
      symbol,
      date: activity.date,
    }).ratio;
  if (!ratio) countSkip(work.skipped, 'left-out');
  if (!ratio || ratio.ratio_new === ratio.ratio_old) return [];
  // A known split brings its ex-date, which the booking date only comes near.
  const { ratio_new, ratio_old } = ratio;
  return [
    draftOf(from, 'split', work, {
      ratio_new,
      ratio_old,
      purchased_on: found?.date ?? activity.date,
    }),
  ];
}

/** Matches each row that takes shares out with the nearest row that brings shares in. */
function pairUp(
  sides: Placed[],
  isOld: (side: Placed) => boolean,
  onUnpaired: (side: Placed) => void,
): [Placed, Placed][] {
  const waiting: Placed[] = [];
  const pairs: [Placed, Placed][] = [];
  for (const side of sides) {
    const other = waiting[waiting.length - 1];
    if (other && isOld(other) !== isOld(side) && isNear(other.activity.date, side.activity.date)) {
      waiting.pop();
      pairs.push(isOld(side) ? [side, other] : [other, side]);
    } else waiting.push(side);
  }
  waiting.forEach(onUnpaired);
  return pairs;
}

function stateBalance(from: Placed, date: string, quantity: Decimal, work: Workspace): void {
  work.balances.push({ from, date, isBooked: from.activity.settled !== null, quantity });
}

/** An out row and an in row are one split, never a sale and a purchase. */
export function pairedSplits(sides: Placed[], work: Workspace): Draft[] {
  return [...groupBy(sides, positionKey).values()]
    .flatMap((group) =>
      pairUp(
        group,
        ({ activity }) => activity.action === 'splitOut',
        ({ activity }) => work.problems.push({ row: activity.row, reason: 'unpaired' }),
      ),
    )
    .flatMap(([out, into]) => {
      const first = out.sequence < into.sequence ? out : into;
      stateBalance(into, into.activity.date, into.activity.balance ?? sharesOf(into), work);
      return splitDraft(first, ratioBetween(first, sharesOf(out), sharesOf(into), work), work);
    });
}

/** A merger or a new name: a rename, after a split where the number of shares changes. */
export function exchanges(
  sides: Placed[],
  onUnpaired: (side: Placed) => void,
  work: Workspace,
): Draft[] {
  return pairUp(sides, ({ activity }) => (activity.quantity ?? ZERO) < ZERO, onUnpaired).flatMap(
    ([out, into]) => {
      stateBalance(out, addDays(out.activity.date, -1), sharesOf(out), work);
      const ratio = ratioBetween(out, sharesOf(out), sharesOf(into), work);
      const sequence = Math.max(out.sequence, into.sequence);
      const rename = draftOf(out, 'rename', work, { to_symbol: into.symbol, sequence });
      const split = splitDraft(
        { ...out, sequence: Math.min(out.sequence, into.sequence) },
        ratio,
        work,
      );
      return out.symbol === into.symbol ? split : [...split, rename];
    },
  );
}

/** A split that states only the shares added. `held` is the position before it. */
export function addedSplit(from: Placed, held: () => Decimal, work: Workspace): Draft[] {
  const known = knownRatio(from, work);
  if (known && known.ratio_new > known.ratio_old) {
    const implied = prorate(
      sharesOf(from),
      BigInt(known.ratio_old),
      BigInt(known.ratio_new - known.ratio_old),
    );
    stateBalance(from, addDays(known.date, -1), implied, work);
    return splitDraft(from, known, work);
  }
  const before = held();
  return splitDraft(from, plainRatio(before, add(before, sharesOf(from))), work);
}

/** Cash for the fraction that a split left is a sale of that fraction. */
export function cashInLieu(from: Placed, held: Decimal, work: Workspace): Draft[] {
  const quantity = truncate(subtract(held, truncate(held, 0)), 6);
  const { amount, row } = from.activity;
  if (quantity <= ZERO || amount === null) {
    work.problems.push({ row, reason: 'no-fraction' });
    return [];
  }
  const activity = { ...from.activity, quantity, price: prorate(amount, ONE, quantity) };
  return [draftOf({ ...from, activity }, 'sell', work)];
}
