import { act, screen } from '@testing-library/react-native';
import { refreshMarket } from '../state/market';
import { appleInPreMarket, renderScreen, seedMarket, setClock } from '../testing';
import { TickerChip } from './TickerChip';

test('a chip shows the pre-market’s change until the regular session opens', async () => {
  seedMarket([appleInPreMarket]);
  setClock('2027-01-05T14:29:00Z');
  await renderScreen(<TickerChip symbol="AAPL" />);
  await act(refreshMarket);
  expect(screen.getByRole('link')).toHaveTextContent('$AAPL프리+1.00%');

  setClock('2027-01-05T14:30:00Z');
  expect(screen.getByRole('link')).toHaveTextContent('$AAPL+2.04%');
});
