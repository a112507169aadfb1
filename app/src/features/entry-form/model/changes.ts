import type { EntryKind } from '@seohak/contract';
import { type Ledger, parseTypedNumber, toPlain, usWithholding } from '@seohak/ledger';
import type { Field, FormValues } from './values';

function usualWithholding(amount: string): string {
  const gross = parseTypedNumber(amount);
  return gross === null ? '' : toPlain(usWithholding(gross));
}

/** The account that holds the symbol, where just one does. */
export function soleHolder({ securities }: Ledger, symbol: string): string | undefined {
  const holders = [...(securities.get(symbol)?.positions ?? [])].filter(
    ([, { units }]) => units > 0n,
  );
  return holders.length === 1 ? holders[0]?.[0] : undefined;
}

/** Sets a field. A dividend's tax follows its amount until the user types another. */
export function withField(values: FormValues, field: Field, text: string): Partial<FormValues> {
  const taxFollows =
    field === 'amount_usd' &&
    values.kind === 'dividend' &&
    values.tax_usd === usualWithholding(values.amount_usd);
  return { [field]: text, ...(taxFollows && { tax_usd: usualWithholding(text) }) };
}

/** Amount and tax mean other things on a dividend, so they do not carry over to or from one. */
export function withKind(values: FormValues, kind: EntryKind): Partial<FormValues> {
  const crosses = (values.kind === 'dividend') !== (kind === 'dividend');
  return { kind, ...(crosses && { amount_usd: '', tax_usd: '' }) };
}
