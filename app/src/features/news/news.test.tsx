import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { renderScreen, seedMarket, serve } from '../../testing';
import { layOut } from '../../testing/ledger';
import { NewsDetailScreen } from './NewsDetailScreen';
import { NewsScreen } from './NewsScreen';
import { SymbolNews } from './SymbolNews';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const story = {
  id: 'one',
  title_en: 'Chips rise',
  summary_en: 'Orders held up.',
  title_ko: '반도체주 상승',
  summary_ko: '주문이 줄지 않았어요.',
  translated: true,
  sample: false,
  source: 'Example Markets',
  url: 'https://example.com/one',
  tickers: ['NVDA'],
  published_at: '2026-03-09T14:00:00Z',
};

beforeAll(() => seedMarket([]));

test('the feed shows a card with its source and chip', async () => {
  serve('GET /news', { items: [story], next: null });
  await renderScreen(<NewsScreen />);
  await layOut('news-list');
  expect(await screen.findByTestId('story-one')).toHaveTextContent(/반도체주 상승Example Markets/);
  expect(screen.getByTestId('ticker-chip-NVDA')).toBeOnTheScreen();
});

test("a symbol's headline opens its story", async () => {
  serve('GET /news', { items: [story], next: null });
  const { navigated } = await renderScreen(<SymbolNews symbol="NVDA" />);
  fireEvent.press(await screen.findByText('반도체주 상승'));
  expect(navigated).toMatchObject([{ name: 'NewsDetail', params: { id: 'one' } }]);
});

test('a story shows both languages and opens the original in the in-app browser', async () => {
  serve('GET /news/one', story);
  await renderScreen(<NewsDetailScreen id="one" />);
  expect(await screen.findByText('주문이 줄지 않았어요.')).toBeOnTheScreen();
  expect(screen.getByText('Orders held up.')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('open-original'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/one', expect.anything());
});
