import { getDefaultStore } from 'jotai';
import { serve } from '../../../testing';
import { sessionOf } from '../../../testing/session';
import { providerAtom } from '../../market';
import { endSession, startSessionAtom } from '../../session';
import { corporateActionsAtom, refreshActions } from './actions';
import { refreshCloses, savedClosesAtom } from './closes';
import { refreshRates, serverRatesAtom } from './rates';

const atoms = getDefaultStore();

beforeEach(() => atoms.set(providerAtom, 'alpaca'));

/** Serves the answers in turn, and lists the `from` of each request. */
function serveInTurn(path: string, answers: object[]) {
  const asked: (string | null)[] = [];
  serve(
    `GET ${path}`,
    (request) => answers[asked.push(new URL(request.url).searchParams.get('from')) - 1],
  );
  return asked;
}

test('rates grow by the new days, and are replaced when their source changes', async () => {
  const asked = serveInTurn('/history/rates', [
    { source: 'ecb', start: '2024-03-04', values: ['1330', '1331'] },
    { source: 'ecb', start: '2024-03-07', values: ['1333'] },
    { source: 'ecos', start: '2024-03-07', values: ['1335.7'] },
    { source: 'ecos', start: '2024-03-06', values: ['1334', '1335.7'] },
  ]);
  await refreshRates('alpaca');
  await refreshRates('alpaca');
  expect(atoms.get(serverRatesAtom)).toMatchObject({
    source: 'estimated',
    values: ['1330', '1331', null, '1333'],
  });
  await refreshRates('alpaca');
  expect(atoms.get(serverRatesAtom)).toMatchObject({
    source: 'official',
    values: ['1334', '1335.7'],
  });
  expect(asked).toEqual([null, '2024-03-05', '2024-03-07', null]);
  atoms.set(providerAtom, 'sample');
  expect(atoms.get(serverRatesAtom)).toBeNull();
});

test('closes are fetched whole again after a split, and another provider’s are ignored', async () => {
  const splits = [{ date: '2024-06-10', ratio_new: 10, ratio_old: 1 }];
  const answer = (start: string, values: unknown[], known: object[], provider = 'alpaca') => ({
    provider,
    pending: [],
    items: [{ symbol: 'NVDA', start, values, splits: known }],
  });
  const asked = serveInTurn('/history/closes', [
    answer('2024-06-06', ['1210', '1208'], []),
    answer('2024-06-07', ['120.8', null, null, '121.8'], splits),
    answer('2024-06-06', ['121', '120.8', null, null, '121.8'], splits),
    answer('2024-06-10', ['1'], splits, 'sample'),
  ]);
  for (let round = 0; round < 3; round += 1) await refreshCloses('alpaca', ['NVDA'], '2024-06-01');
  expect(asked).toEqual(['2024-06-01', '2024-06-07', '2024-06-01', '2024-06-10']);
  expect(atoms.get(savedClosesAtom).get('NVDA')?.values).toEqual([
    '121',
    '120.8',
    null,
    null,
    '121.8',
  ]);
});

test('after a sign-out, no symbol that was held is remembered or saved again', async () => {
  const answer = (symbol: string) => ({
    provider: 'alpaca',
    pending: [],
    items: [{ symbol, splits: [], dividends: [] }],
  });
  serveInTurn('/history/actions', [answer('NVDA'), answer('KO')]);
  atoms.set(startSessionAtom, sessionOf());
  await refreshActions('alpaca', ['NVDA']);
  expect(atoms.get(corporateActionsAtom)).toHaveLength(1);

  endSession();
  expect(atoms.get(savedClosesAtom).size).toBe(0);
  await refreshActions('alpaca', ['KO']);
  expect(atoms.get(corporateActionsAtom)).toMatchObject([{ symbol: 'KO' }]);
});
