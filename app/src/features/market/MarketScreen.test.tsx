import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderScreen, seedMarket, serve, setClock } from '../../testing';
import { MarketScreen } from './MarketScreen';

function nasdaq(source: 'INDEX' | 'FUTURES', symbol: string, level: string) {
  const movement = { change: '118.5', change_pct: '0.55', as_of: '2027-01-05T16:00:00Z' };
  return { code: 'NASDAQ', source, symbol, level, delay_minutes: 0, ...movement } as const;
}

const cash = nasdaq('INDEX', '^IXIC', '19000');
const futures = nasdaq('FUTURES', 'NQ=F', '21482.25');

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
  await renderScreen(<MarketScreen />, { language: 'en' });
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

test.each([
  ['Thanksgiving', '2026-11-26T14:40:00Z', 'Today is a US market holiday'],
  ['the day after', '2026-11-27T12:00:00Z', 'A short day: regular hours end at 03:00 KST'],
  ['a Saturday', '2026-11-28T14:40:00Z', undefined],
  ['an ordinary night', '2026-12-02T02:00:00Z', undefined],
  ['the eve of a holiday', '2026-11-26T02:00:00Z', undefined],
])('the banner explains unusual hours: %s', async (_day, instant, note) => {
  seedMarket([]);
  setClock(instant);
  await renderScreen(<MarketScreen />, { language: 'en' });
  expect(screen.queryByTestId('unusual-day')?.props.children).toBe(note);
});
