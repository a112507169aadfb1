import { formatCount, type Language, MINUS } from '../../i18n';

/** A round amount, short enough for an axis: "₩4,000만", "$25,000". */
export function axisLabel(value: number, sign: string, language: Language): string {
  const size = Math.abs(value);
  const digits = Number.isInteger(size) ? formatCount(size, language) : size.toFixed(2);
  return `${value < 0 ? MINUS : ''}${sign}${digits}`;
}
