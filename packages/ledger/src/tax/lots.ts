import type { CostMethod } from '../accounts/brokers';
import { addKnown, subtractKnown } from '../holdings/position';
import { type Decimal, prorate, ZERO } from '../numbers/decimal';
import { mergeDoubts, type TaxDoubt } from './doubts';

/** Shares with one acquisition. Won amounts are unrounded, and null without a rate. */
export interface Lot {
  units: bigint;
  costKrw: Decimal | null;
  feeKrw: Decimal | null;
  /** The settlement date; null for an average over several dates. */
  acquiredOn: string | null;
  /** The trade day, by which lots are ordered; an opening position comes before any. */
  order: number;
  doubts: readonly TaxDoubt[];
}

function resized(lot: Lot, units: bigint, costKrw: Decimal | null, feeKrw: Decimal | null): Lot {
  return {
    units,
    costKrw,
    feeKrw,
    acquiredOn: lot.acquiredOn,
    order: lot.order,
    doubts: lot.doubts,
  };
}

export function prorateKnown(won: Decimal | null, part: bigint, whole: bigint): Decimal | null {
  return won === null || won === ZERO ? won : prorate(won, part, whole);
}

/** The first `units` of a lot. */
export function partOf(lot: Lot, units: bigint): Lot {
  if (units === lot.units) return lot;
  const costKrw = prorateKnown(lot.costKrw, units, lot.units);
  return resized(lot, units, costKrw, prorateKnown(lot.feeKrw, units, lot.units));
}

function without(lot: Lot, part: Lot): Lot {
  const costKrw = subtractKnown(lot.costKrw, part.costKrw);
  return resized(lot, lot.units - part.units, costKrw, subtractKnown(lot.feeKrw, part.feeKrw));
}

function pool(a: Lot, b: Lot): Lot {
  return {
    units: a.units + b.units,
    costKrw: addKnown(a.costKrw, b.costKrw),
    feeKrw: addKnown(a.feeKrw, b.feeKrw),
    acquiredOn: a.acquiredOn === b.acquiredOn ? a.acquiredOn : null,
    order: a.order,
    doubts: mergeDoubts(a.doubts, b.doubts),
  };
}

/** One account's open lots in one security, oldest first. */
export class LotQueue {
  private lots: Lot[] = [];
  private head = 0;

  add(lot: Lot): void {
    let index = this.lots.length;
    while (index > this.head && (this.lots[index - 1] as Lot).order > lot.order) index -= 1;
    if (index === this.lots.length) this.lots.push(lot);
    else this.lots.splice(index, 0, lot);
  }

  /** The lots in the order that a sale takes them: under moving average, one pool. */
  open(method: CostMethod): Lot[] {
    const lots = this.lots.slice(this.head);
    return method === 'average' && lots.length > 1 ? [lots.reduce(pool)] : lots;
  }

  take(units: bigint, method: CostMethod): Lot[] {
    if (method === 'average') {
      this.lots = this.open(method);
      this.head = 0;
    }
    const taken: Lot[] = [];
    for (let left = units; left > 0n && this.head < this.lots.length;) {
      const lot = this.lots[this.head] as Lot;
      const part = partOf(lot, left < lot.units ? left : lot.units);
      if (part === lot) this.head += 1;
      else this.lots[this.head] = without(lot, part);
      taken.push(part);
      left -= part.units;
    }
    return taken;
  }
}
