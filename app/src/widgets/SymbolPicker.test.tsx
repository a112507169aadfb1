import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, serve } from '../testing';
import { SymbolPicker } from './SymbolPicker';

async function search(text: string) {
  const onChange = jest.fn();
  await renderScreen(<SymbolPicker label="종목" value="" onChange={onChange} testID="picker" />);
  fireEvent.press(screen.getByTestId('picker'));
  fireEvent.changeText(screen.getByTestId('search-input'), text);
  return onChange;
}

test('picks a symbol that the server found', async () => {
  const found = { symbol: 'ZZZT', name: 'Test Inc.', name_ko: null, exchange: 'NYSE' };
  serve('GET /symbols', { items: [found] });
  const onChange = await search('test');

  fireEvent.press(await screen.findByText('ZZZT · NYSE'));

  expect(onChange).toHaveBeenCalledWith('ZZZT');
  expect(screen.queryByTestId('search-input')).toBeNull();
});

test('searches the symbols on the device when offline, and says so', async () => {
  const onChange = await search('brk-b');

  await screen.findByText(/기기에 저장된 종목에서만/);
  fireEvent.press(screen.getByTestId('search-result-BRK.B'));

  expect(onChange).toHaveBeenCalledWith('BRK.B');
});
