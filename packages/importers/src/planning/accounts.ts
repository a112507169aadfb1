import {
  type Account,
  accountKey,
  blankAccount,
  BROKER_IDS,
  type BrokerId,
  brokerName,
  COST_METHODS,
  type Documents,
  methodOf,
  readAccounts,
} from '@seohak/ledger';
import { keyOf } from '../cells/text';
import { derivedId } from '../derived-id';
import type { StoredDocument } from './documents';

const MAX_NAME_LENGTH = 40;

/** An account that exists, or the name of one that need not yet. */
export type AccountChoice = { id: string } | { name: string; broker?: BrokerId };

/** People name an account after its broker: 키움, 토스증권, 나무 연금. */
const BROKER_NAMES: Record<Exclude<BrokerId, 'other'>, RegExp> = {
  toss: /^(토스|toss)/,
  kiwoom: /^(키움|kiwoom)/,
  mirae: /^(미래에셋|mirae)/,
  samsung: /^(삼성|samsung)/,
  kis: /^(한국투자|한투|kis$|koreainvest)/,
  nh: /^(nh|나무|namuh)/,
  kb: /^kb/,
  shinhan: /^(신한|shinhan)/,
  kakaopay: /^(카카오|kakao)/,
  meritz: /^(메리츠|meritz)/,
  daishin: /^(대신|daishin)/,
  ibkr: /^(ibkr|interactivebrokers)/,
  schwab: /슈왑|schwab/,
};

function brokerNamedBy(name: string): BrokerId | null {
  return BROKER_IDS.find((id) => id !== 'other' && BROKER_NAMES[id].test(keyOf(name))) ?? null;
}

/** Where a broker's file most likely belongs: that broker's account, or a new one named after it. */
export function suggestAccount(
  documents: Documents,
  broker: BrokerId,
  language: 'ko' | 'en',
): AccountChoice {
  const own = readAccounts(documents).find((account) => account.broker === broker);
  return own ? { id: own.id } : { name: brokerName(broker, language), broker };
}

/** The user's accounts, with those that an import adds. */
export class AccountBook {
  private readonly existing: Account[];
  private readonly created = new Map<string, Account>();
  private readonly idsByName: Map<string, string>;

  constructor(documents: Documents) {
    this.existing = readAccounts(documents);
    this.idsByName = new Map(this.existing.map(({ id, name }) => [name.toLowerCase(), id]));
  }

  get all(): Account[] {
    return [...this.existing, ...this.created.values()];
  }

  idOf(choice: AccountChoice): string {
    return 'id' in choice ? choice.id : this.named(choice.name, choice.broker);
  }

  /** `broker` is a broker's id, `none`, or empty to tell it from the name. */
  named(given: string, broker = ''): string {
    const name =
      given.length > MAX_NAME_LENGTH ? [...given].slice(0, MAX_NAME_LENGTH).join('') : given;
    const key = name.toLowerCase();
    const id = this.idsByName.get(key) ?? this.create(name);
    const account = this.created.get(id);
    if (account && broker) account.broker = BROKER_IDS.find((known) => known === broker) ?? null;
    return id;
  }

  /** Settings from a ledger file go only to the accounts that it creates. */
  adopt(id: string, year: number, { method, isRia }: { method: string; isRia: boolean }): void {
    const account = this.created.get(id);
    if (!account) return;
    const chosen = COST_METHODS.find((known) => known === method);
    if (chosen && chosen !== methodOf(account, year)) account.methods[year] = chosen;
    account.isRia ||= isRia;
  }

  /** The documents of the new accounts among these. */
  documentsFor(used: ReadonlySet<string | null>): StoredDocument[] {
    return [...this.created.values()]
      .filter(({ id }) => used.has(id))
      .map(({ id, ...value }) => ({ key: accountKey(id), value }));
  }

  private create(name: string): string {
    let id = derivedId(`account ${name.toLowerCase()}`);
    // The account that first had this name may have been renamed since.
    while (this.existing.some((account) => account.id === id)) id = derivedId(id);
    this.created.set(id, { ...blankAccount(id), name, broker: brokerNamedBy(name) });
    this.idsByName.set(name.toLowerCase(), id);
    return id;
  }
}
