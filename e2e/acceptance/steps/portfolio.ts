import type { Device } from '../driver';
import { pickSymbol } from './watchlist';

/** The form's fields, named as an entry's. */
export type EntryFields = { symbol?: string } & Record<string, string>;

const DETAILS = ['fee_usd', 'settled_on', 'base_rate', 'rate'];

/** Fills the open form, and opens its details where they are needed. */
export async function fillEntry(device: Device, { symbol, ...fields }: EntryFields) {
  if (symbol) await pickSymbol(device, 'entry-symbol', symbol);
  if (DETAILS.some((field) => field in fields)) await device.tap('entry-details');
  for (const [field, text] of Object.entries(fields)) await device.type(`entry-${field}`, text);
}

export async function saveEntry(device: Device) {
  await device.tap('save-entry');
  await device.seeNo('entry-form');
}

/** Records through the form, and ends on Portfolio. */
export async function recordEntry(
  device: Device,
  kind: 'buy' | 'sell' | 'dividend' | 'split' | 'transfer',
  fields: EntryFields,
) {
  await device.tap('tab-Portfolio');
  await device.tap('add-entry');
  if (kind === 'split' || kind === 'transfer') await device.tap('kind-other');
  if (kind !== 'buy') await device.tap(`kind-${kind}`);
  await fillEntry(device, fields);
  await saveEntry(device);
}

export function recordPurchase(device: Device, symbol: string, quantity: string, price: string) {
  return recordEntry(device, 'buy', { symbol, quantity, unit_price_usd: price });
}
