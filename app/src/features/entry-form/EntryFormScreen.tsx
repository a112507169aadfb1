import { usTradeDate } from '@seohak/contract';
import { ALL_ACCOUNTS, DEFAULT_ACCOUNT_ID } from '@seohak/ledger';
import { useStore } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n';
import { useGoBack } from '../../navigation';
import { accountFilterAtom, accountsAtom, ledgerAtom } from '../../state/ledger';
import { marketNow } from '../../state/market';
import { entriesAtom } from '../../state/user-data';
import { EmptyState, Screen } from '../../ui';
import { UserDataGate } from '../../widgets';
import { EntryForm } from './EntryForm';
import { soleHolder } from './model/changes';
import { type FormValues, isEntryKind, valuesOf } from './model/values';

interface Params {
  symbol?: string;
  entryId?: string;
  kind?: string;
}

/** The account in view, else the one that holds the symbol, else the one used last, else a broker's. */
function likelyAccount(atoms: ReturnType<typeof useStore>, symbol: string): string {
  const filter = atoms.get(accountFilterAtom);
  if (filter !== ALL_ACCOUNTS) return filter;
  const atBroker = atoms.get(accountsAtom).find(({ broker }) => broker !== null);
  let latest = { sequence: -Infinity, account_id: atBroker?.id ?? null };
  for (const entry of atoms.get(entriesAtom)) {
    const isAcquired = entry.kind === 'buy' || entry.kind === 'opening';
    if (isAcquired && entry.sequence > latest.sequence) latest = entry;
  }
  return soleHolder(atoms.get(ledgerAtom), symbol) ?? latest.account_id ?? DEFAULT_ACCOUNT_ID;
}

function NewEntry({ symbol = '', kind }: Params): ReactElement {
  const atoms = useStore();
  const [round, setRound] = useState(0);
  const [initial, setInitial] = useState(() => {
    const accountId = likelyAccount(atoms, symbol);
    const other = atoms.get(accountsAtom).find(({ id, broker }) => broker && id !== accountId);
    return valuesOf(isEntryKind(kind) ? kind : 'buy', {
      symbol,
      purchased_on: usTradeDate(Math.min(marketNow(), Date.now())),
      account_id: accountId,
      to_account_id: other?.id,
    });
  });
  const startAnother = (saved: FormValues): void => {
    const { purchased_on, account_id } = saved;
    setInitial({ ...valuesOf(saved.kind, { purchased_on }), account_id });
    setRound(round + 1);
  };
  return <EntryForm key={round} initial={initial} onAnother={startAnother} />;
}

function EditEntry({ entryId }: { entryId: string }): ReactElement {
  const t = useMessages('entryForm');
  const { back } = useMessages('common');
  const goBack = useGoBack();
  const atoms = useStore();
  // Read once: a change arriving from another device must not replace what is being typed.
  const [entry] = useState(() => atoms.get(entriesAtom).find(({ id }) => id === entryId));
  if (entry && isEntryKind(entry.kind)) {
    return <EntryForm initial={valuesOf(entry.kind, entry)} edited={entry} />;
  }
  return (
    <Screen title={t.editTitle}>
      <EmptyState
        title={entry ? t.cannotEdit : t.gone}
        message={entry && t.cannotEditMessage}
        action={{ label: back, onPress: goBack }}
      />
    </Screen>
  );
}

export function EntryFormScreen({ entryId, ...params }: Params): ReactElement {
  const t = useMessages('entryForm');
  return (
    <UserDataGate title={entryId ? t.editTitle : t.newTitles.buy}>
      {entryId ? <EditEntry key={entryId} entryId={entryId} /> : <NewEntry {...params} />}
    </UserDataGate>
  );
}
