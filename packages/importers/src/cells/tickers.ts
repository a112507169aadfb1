const TICKER = /^[A-Z][A-Z0-9]{0,9}(\.[A-Z]{1,3})?$/;

/** `BRK/B`, `BRK-B` and `BRK B` are `BRK.B`. Null for what cannot be a ticker. */
export function tickerOf(text: string): string | null {
  const ticker = text
    .toUpperCase()
    .replace(/^(\$|(NASDAQ|NYSE|NYSEARCA|AMEX): ?)|(\.US|\.)$/g, '')
    .replace(/[-/ ]([A-Z])$/, '.$1');
  return TICKER.test(ticker) ? ticker : null;
}
