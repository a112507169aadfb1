import * as v from 'valibot';
import { type Documents, readDocuments } from '../documents';
import { BROKER_IDS, BROKERS, COST_METHODS, type CostMethod } from './brokers';

/** Stands for an entry's null `account_id`. */
export const DEFAULT_ACCOUNT_ID = 'default';
/** As an account filter: every account. */
export const ALL_ACCOUNTS = 'all';

const KEY_PREFIX = 'account/';

const accountSchema = v.object({
  /** Empty for a default account that the user has not named. */
  name: v.fallback(v.string(), ''),
  broker: v.fallback(v.nullable(v.picklist(BROKER_IDS)), null),
  /** By tax year. A choice holds for later years until the next one. */
  methods: v.fallback(v.record(v.string(), v.picklist(COST_METHODS)), {}),
  isRia: v.fallback(v.boolean(), false),
});

/** The value of an account's document. */
export type AccountSettings = v.InferOutput<typeof accountSchema>;
export type Account = AccountSettings & { id: string };

export function accountKey(id: string): string {
  return KEY_PREFIX + id;
}

export function blankAccount(id: string): Account {
  return { id, name: '', broker: null, methods: {}, isRia: false };
}

/** The default account, then the user's by name. */
export function readAccounts(documents: Documents): Account[] {
  const stored = readDocuments(documents, KEY_PREFIX, accountSchema);
  const named = [...stored]
    .filter(([id]) => id !== DEFAULT_ACCOUNT_ID)
    .map(([id, settings]) => ({ ...settings, id }))
    .sort((a, b) => a.name.localeCompare(b.name));
  return [{ ...blankAccount(DEFAULT_ACCOUNT_ID), ...stored.get(DEFAULT_ACCOUNT_ID) }, ...named];
}

/** What an entry stores for an account id. */
export function toStoredAccountId(id: string): string | null {
  return id === DEFAULT_ACCOUNT_ID ? null : id;
}

export function isForeignAccount(account: Account | undefined): boolean {
  return account?.broker ? BROKERS[account.broker].isForeign : false;
}

/** The latest choice up to that year, else the broker's method; null when neither is known. */
export function methodOf(account: Account | undefined, year: number): CostMethod | null {
  if (!account) return null;
  const chosenIn = Math.max(
    ...Object.keys(account.methods)
      .map(Number)
      .filter((chosen) => chosen <= year),
  );
  return account.methods[chosenIn] ?? (account.broker && BROKERS[account.broker].method);
}
