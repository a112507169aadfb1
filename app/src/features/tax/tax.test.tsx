import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { taxBookAtom } from '../../state/ledger';
import { marketMinuteAtom, quotesAtom } from '../../state/market';
import { documentsAtom } from '../../state/user-data';
import { quoteOf, renderScreen, seedMarket } from '../../testing';
import { layOut, seedLedger } from '../../testing/ledger';
import { LinesScreen } from './lines/LinesScreen';
import { TaxScreen } from './summary/TaxScreen';
import { TypedAmountScreen } from './typed/TypedAmountScreen';
import { WhatIfScreen } from './what-if/WhatIfScreen';

const atoms = getDefaultStore();

const trade = (kind: string, purchased_on: string, ...numbers: string[]) => {
  const [quantity = null, unit_price_usd = null, base_rate = null, fee_usd = null] = numbers;
  return { kind, purchased_on, quantity, unit_price_usd, base_rate, fee_usd };
};

const NVDA_STORY = [
  trade('buy', '2024-03-04', '20', '850', '1335.70', '42.50'),
  trade('buy', '2024-05-29', '10', '1100', '1376.50', '27.50'),
  { kind: 'split', purchased_on: '2024-06-10', ratio_new: 10, ratio_old: 1 },
  trade('sell', '2024-12-03', '250', '140', '1413.00', '88.48'),
];

const see = (testID: string, text: string) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false }));
const press = async (testID: string) => fireEventAsync.press(await screen.findByTestId(testID));

beforeEach(() => {
  atoms.set(marketMinuteAtom, Date.parse('2024-12-10T15:00:00Z'));
  seedMarket([quoteOf('NVDA', { price: '100' })]);
});

test('the tax is shown, and the broker is asked for once', async () => {
  await seedLedger(NVDA_STORY);
  const { navigated } = await renderScreen(<TaxScreen />);
  await see('tax-national', '₩3,295,320');
  await see('tax-local', '₩329,530');
  expect(screen.getByText('2025년 6월 2일까지')).toBeOnTheScreen();

  await press('choose-broker');
  await press('broker-nh');
  await press('method-average');
  await see('tax-national', '₩3,042,150');
  expect(screen.queryByTestId('choose-broker')).toBeNull();

  await press('tax-export');
  expect(navigated).toMatchObject([{ name: 'Export', params: { year: '2024' } }]);
});

test('a loss worth realising follows the price, and a tick matches no lots again', async () => {
  await seedLedger(NVDA_STORY);
  await renderScreen(<TaxScreen />);
  // 50 shares that cost ₩7,570,750 and ₩18,926 in fees, at $100 × 1,350.
  await see('loss-NVDA', '손실 ₩839,676 실현');
  await see('loss-NVDA', '−₩184,730');
  const book = atoms.get(taxBookAtom);
  act(() => atoms.set(quotesAtom, new Map([['NVDA', quoteOf('NVDA', { price: '140' })]])));
  await waitFor(() => expect(screen.queryByTestId('loss-NVDA')).toBeNull());
  expect(atoms.get(taxBookAtom)).toBe(book);
});

test('a missing rate leaves the tax unknown, with its cause', async () => {
  await seedLedger([
    trade('buy', '2024-03-04', '1', '100'),
    trade('sell', '2024-04-01', '1', '200', '1300'),
  ]);
  await renderScreen(<TaxScreen />, { language: 'en' });
  await see('tax-missingRate', 'no base rate');
  await see('tax-total', '—');
});

test('every line of a sale is listed', async () => {
  await seedLedger(NVDA_STORY);
  await renderScreen(<LinesScreen year="2024" />);
  await layOut('tax-lines');
  await see('lines-gain', '₩18,976,634');
  expect(await screen.findByText('+₩16,700,315')).toBeOnTheScreen();
  expect(await screen.findByText('+₩2,276,319')).toBeOnTheScreen();
});

test('what if: the shares that fit in the allowance, and more than are held', async () => {
  await seedLedger([trade('buy', '2024-03-04', '100', '50', '1350')]);
  await renderScreen(<WhatIfScreen />, { language: 'en' });
  await see('what-if-change', '+₩935,000');
  await press('what-if-allowance');
  await see('what-if-gain', '+₩2,497,500');
  await see('what-if-change', '₩0');
  await fireEventAsync.changeText(screen.getByTestId('what-if-quantity'), '101');
  await see('what-if-quantity-error', 'more than you hold');
});

test('a typed amount is checked, and saved with its sign', async () => {
  await seedLedger([]);
  await renderScreen(<TypedAmountScreen year="2024" name="otherGain" />, { language: 'en' });
  await fireEventAsync.changeText(await screen.findByTestId('amount'), '1,5');
  await press('save-amount');
  await see('amount-error', 'whole number');
  await fireEventAsync.changeText(screen.getByTestId('amount'), '１,200,000원');
  await press('amount-minus');
  await press('save-amount');
  await waitFor(() =>
    expect([...atoms.get(documentsAtom)]).toEqual([['tax/year/2024/otherGain', '-1200000']]),
  );
});
