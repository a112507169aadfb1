import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { renderScreen, seedMarket, serve } from '../../testing';
import { NewsDetailScreen } from './NewsDetailScreen';
import { NewsScreen } from './NewsScreen';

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

test('a card opens its story', async () => {
  serve('GET /news', { items: [story], next: null });
  const { navigated } = await renderScreen(<NewsScreen />);
  fireEvent(await screen.findByTestId('news-list'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });
  const headline = await screen.findByText('반도체주 상승');
  // The list takes no touches until its rows are measured.
  fireEvent(headline, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 130 } },
  });
  await waitFor(() => {
    fireEvent.press(headline);
    expect(navigated).toMatchObject([{ name: 'NewsDetail', params: { id: 'one' } }]);
  });
});

test('a story shows both languages and opens the original in the in-app browser', async () => {
  serve('GET /news/one', story);
  await renderScreen(<NewsDetailScreen id="one" />);
  expect(await screen.findByText('주문이 줄지 않았어요.')).toBeOnTheScreen();
  expect(screen.getByText('Orders held up.')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('open-original'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/one', expect.anything());
});
