import { decimal } from '@seohak/ledger';
import { formatNumber } from '../../i18n';

/** An exact count, with thousands commas. */
export function counted(count: number): string {
  return formatNumber(decimal(count), 0);
}
