import {
  abs,
  add,
  decimal,
  type Decimal,
  divide,
  isWonRate,
  max,
  multiply,
  round,
  subtract,
  ZERO,
} from '@seohak/ledger';
import type { Action, Field, NumberField } from '../layouts/layout';
import type { Activity, ProblemReason } from './activity';

export class RowFault extends Error {
  constructor(
    readonly reason: ProblemReason,
    readonly field?: Field,
  ) {
    super(reason);
  }
}

export type Figures = Pick<Activity, Exclude<NumberField, 'levy' | 'netAmount'> | 'isRounded'>;
/** A field's number, or null for an empty cell. Throws where the cell is no number. */
export type NumberOf = (field: NumberField) => Decimal | null;

export const NO_FIGURES: Figures = {
  quantity: null,
  price: null,
  amount: null,
  fee: null,
  tax: null,
  rate: null,
  baseRate: null,
  balance: null,
  averagePrice: null,
  averageRate: null,
  isRounded: false,
};
const TOLERANCE = decimal('0.02');
/** How far the ledger's own rounding can move a price and a quantity. */
const [PRICE_STEP, QUANTITY_STEP] = [decimal('0.0001'), decimal('0.00001')];

/** Files write 0 where they have no value, and either sign for a cost. */
function size(value: Decimal | null): Decimal | null {
  return value === null || value === ZERO ? null : abs(value);
}

function required(value: Decimal | null, field: Field): Decimal {
  if (value === null) throw new RowFault('missing-value', field);
  return value;
}

/** Trackers write 1 for "not converted", and a rate's column can hold a price. The ledger file's are kept. */
function wonRate(value: Decimal | null, isExact: boolean): Decimal | null {
  const rate = size(value);
  return rate !== null && (isExact || isWonRate(rate)) ? rate : null;
}

function costs(
  number: NumberOf,
  isExact: boolean,
): Pick<Figures, 'fee' | 'tax' | 'rate' | 'baseRate'> {
  return {
    fee: size(number('fee')),
    tax: size(add(size(number('tax')) ?? ZERO, size(number('levy')) ?? ZERO)),
    rate: wonRate(number('rate'), isExact),
    baseRate: wonRate(number('baseRate'), isExact),
  };
}

function grossAmount(action: Action, number: NumberOf, charges: Decimal): Decimal | null {
  const net = size(number('netAmount'));
  if (net === null) return size(number('amount'));
  return action === 'sell' ? add(net, charges) : subtract(net, charges);
}

function trade(action: Action, number: NumberOf, isExact: boolean): Figures {
  const signed = required(number('quantity'), 'quantity');
  const given = number('price');
  if (signed < ZERO && action !== 'sell') throw new RowFault('negative', 'quantity');
  if (given !== null && given < ZERO) throw new RowFault('negative', 'price');
  if (signed === ZERO) throw new RowFault('out-of-range', 'quantity');
  const quantity = abs(signed);
  const { fee, tax, rate, baseRate } = costs(number, isExact);
  const charges = add(fee ?? ZERO, tax ?? ZERO);
  let amount = grossAmount(action, number, charges);
  const price =
    size(given) ?? (amount === null ? required(given, 'price') : divide(amount, quantity));
  const product = multiply(quantity, price);
  if (amount !== null) {
    const gap = abs(subtract(amount, product));
    const rounding = add(multiply(quantity, PRICE_STEP), multiply(price, QUANTITY_STEP));
    const gapIsCharges = isExact ? gap === charges : abs(subtract(gap, charges)) < TOLERANCE / 2n;
    // Some tables' amount is the cash that moved, and then the fees would count twice.
    if (charges > TOLERANCE && gapIsCharges) amount = null;
    else if (gap > add(max(TOLERANCE, multiply(product, TOLERANCE)), rounding))
      throw new RowFault('amount-mismatch', 'amount');
  }
  const kept = { quantity: round(quantity, 6), price: round(price, 4) };
  const total = amount ?? product;
  return {
    quantity: kept.quantity,
    isRounded: kept.quantity !== quantity,
    price: kept.price,
    amount: total === multiply(kept.quantity, kept.price) ? null : round(total, 6),
    fee,
    tax,
    rate,
    baseRate,
    balance: number('balance'),
    averagePrice: size(number('averagePrice')),
    averageRate: wonRate(number('averageRate'), isExact),
  };
}

function dividend(number: NumberOf, isExact: boolean): Figures {
  const stated = number('amount') ?? number('netAmount');
  if (stated !== null && stated < ZERO) throw new RowFault('negative', 'amount');
  const amount =
    size(stated) ??
    multiply(required(size(number('quantity')), 'amount'), required(number('price'), 'amount'));
  return { ...NO_FIGURES, ...costs(number, isExact), amount: round(amount, 6) };
}

/** The numbers that a kind of row uses. The others may hold anything. `isExact`: the ledger file's. */
export function readFigures(action: Action, number: NumberOf, isExact: boolean): Figures {
  switch (action) {
    case 'buy':
    case 'sell':
    case 'opening':
      return trade(action, number, isExact);
    case 'dividend':
      return dividend(number, isExact);
    case 'withholding':
    case 'cashInLieu':
      return { ...NO_FIGURES, amount: required(number('amount') ?? number('netAmount'), 'amount') };
    case 'split':
    case 'rename':
      return NO_FIGURES;
    default:
      return {
        ...NO_FIGURES,
        quantity: round(required(number('quantity'), 'quantity'), 6),
        price: size(number('price')),
        balance: number('balance'),
      };
  }
}
