import { derivedId } from '@seohak/importers/derived-id';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { providerAtom } from '../../state/market';
import { entriesAtom } from '../../state/user-data';
import { userDataActions } from '../../state/user-data/actions';
import { renderScreen, serve } from '../../testing';
import { layOut, seedLedger } from '../../testing/ledger';
import { DividendsScreen } from './DividendsScreen';

const atoms = getDefaultStore();
const HELD = { purchased_on: '2024-06-10', quantity: '300', unit_price_usd: '120' };

function serveDividends(provider: string, exDates = ['2024-06-11', '2024-09-12']) {
  atoms.set(providerAtom, provider);
  const dividends = exDates.map((date) => ({ date, amount: '0.01' }));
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

test('a dividend of December counts in the year in which the user says it arrived', async () => {
  serveDividends('alpaca', ['2024-12-20']);
  await seedLedger([HELD]);
  await renderScreen(<DividendsScreen />);
  await layOut('dividends');
  fireEvent.press(await screen.findByTestId('record-proposal'));
  fireEvent.press(screen.getByTestId('arrived-january'));
  expect(await screen.findByText('2025년에 받은 배당 (세후)')).toBeOnTheScreen();
  expect(screen.getByTestId('dividends-net')).toHaveTextContent('$2.55');
  expect(screen.queryByTestId('proposals')).toBeNull();
});
