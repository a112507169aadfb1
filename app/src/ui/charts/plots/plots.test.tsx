import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing';
import { CandlePlot, DonutPlot, HistoryPlot } from '.';

test('the charts draw, and a screen reader can step the crosshair', async () => {
  const size = { width: 300, height: 200 };
  const day = { open: 102, high: 105, low: 99, volume: 5 };
  await renderScreen(
    <>
      <DonutPlot {...size} slices={[{ label: 'AAPL', share: 1, color: 'blue' }]} />
      <HistoryPlot
        {...size}
        label="history"
        lines={[{ values: [1, null, 3], color: 'red', shape: 'area' }]}
        formatValue={String}
        formatDay={String}
        read={(index) => ({ title: `day ${index}` })}
      />
      <CandlePlot
        {...size}
        label="candles"
        candles={[100, 104].map((close, time) => ({ ...day, time, close }))}
        previousClose={101}
        averageCost={{ price: 40, label: 'average' }}
        trades={[{ time: 0, side: 'buy' }]}
        formatPrice={(price) => `$${price}`}
        timeMarks={[]}
        read={({ time, close }) => ({
          title: `at ${time}`,
          figures: [{ label: 'Close', value: `$${close}` }],
        })}
      />
    </>,
  );
  expect(screen.getByText('↓ average $40')).toBeOnTheScreen();
  expect(screen.getByLabelText('history')).toHaveAccessibilityValue({ text: 'day 2' });
  fireEvent(screen.getByLabelText('candles'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByTestId('crosshair')).toHaveTextContent('at 0Close$100');
});
