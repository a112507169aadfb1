import type { Decimal } from '@seohak/ledger';

import { formatNumber, formatRate, type PriceOptions } from '../../i18n';
import { instrumentOf } from '../../state/market';
import { useMoney } from '../../state/money';

type PriceFormat = (value: Decimal | null, options?: PriceOptions) => string;

const formatLevel: PriceFormat = (value, options) => formatNumber(value, 2, options);
const formatFx: PriceFormat = (value, options) =>
  options?.signed ? formatLevel(value, options) : formatRate(value);

/** A stock follows the chosen currency. An index is in points, and the dollar is always in won. */
export function usePriceFormat(symbol: string): PriceFormat {
  const stock = useMoney().price;
  return { stock, index: formatLevel, fx: formatFx }[instrumentOf(symbol).kind];
}
