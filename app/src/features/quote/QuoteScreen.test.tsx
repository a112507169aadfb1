import { fireEvent, screen } from '@testing-library/react-native';
import { appleInPreMarket, renderScreen, seedMarket, serve, setClock } from '../../testing';
import { QuoteScreen } from './QuoteScreen';

test('Quote Detail shows the day, the extended price and its two actions', async () => {
  seedMarket([appleInPreMarket]);
  setClock('2027-01-05T12:30:00Z');
  const candle = { t: '2027-01-04T14:30:00Z', o: '99', h: '101', l: '98', c: '100', v: 5 };
  serve('GET /candles', { symbol: 'AAPL', interval: '5m', candles: [candle], stale: false });
  const { navigated } = await renderScreen(<QuoteScreen symbol="aapl" />);

  const layout = { width: 358, height: 280 };
  fireEvent(await screen.findByTestId('candle-chart'), 'layout', { nativeEvent: { layout } });
  expect(await screen.findByLabelText('애플 1일 캔들 차트')).toHaveAccessibilityValue({
    text: '1월 4일 23:30, 시가 $99.00, 고가 $101.00, 저가 $98.00, 종가 $100.00, 거래량 5',
  });
  expect(screen.getByTestId('quote-change')).toHaveTextContent('+$2.00 (+2.04%)');
  expect(screen.getByTestId('quote-extended')).toHaveTextContent('프리마켓21:20$101.00+1.00%');
  expect(screen.getByTestId('quote-figures')).toHaveTextContent(/시가\$99.00고가—.*2억 1,480만/);

  fireEvent.press(screen.getByText('관심종목 추가'));
  await screen.findByText('관심종목 해제');
  fireEvent.press(screen.getByText('매수 기록'));
  expect(navigated).toMatchObject([{ name: 'EntryForm', params: { symbol: 'AAPL' } }]);
});

test('an unknown symbol offers a search, and nothing that cannot be done', async () => {
  seedMarket([]);
  const refusal = JSON.stringify({ code: 'unknown_symbol', message: '' });
  serve('GET /candles', () => new Response(refusal, { status: 404 }));
  const { navigated } = await renderScreen(<QuoteScreen symbol="NOSUCH" />);
  fireEvent.press(await screen.findByText('다른 종목 찾기'));
  expect(navigated).toMatchObject([{ name: 'SymbolSearch' }]);
  expect(screen.queryByTestId(/^(range-|quote-record)/)).toBeNull();
});
