import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, serve } from '../../testing';
import { SearchScreen } from './SearchScreen';

test('Symbol Search adds a stock, and then shows a check mark', async () => {
  serve('GET /symbols', {
    items: [{ symbol: 'TSLA', name: 'Tesla', name_ko: '테슬라', exchange: 'NASDAQ' }],
  });
  await renderScreen(<SearchScreen />);
  fireEvent.changeText(screen.getByTestId('search-input'), 'ㅌㅅㄹ');
  fireEvent.press(await screen.findByLabelText('TSLA 관심종목에 추가'));
  await screen.findByLabelText('TSLA 관심종목에 있음');
});

test.each(['ㅇㅂㄷ', '엔비ㄷ', 'nvid'])('offline, %s still finds a bundled stock', async (text) => {
  await renderScreen(<SearchScreen />);
  fireEvent.changeText(screen.getByTestId('search-input'), text);
  await screen.findByText(/기기에 저장된 종목에서만/);
  expect(screen.getByTestId('search-result-NVDA')).toBeOnTheScreen();
  expect(screen.queryByTestId('search-result-TSLA')).toBeNull();
});
