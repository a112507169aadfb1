import { BLANK_ENTRY, type EntryDraft } from '@seohak/contract';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { documentsAtom, entriesAtom, useUserDataActions } from '../state/user-data';

/** Replaces the user's entries and drops their documents. An entry is a purchase of NVDA unless told. */
export async function seedLedger(entries: Partial<EntryDraft>[]): Promise<void> {
  const atoms = getDefaultStore();
  const actions = renderHook(useUserDataActions).result.current;
  await act(() =>
    actions.save({
      deleteEntries: atoms.get(entriesAtom).map(({ id }) => id),
      deleteDocuments: [...atoms.get(documentsAtom).keys()],
      entries: entries.map((fields, sequence) => ({
        ...BLANK_ENTRY,
        id: actions.newId(),
        kind: 'buy',
        symbol: 'NVDA',
        purchased_on: '2025-03-03',
        sequence,
        ...fields,
      })),
    }),
  );
}

/** A list draws no rows until it has a size. */
export async function layOut(testID: string): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout } });
}
