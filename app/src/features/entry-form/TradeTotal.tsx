import { entryAmount, parseDecimal, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatQuantity, formatUsd, useMessages } from '../../i18n';
import { Divider, FigureRow } from '../../ui';
import { isByAmount, isTrade } from './model/values';
import type { EntryFormState } from './useEntryForm';

/** The figure that was not typed, to check against the broker's: the total, or the shares an amount buys. */
export function TradeTotal({ form }: { form: EntryFormState }): ReactElement | null {
  const t = useMessages('entryForm');
  const { values, draft } = form;
  if (!isTrade(values.kind) && values.kind !== 'opening') return null;
  const byAmount = isByAmount(values);
  const figure = byAmount ? parseDecimal(draft.quantity ?? '') : entryAmount(draft);
  if (figure === null || figure <= ZERO) return null;
  return (
    <>
      <Divider />
      <FigureRow
        label={byAmount ? t.fields.quantity : t.total}
        value={byAmount ? formatQuantity(figure) : formatUsd(figure)}
        testID="entry-total"
      />
    </>
  );
}
