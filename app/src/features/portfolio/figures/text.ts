import type { Decimal } from '@seohak/ledger';
import { useAtomValue } from 'jotai';

import { formatPercent, formatQuantity, useMessages } from '../../../i18n';
import { MASK } from '../../../state/money';
import { hideAmountsAtom } from '../../../state/preferences';

export const SIGNED = { signed: true };

/** "+$60.00 (+2.61%)" */
export function withPercent(amount: string, fraction: Decimal | null): string {
  return fraction === null ? amount : `${amount} (${formatPercent(fraction)})`;
}

/** A count of shares is hidden with the amounts, since the price beside it would give them away. */
export function useShares(): (quantity: Decimal) => string {
  const t = useMessages('portfolio');
  const isHidden = useAtomValue(hideAmountsAtom);
  return (quantity) => t.shares(isHidden ? MASK : formatQuantity(quantity));
}
