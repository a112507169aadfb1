import type { Cells, Words } from './layout';

/** Corporate actions and cash rows, which Korean brokers word much alike. */
export const KOREAN_WORDS = {
  dividend: [/^(해외|외화|소수점해외)?(주식)?(배당금|분배금)(\(?외화\)?)?(입금)?$/],
  splitOut: [/액면(분할|병합)+출고(\(해외\))?$/],
  splitIn: [/액면(분할|병합)+입고(\(해외\))?$/],
  sharesIn: [/^(타사)?(대체|이체)입고$/, '이벤트입고'],
  sharesOut: [/^(타사)?(대체|이체)출고$/],
  cashInLieu: [/단수?주(매각)?대금(입금)?$/],
  // Reversals and anything that touches a dividend or a right are listed, not dropped as cash.
  cash: [
    '배당세금출금',
    /^(?!.*(취소|정정|배당|권리|과세|세금)).*(입금|출금|환전|이자|이용료|외화매수|외화매도)/,
  ],
} satisfies Words;

/** For layouts whose price column holds the exchange rate on a dividend's row. */
export function rateOnDividends(cells: Cells): Cells {
  return /배당|분배/.test(cells.type ?? '')
    ? { ...cells, price: undefined, baseRate: cells.price }
    : cells;
}
