import { type Decimal, decimal, toFloat } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { formatKrw, formatNumber, formatPrice, formatRate, type PriceOptions } from '../../i18n';
import { instrumentOf, usdKrwAtom } from '../../state/market';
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

interface ChartUnit {
  /** What a quoted price is multiplied by to be plotted. */
  factor: number;
  format: (plotted: number) => string;
}

/** A chart is plotted in the unit that it is read in, so that its axis has round numbers. */
export function useChartUnit(symbol: string): ChartUnit {
  const { kind } = instrumentOf(symbol);
  const { currency } = useMoney();
  const rate = useAtomValue(usdKrwAtom);
  const inWon = kind === 'stock' && currency === 'KRW' && rate !== null;
  const format = { stock: inWon ? formatKrw : formatPrice, index: formatLevel, fx: formatFx }[kind];
  return { factor: inWon ? toFloat(rate) : 1, format: (plotted) => format(decimal(plotted)) };
}
