import { derivedId } from '@seohak/importers/derived-id';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';

import { providerAtom } from '../../state/market';
import { refreshCloses, savedClosesAtom } from '../../state/ledger/reference/closes';
import { refreshRates, serverRatesAtom } from '../../state/ledger/reference/rates';
import { entriesAtom } from '../../state/user-data';
import { userDataActions } from '../../state/user-data/actions';
import { renderScreen, serve } from '../../testing';
import { layOut, seedLedger } from '../../testing/ledger';
import { DividendsScreen } from './DividendsScreen';

const atoms = getDefaultStore();
const HELD = { purchased_on: '2024-06-10', quantity: '300', unit_price_usd: '120' };

function serveDividends(provider: string) {
  atoms.set(providerAtom, provider);
  const dividends = ['2024-06-11', '2024-09-12'].map((date) => ({ date, amount: '0.01' }));
  serve('GET /history/actions', {
    provider,
    pending: [],
    items: [{ symbol: 'NVDA', splits: [], dividends }],
  });
}

test('a known dividend is recorded with one tap, even a double one, or skipped', async () => {
  serveDividends('yahoo');
  await seedLedger([HELD]);
  await renderScreen(<DividendsScreen />);
  await layOut('dividends');
  const button = within(await screen.findByTestId('proposal-NVDA-2024-06-11')).getByTestId(
    'record-proposal',
  );
  fireEvent.press(button);
  fireEvent.press(button);
  expect(await screen.findByTestId('dividends-net')).toHaveTextContent('$2.55');
  expect(atoms.get(entriesAtom).filter(({ kind }) => kind === 'dividend')).toMatchObject([
    { purchased_on: '2024-06-11', amount_usd: '3', tax_usd: '0.45' },
  ]);

  fireEvent.press(screen.getByTestId('dismiss-proposal'));
  await waitFor(() => expect(screen.queryByTestId('proposals')).toBeNull());
  expect(atoms.get(entriesAtom)).toHaveLength(2);
});

describe('the entry of a confirmed proposal', () => {
  const dividends = () => atoms.get(entriesAtom).filter(({ kind }) => kind === 'dividend');

  async function confirm() {
    const before = dividends().length;
    const row = await screen.findByTestId('proposal-NVDA-2024-06-11');
    fireEvent.press(within(row).getByTestId('record-proposal'));
    await waitFor(() => expect(dividends()).toHaveLength(before + 1));
  }

  beforeEach(async () => {
    serveDividends('yahoo');
    await seedLedger([HELD]);
    await renderScreen(<DividendsScreen />);
    await layOut('dividends');
    await confirm();
  });

  test('has the id that any other device gives it', () => {
    expect(dividends()).toMatchObject([{ id: derivedId('dividend/NVDA/2024-06-11/default') }]);
  });

  test('comes back after a deletion', async () => {
    const ids = dividends().map(({ id }) => id);
    await act(() => userDataActions.save({ deleteEntries: ids }));
    await confirm();
    expect(dividends().map(({ id }) => id)).toEqual(ids);
  });

  test('is not overwritten once it has been edited into another dividend', async () => {
    const entries = dividends().map((entry) => ({ ...entry, purchased_on: '2024-09-30' }));
    await act(() => userDataActions.save({ entries }));
    await confirm();
    const dates = dividends().map(({ purchased_on }) => purchased_on);
    expect(dates.sort()).toEqual(['2024-06-11', '2024-09-30']);
  });
});

test('the sample’s dividends are not proposed, and recorded ones count toward ₩20M', async () => {
  serveDividends('sample');
  const paid = { kind: 'dividend', purchased_on: '2024-06-28', amount_usd: '3', tax_usd: '0.45' };
  await seedLedger([HELD, { ...paid, base_rate: '1382.40' }]);
  await renderScreen(<DividendsScreen />, { language: 'en' });
  await layOut('dividends');
  expect(await screen.findByTestId('dividends-income')).toHaveTextContent('₩4,147');
  expect(screen.getByText('Dividends are not proposed from sample data.')).toBeOnTheScreen();
  expect(screen.queryByTestId('proposals')).toBeNull();
});

describe('the device’s reference data', () => {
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
    for (let round = 0; round < 3; round += 1)
      await refreshCloses('alpaca', ['NVDA'], '2024-06-01');
    expect(asked).toEqual(['2024-06-01', '2024-06-07', '2024-06-01', '2024-06-10']);
    expect(atoms.get(savedClosesAtom).get('NVDA')?.values).toEqual([
      '121',
      '120.8',
      null,
      null,
      '121.8',
    ]);
  });
});
