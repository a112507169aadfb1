// Written without Intl, whose compact notation and sign display Hermes lacks on iOS.
import {
  abs,
  type Decimal,
  decimal,
  multiply,
  ONE,
  round,
  toFixed,
  toPlain,
  ZERO,
} from '@seohak/ledger';
import type { Language } from './language';

export const MISSING = '—';
export const MINUS = '−';

export interface SignOption {
  /** Puts "+" before a positive figure. Zero never has a sign. */
  signed?: boolean;
}

type Figure = Decimal | null | undefined;

const HUNDRED = decimal(100);

function group(digits: string): string {
  return digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

function write(value: Figure, places: number, unit: string, { signed }: SignOption): string {
  if (value == null) return MISSING;
  const rounded = round(value, places);
  const plus = signed && rounded > ZERO ? '+' : '';
  return `${rounded < ZERO ? MINUS : plus}${unit}${group(toFixed(abs(rounded), places))}`;
}

export function formatNumber(value: Figure, places: number, options: SignOption = {}): string {
  return write(value, places, '', options);
}

export function formatUsd(value: Figure, options: SignOption = {}): string {
  return write(value, 2, '$', options);
}

export function formatKrw(value: Figure, options: SignOption = {}): string {
  return write(value, 0, '₩', options);
}

/** Won for one dollar. */
export function formatRate(value: Figure): string {
  return write(value, 2, '₩', {});
}

export interface PriceOptions extends SignOption {
  /** For a change in price: the price itself, which decides the number of decimals. */
  of?: Figure;
}

/** A share price in dollars, with four decimals under $1. */
export function formatPrice(value: Figure, options: PriceOptions = {}): string {
  const price = options.of ?? value;
  const isPenny = price != null && price !== ZERO && abs(round(price, 4)) < ONE;
  return write(value, isPenny ? 4 : 2, '$', options);
}

/** Takes a fraction: 0.2083 is "+20.83%". */
export function formatPercent(
  fraction: Figure,
  { signed = true, places = 2 }: SignOption & { places?: number } = {},
): string {
  if (fraction == null) return MISSING;
  return `${write(multiply(fraction, HUNDRED), places, '', { signed })}%`;
}

/** An amount with its percentage, as in "+$3.27 (+2.41%)". */
export function formatChange(amount: string, fraction: Figure): string {
  return fraction == null ? amount : `${amount} (${formatPercent(fraction)})`;
}

export function formatQuantity(value: Figure): string {
  if (value == null) return MISSING;
  return `${value < ZERO ? MINUS : ''}${group(toPlain(abs(value), 6))}`;
}

/** A large count such as a day's volume: "2억 1,480만" or "214.8M". */
export function formatCount(count: number | null | undefined, language: Language): string {
  if (count == null) return MISSING;
  if (count < 100_000) return group(String(Math.round(count)));
  return language === 'ko' ? countInMyriads(count) : countInThousands(count);
}

function countInMyriads(count: number): string {
  const myriads = Math.round(count / 10_000);
  const parts: [number, string][] = [
    [Math.floor(myriads / 100_000_000), '조'],
    [Math.floor(myriads / 10_000) % 10_000, '억'],
    [myriads % 10_000, '만'],
  ];
  return parts
    .filter(([size]) => size > 0)
    .map(([size, unit]) => `${group(String(size))}${unit}`)
    .join(' ');
}

function countInThousands(count: number): string {
  // The bounds are where one decimal would round up to 1000.0 of the smaller unit.
  if (count >= 999_950_000) return `${group((count / 1e9).toFixed(1))}B`;
  if (count >= 999_950) return `${(count / 1e6).toFixed(1)}M`;
  return `${(count / 1e3).toFixed(1)}K`;
}
