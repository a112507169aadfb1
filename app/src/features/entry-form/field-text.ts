import type { EntryKind } from '@seohak/contract';
import type { Messages } from '../../i18n';
import type { Field } from './model/values';

type Catalog = Messages['entryForm'];

/** Where a kind of entry has its own word for a field. */
const OWN_LABELS: Record<EntryKind, Partial<Record<Field, keyof Catalog['labels']>>> = {
  buy: { purchased_on: 'purchaseDate' },
  sell: { purchased_on: 'saleDate' },
  opening: { purchased_on: 'heldOn', unit_price_usd: 'averagePrice', rate: 'averageRate' },
  dividend: { purchased_on: 'paidOn', amount_usd: 'grossDividend', tax_usd: 'withheld' },
  split: { purchased_on: 'effectiveOn' },
  rename: { purchased_on: 'effectiveOn' },
  transfer: { account_id: 'fromAccount' },
};

export function labelOf(field: Field, kind: EntryKind, t: Catalog): string {
  const own = OWN_LABELS[kind][field];
  return own ? t.labels[own] : t.fields[field];
}

export function hintOf(field: Field, kind: EntryKind, t: Catalog): string | undefined {
  const hints: Partial<Record<Field, string>> = {
    purchased_on: t.usDate,
    rate: kind === 'opening' ? t.averageRateHint : t.rateHint,
    base_rate: t.baseRateHint,
    ratio_new: t.ratioHint,
    ...(kind === 'dividend' && { tax_usd: t.withheldHint }),
  };
  return hints[field];
}

/** The button that shows the rest of the form. */
export function detailsLabelOf(kind: EntryKind, t: Catalog): string {
  if (kind === 'opening') return t.dateAndNote;
  return kind === 'transfer' ? t.feeAlone : t.details;
}

export function unitOf(field: Field): '$' | '₩' | undefined {
  if (field.endsWith('_usd')) return '$';
  return field.endsWith('rate') ? '₩' : undefined;
}
