import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { Profiler } from 'react';
import { RefreshControl } from 'react-native';

import { MarketScreen } from '../features/market/MarketScreen';
import { QuoteScreen } from '../features/quote/QuoteScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { QuoteRow } from '../features/watchlist/QuoteRow';
import { WatchlistScreen } from '../features/watchlist/WatchlistScreen';
import { marketMinuteAtom, refreshMarket } from '../state/market';
import { currencyAtom, languageChoiceAtom } from '../state/preferences';
import { useUserDataActions as userData } from '../state/user-data';
import { quoteOf, renderScreen, seedMarket, serve } from '../testing';
import { Text } from '../ui';
import { App } from './App';
import { ScreenBoundary } from './ScreenBoundary';

const store = getDefaultStore();
const english = { language: 'en' } as const;

function setClock(instant: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
  act(() => store.set(marketMinuteAtom, Date.parse(instant)));
}

function nasdaq(source: 'INDEX' | 'FUTURES', symbol: string, level: string) {
  const movement = { change: '118.5', change_pct: '0.55', as_of: '2027-01-05T16:00:00Z' };
  return { code: 'NASDAQ', source, symbol, level, delay_minutes: 0, ...movement } as const;
}

const cash = nasdaq('INDEX', '^IXIC', '19000');
const futures = nasdaq('FUTURES', 'NQ=F', '21482.25');
const apple = quoteOf('AAPL', {
  price: '100',
  prev_close: '98',
  change: '2',
  change_pct: '2.0408',
  open: '99',
  volume: 214_800_000,
  ext_price: '101',
  ext_session: 'PRE',
  ext_change_pct: '1',
  ext_as_of: '2027-01-05T12:20:00Z',
});

beforeEach(() => store.set(currencyAtom, 'USD'));

afterEach(async () => {
  jest.spyOn(Date, 'now').mockRestore();
  await act(async () => {
    for (const symbol of ['AAPL', 'TSLA']) await userData().removeSymbol(symbol);
  });
});

test('Market switches between the index and its futures by the clock', async () => {
  seedMarket([], { indices: [{ code: 'NASDAQ', cash, futures }] });
  setClock('2027-01-05T12:20:00Z');
  const { navigated } = await renderScreen(<MarketScreen />);
  expect(screen.getByTestId('next-session')).toHaveTextContent('정규장 오늘 23:30 · 2시간 10분 뒤');
  expect(screen.getByTestId('index-NASDAQ')).toHaveTextContent(/선물나스닥 10021,482.25/);
  expect(screen.getByTestId('fx')).toHaveTextContent(/₩1,350.00−4.20 \(−0.31%\)/);

  setClock('2027-01-05T14:30:00Z');
  expect(screen.getByTestId('index-NASDAQ')).toHaveTextContent(/지수종합19,000.00/);
  fireEvent.press(screen.getByTestId('index-NASDAQ'));
  expect(navigated).toMatchObject([{ name: 'QuoteDetail', params: { symbol: '^IXIC' } }]);
});

test('the badge names the quote that is shown when the right one is missing', async () => {
  seedMarket([], { indices: [{ code: 'NASDAQ', cash: null, futures }] });
  setClock('2027-01-05T16:00:00Z');
  await renderScreen(<MarketScreen />, english);
  expect(screen.getByTestId('source-NASDAQ')).toHaveTextContent('Futures');
});

test('pulling Market down fetches it again', async () => {
  seedMarket([], { indices: [{ code: 'NASDAQ', cash, futures: null }] });
  await renderScreen(<MarketScreen />);
  serve('GET /market', {
    provider: 'sample',
    now: '2027-01-05T16:00:00Z',
    extra_closures: [],
    indices: [{ code: 'NASDAQ', cash: { ...cash, level: '19100' } }],
  });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await screen.findByText('19,100.00');
});

test('a watchlist row converts to won, and drops an extended price once it is old', async () => {
  seedMarket([apple]);
  setClock('2027-01-05T12:30:00Z');
  await renderScreen(<WatchlistScreen />, english);
  await screen.findByText('Add your first stock');
  fireEvent.press(screen.getByTestId('popular-AAPL'));

  const row = await screen.findByTestId('watch-row-AAPL');
  expect(row).toHaveTextContent('AppleAAPL$100.00+2.04%Pre$101.00 +1.00%');
  fireEvent.press(screen.getByTestId('currency-KRW'));
  expect(row).toHaveTextContent(/₩135,000\+2.04%Pre₩136,350/);

  setClock('2027-01-05T21:00:00Z');
  expect(within(row).queryByText('Pre')).toBeNull();
});

test('the watchlist is reordered and trimmed without a gesture', async () => {
  seedMarket([]);
  for (const symbol of ['AAPL', 'TSLA']) await userData().addSymbol(symbol);
  await renderScreen(<WatchlistScreen />, english);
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
  seedMarket([apple]);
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

test('Symbol Search adds a stock, and then shows a check mark', async () => {
  serve('GET /symbols', {
    items: [{ symbol: 'TSLA', name: 'Tesla', name_ko: '테슬라', exchange: 'NASDAQ' }],
  });
  await renderScreen(<SearchScreen />);
  fireEvent.changeText(screen.getByTestId('search-input'), 'ㅌㅅㄹ');
  fireEvent.press(await screen.findByLabelText('TSLA 관심종목에 추가'));
  await screen.findByLabelText('TSLA 관심종목에 있음');
});

test('Quote Detail shows the day, the extended price and its two actions', async () => {
  seedMarket([apple]);
  setClock('2027-01-05T12:30:00Z');
  const candle = { t: '2027-01-04T14:30:00Z', o: '99', h: '101', l: '98', c: '100', v: 5 };
  serve('GET /candles', { symbol: 'AAPL', interval: '5m', candles: [candle], stale: false });
  const { navigated } = await renderScreen(<QuoteScreen symbol="aapl" />);

  const layout = { width: 358, height: 280 };
  fireEvent(await screen.findByTestId('candle-chart'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText(/AAPL 1일 캔들 차트/);
  expect(screen.getByTestId('quote-change')).toHaveTextContent('+$2.00 (+2.04%)');
  expect(screen.getByTestId('quote-extended')).toHaveTextContent('프리마켓21:20$101.00+1.00%');
  expect(screen.getByTestId('quote-figures')).toHaveTextContent(/시가\$99.00고가—.*2억 1,480만/);

  fireEvent.press(screen.getByText('관심종목 추가'));
  await screen.findByText('관심종목 해제');
  fireEvent.press(screen.getByText('매수 기록'));
  expect(navigated).toMatchObject([{ name: 'EntryForm', params: { symbol: 'AAPL' } }]);
});

test('a screen that crashes offers a retry', async () => {
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken for the test');
    return <Text>mended</Text>;
  }
  const log = jest.spyOn(console, 'error').mockImplementation();
  await renderScreen(
    <ScreenBoundary>
      <Fragile />
    </ScreenBoundary>,
    english,
  );
  log.mockRestore();

  isBroken = false;
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByText('mended')).toBeOnTheScreen();
});

test('the whole app opens on Market, and every tab draws', async () => {
  seedMarket([]);
  store.set(languageChoiceAtom, 'en');
  await renderAsync(<App />);
  for (const name of ['Market', 'Watchlist', 'Portfolio', 'News', 'Chat']) {
    fireEvent.press(await screen.findByTestId(`tab-${name}`));
    await screen.findByRole('heading', { name });
    expect(screen.queryByTestId('crash')).toBeNull();
  }
});
