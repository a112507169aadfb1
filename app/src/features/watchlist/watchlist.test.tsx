import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { Profiler } from 'react';
import { refreshMarket } from '../../state/market';
import { currencyAtom } from '../../state/preferences';
import { endSession, startSessionAtom } from '../../state/session';
import { syncNow, userDataStatusAtom, useUserDataActions as userData } from '../../state/user-data';
import {
  appleInPreMarket,
  quoteOf,
  renderScreen,
  seedMarket,
  serve,
  setClock,
} from '../../testing';
import { sessionOf } from '../../testing/session';
import { QuoteRow } from './QuoteRow';
import { WatchlistScreen } from './WatchlistScreen';

beforeEach(() => getDefaultStore().set(currencyAtom, 'USD'));

afterEach(() =>
  act(async () => {
    for (const symbol of ['AAPL', 'TSLA']) await userData().removeSymbol(symbol);
  }),
);

test('a watchlist row converts to won, and drops an extended price once it is old', async () => {
  seedMarket([appleInPreMarket]);
  setClock('2027-01-05T12:30:00Z');
  await renderScreen(<WatchlistScreen />, { language: 'en' });
  await screen.findByText('Add your first stock');
  fireEvent.press(screen.getByTestId('popular-AAPL'));

  const row = await screen.findByTestId('watch-row-AAPL');
  expect(row).toHaveTextContent('AppleAAPL$100.00+2.04%Pre$101.00+1.00%');
  fireEvent.press(screen.getByTestId('currency-KRW'));
  expect(row).toHaveTextContent(/₩135,000\+2.04%Pre₩136,350/);

  setClock('2027-01-05T21:00:00Z');
  expect(within(row).queryByText('Pre')).toBeNull();
});

test('the watchlist is reordered and trimmed without a gesture', async () => {
  seedMarket([]);
  for (const symbol of ['AAPL', 'TSLA']) await userData().addSymbol(symbol);
  await renderScreen(<WatchlistScreen />, { language: 'en' });
  const order = () =>
    screen.getAllByTestId(/^watch-row-[A-Z]+$/).map(({ props }) => props.testID.slice(10));
  fireEvent.press(await screen.findByText('Edit'));

  fireEvent.press(await screen.findByTestId('watch-move-TSLA'));
  fireEvent.press(screen.getByText('Move to top'));
  await waitFor(() => expect(order()).toEqual(['TSLA', 'AAPL']));

  fireEvent.press(screen.getByTestId('watch-remove-TSLA'));
  await waitFor(() => expect(order()).toEqual(['AAPL']));
  fireEvent.press(await screen.findByText('Undo'));
  await waitFor(() => expect(order()).toEqual(['TSLA', 'AAPL']));
});

test('a tick re-renders only the row whose price changed', async () => {
  const symbols = ['AAPL', 'MSFT', 'NVDA'];
  const serveApple = (price: string) =>
    serve('GET /quotes', {
      provider: 'sample',
      revision: 1,
      unpriced: [],
      quotes: symbols.map((symbol) => quoteOf(symbol, symbol === 'AAPL' ? { price } : {})),
    });
  const rendered = new Set<string>();
  seedMarket(symbols.map((symbol) => quoteOf(symbol)));
  await renderScreen(
    <>
      {symbols.map((symbol) => (
        <Profiler key={symbol} id={symbol} onRender={(id) => rendered.add(id)}>
          <QuoteRow symbol={symbol} />
        </Profiler>
      ))}
    </>,
  );
  await act(refreshMarket);
  rendered.clear();

  serveApple('101');
  await act(refreshMarket);

  expect(screen.getByTestId('watch-price-AAPL')).toHaveTextContent('$101.00');
  expect([...rendered]).toEqual(['AAPL']);
});

test('sample prices are gone once the server serves real ones', async () => {
  seedMarket([appleInPreMarket]);
  await renderScreen(<QuoteRow symbol="AAPL" />);
  await act(refreshMarket);
  expect(screen.getByTestId('watch-price-AAPL')).toHaveTextContent('$100.00');

  const real = { provider: 'yahoo', stale: true };
  serve('GET /market', { ...real, now: '2027-01-05T16:00:00Z', extra_closures: [], indices: [] });
  serve('GET /quotes', { ...real, revision: 2, quotes: [], unpriced: ['AAPL'] });
  await act(refreshMarket);
  expect(screen.getByTestId('watch-price-AAPL')).toHaveTextContent('—');

  seedMarket([]);
  await act(refreshMarket);
});

test('a newly signed-in device invites a first stock only once its first sync ends', async () => {
  getDefaultStore().set(startSessionAtom, sessionOf());
  await renderScreen(<WatchlistScreen />, { language: 'en' });
  await waitFor(() => expect(getDefaultStore().get(userDataStatusAtom)).toBe('ready'));
  expect(screen.queryByText('Add your first stock')).toBeNull();
  expect(screen.queryByTestId('popular-AAPL')).toBeNull();
  await act(syncNow);
  expect(screen.getByText('Add your first stock')).toBeOnTheScreen();
  await act(async () => endSession());
});
