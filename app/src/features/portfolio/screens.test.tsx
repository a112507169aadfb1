import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { Profiler } from 'react';
import { ledgerAtom } from '../../state/ledger';
import { quotesAtom } from '../../state/market';
import { endSession, startSessionAtom } from '../../state/session';
import { documentsAtom, entriesAtom, syncNow } from '../../state/user-data';
import { quoteOf, renderScreen, seedMarket } from '../../testing';
import { layOut, seedLedger } from '../../testing/ledger';
import { sessionOf } from '../../testing/session';
import { AccountFormScreen } from '../broker-accounts/AccountFormScreen';
import { AccountsScreen } from '../broker-accounts/AccountsScreen';
import { EntryFormScreen } from '../entry-form/EntryFormScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { ClosedPositionsScreen } from './ClosedPositionsScreen';
import { HoldingScreen } from './holding/HoldingScreen';
import { HoldingRow } from './overview/HoldingRow';
import { PortfolioScreen } from './overview/PortfolioScreen';

const atoms = getDefaultStore();

const record = (...trades: [kind: string, symbol: string, quantity: string, price: string][]) =>
  seedLedger(
    trades.map(([kind, symbol, quantity, unit_price_usd]) => ({
      kind,
      symbol,
      quantity,
      unit_price_usd,
    })),
  );

beforeEach(() => {
  seedMarket([quoteOf('AAPL', { price: '118', prev_close: '115' }), quoteOf('MSFT')]);
});

test('an empty portfolio invites a first step', async () => {
  const { navigated } = await renderScreen(<PortfolioScreen />);
  fireEvent.press(await screen.findByText('보유 종목 빠르게 입력'));
  expect(navigated).toEqual([{ name: 'EntryForm', params: { kind: 'opening' } }]);
});

test('a newly signed-in device does not call the portfolio empty before its first sync ends', async () => {
  atoms.set(startSessionAtom, sessionOf());
  await renderScreen(<PortfolioScreen />);
  await screen.findByTestId('add-entry');
  expect(screen.queryByTestId('portfolio-empty')).toBeNull();
  await act(syncNow);
  expect(screen.getByTestId('portfolio-empty')).toBeOnTheScreen();
  await act(async () => endSession());
});

test('Portfolio shows totals, allocation and holdings', async () => {
  await record(['buy', 'AAPL', '10', '100'], ['buy', 'AAPL', '10', '120']);
  await renderScreen(<PortfolioScreen />);
  await layOut('holdings-list');
  expect(await screen.findByText('20주 · 평균 $110.00')).toBeOnTheScreen();
  expect(screen.getByTestId('total-value')).toHaveTextContent('$2,360.00');
  expect(screen.getByTestId('total-today')).toHaveTextContent('+$60.00 (+2.61%)');
  expect(screen.getByTestId('allocation-AAPL')).toHaveTextContent('100.0%');
});

test('a tick redraws only the row whose price moved, and does not replay the ledger', async () => {
  await record(['buy', 'AAPL', '1', '100'], ['buy', 'MSFT', '1', '100']);
  const drawn = new Set<string>();
  await renderScreen(
    <>
      {['AAPL', 'MSFT'].map((symbol) => (
        <Profiler key={symbol} id={symbol} onRender={(id) => drawn.add(id)}>
          <HoldingRow symbol={symbol} />
        </Profiler>
      ))}
    </>,
  );
  const ledger = atoms.get(ledgerAtom);
  drawn.clear();
  act(() =>
    atoms.set(quotesAtom, (held) => new Map(held).set('AAPL', quoteOf('AAPL', { price: '119' }))),
  );
  expect(screen.getByTestId('holding-AAPL-value')).toHaveTextContent('$119.00');
  expect([...drawn]).toEqual(['AAPL']);
  expect(atoms.get(ledgerAtom)).toBe(ledger);
});

test('Holding Detail lists entries newest first and flags an oversale', async () => {
  await record(['buy', 'AAPL', '10', '100'], ['sell', 'AAPL', '12', '120']);
  await renderScreen(<HoldingScreen symbol="AAPL" />);
  await layOut('entries-list');
  expect(await screen.findByText('12주 × $120.00')).toBeOnTheScreen();
  expect(screen.getAllByTestId('entry')[0]).toHaveTextContent(/매도/);
  expect(screen.getByTestId('oversale')).toHaveTextContent(/10주보다 많아요/);
});

test('closed positions keep their realised P/L', async () => {
  await record(['buy', 'AAPL', '5', '100'], ['sell', 'AAPL', '5', '140']);
  await renderScreen(<ClosedPositionsScreen />);
  await layOut('closed-list');
  expect(await screen.findByText('+$200.00')).toBeOnTheScreen();
});

test('the form saves nothing until it is right, and once however often Save is pressed', async () => {
  await record();
  await renderScreen(<EntryFormScreen symbol="AAPL" />);
  fireEvent.changeText(await screen.findByTestId('entry-quantity'), '0');
  fireEvent.changeText(screen.getByTestId('entry-unit_price_usd'), '$120');
  fireEvent.press(screen.getByTestId('save-entry'));
  expect(await screen.findByText('0보다 커야 해요.')).toBeOnTheScreen();
  expect(atoms.get(entriesAtom)).toEqual([]);

  fireEvent.changeText(screen.getByTestId('entry-quantity'), '1,250.5');
  // The keypad's own key closes it, and saves nothing.
  expect(screen.getByTestId('entry-quantity')).not.toHaveProp('onSubmitEditing');
  fireEvent.press(screen.getByTestId('save-entry'));
  fireEvent.press(screen.getByTestId('save-entry'));
  await waitFor(() => expect(atoms.get(entriesAtom)).toMatchObject([{ quantity: '1250.5' }]));
});

test('History says what to do when there is none', async () => {
  await record();
  await renderScreen(<HistoryScreen />);
  expect(await screen.findByText('아직 보여 드릴 추이가 없어요')).toBeOnTheScreen();
});

test('the word for an account appears only once a broker is added', async () => {
  await renderScreen(
    <>
      <AccountsScreen />
      <AccountFormScreen />
    </>,
  );
  expect(await screen.findByTestId('brokers')).not.toHaveTextContent(/계좌/);
  fireEvent.press(screen.getByTestId('broker-toss'));
  fireEvent.press(screen.getByTestId('save-broker'));
  await waitFor(() => expect(screen.getByTestId('brokers')).toHaveTextContent(/계좌.*토스증권/));
  expect([...atoms.get(documentsAtom).values()]).toMatchObject([{ broker: 'toss' }]);
});
