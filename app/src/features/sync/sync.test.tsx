import type { Change } from '@seohak/contract';
import type { Edits } from '@seohak/sync';
import { purchase } from '@seohak/sync/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { credentialsAtom, startSessionAtom } from '../../state/session';
import { entriesAtom, pendingAtom, syncNow } from '../../state/user-data';
import { userDataActions } from '../../state/user-data/actions';
import { renderScreen, serve } from '../../testing';
import { sessionOf } from '../../testing/session';
import { SyncNotices } from './SyncNotices';

const atoms = getDefaultStore();
const save = (edits: Edits) => userDataActions.save(edits);

async function signInAs(id: string) {
  await act(async () =>
    atoms.set(startSessionAtom, { ...sessionOf({ id }), token: id, identity: id }),
  );
}

function answerPushes(outcome: (change: Change) => object) {
  const head = { checkpoint: null, revision: 0 };
  serve('GET /sync', { ...head, records: [], cursor: 0, server_time: new Date().toISOString() });
  serve('POST /sync', async (request: Request) => {
    const { changes } = (await request.json()) as { changes: Change[] };
    return { ...head, previous_revision: 0, outcomes: changes.map(outcome) };
  });
}

test('refused edits are listed with their reason, and can be discarded', async () => {
  await renderScreen(<SyncNotices />);
  await signInAs('refused');
  answerPushes(() => ({ status: 'refused', code: 'ledger_full' }));
  await act(async () => {
    await save({ entries: [purchase(1), purchase(2, { symbol: 'MSFT' })] });
    await syncNow();
  });

  expect(screen.getByText('반영되지 않은 변경이 2건 있어요')).toBeTruthy();
  fireEvent.press(screen.getByText('확인하기'));
  expect(screen.getByText('MSFT 매수')).toBeTruthy();
  expect(screen.getAllByText('계정에 저장할 수 있는 기록 수를 넘었어요.')).toHaveLength(2);
  fireEvent.press(screen.getByText('모두 버리기'));
  fireEvent.press(screen.getByText('모두 버리기'));
  await waitFor(() => expect(screen.queryByTestId('set-aside-notice')).toBeNull());
});

test("a 401 ends the session and keeps the queue, out of the next account's sight", async () => {
  await renderScreen(<SyncNotices />);
  await signInAs('first');
  const refusal = JSON.stringify({ code: 'unauthorized', message: '' });
  serve('GET /sync', () => new Response(refusal, { status: 401 }));
  await act(() => save({ entries: [purchase(1)] }));
  await waitFor(() => expect(atoms.get(credentialsAtom)).toBeNull());
  expect(atoms.get(entriesAtom)).toEqual([]);

  const sent: Change[] = [];
  answerPushes((change) => {
    sent.push(change);
    return { status: 'saved', current: { version: change.operation_id, record: change.record } };
  });
  await signInAs('second');
  await act(syncNow);
  expect([atoms.get(entriesAtom), sent]).toEqual([[], []]);

  await signInAs('first');
  expect(atoms.get(pendingAtom).entries.size).toBe(1);
  await act(syncNow);
  expect(sent).toMatchObject([{ record: purchase(1) }]);
  expect(atoms.get(pendingAtom).entries.size).toBe(0);
});
