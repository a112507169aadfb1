import { BLANK_ENTRY } from '@seohak/contract';
import { derivedId } from '@seohak/importers/derived-id';
import { type DividendProposal, toPlain, toStoredAccountId } from '@seohak/ledger';
import type { Edits } from '@seohak/sync';
import { useStore } from 'jotai';
import { useRef } from 'react';
import { useMessages } from '../../i18n';
import { entriesAtom, useUserDataActions } from '../../state/user-data';
import { offerUndo } from '../../ui';
import { useSaveEdits } from '../../widgets';

export interface ProposalActions {
  /** Each is dated on its ex-date, and arrives on `arrivedOn` where that is given. */
  record: (proposals: readonly DividendProposal[], arrivedOn?: string) => void;
  dismiss: (proposal: DividendProposal) => void;
}

/**
 * The same on every device, so two that confirm before they sync write one entry. An id that is
 * taken belongs to an entry that the user has since edited into another dividend.
 */
function entryIdOf({ key }: DividendProposal, taken: ReadonlySet<string>): string {
  let id = derivedId(key);
  while (taken.has(id)) id = derivedId(id);
  return id;
}

export function useProposalActions(): ProposalActions {
  const t = useMessages('dividends');
  const actions = useUserDataActions();
  const store = useStore();
  const save = useSaveEdits();
  // A second tap before the first is on disk would record the dividend twice.
  const isSaving = useRef(false);

  const apply = async (edits: Edits, undo: Edits, message: string): Promise<void> => {
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await save(edits);
    isSaving.current = false;
    if (isSaved) offerUndo(message, t.undo, () => void save(undo));
  };

  return {
    record(proposals, arrivedOn) {
      const taken = new Set(store.get(entriesAtom).map(({ id }) => id));
      const firstSequence = actions.nextSequence();
      const entries = proposals.map((proposal, index) => ({
        ...BLANK_ENTRY,
        id: entryIdOf(proposal, taken),
        kind: 'dividend',
        symbol: proposal.symbol,
        purchased_on: proposal.exDate,
        settled_on: arrivedOn ?? null,
        sequence: firstSequence + index,
        account_id: toStoredAccountId(proposal.accountId),
        amount_usd: toPlain(proposal.gross),
        tax_usd: toPlain(proposal.withheld),
      }));
      void apply({ entries }, { deleteEntries: entries.map(({ id }) => id) }, t.recorded);
    },
    dismiss({ key }) {
      void apply(
        { documents: [{ key, value: 'dismissed' }] },
        { deleteDocuments: [key] },
        t.dismissed,
      );
    },
  };
}
