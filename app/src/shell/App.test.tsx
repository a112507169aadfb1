import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { languageChoiceAtom } from '../state/preferences';
import { renderScreen, seedMarket } from '../testing';
import { Text } from '../ui';
import { App } from './App';
import { BackgroundBoundary, RESTART_MS } from './BackgroundBoundary';
import { ScreenBoundary } from './ScreenBoundary';

test('the whole app opens on Market, and every tab draws', async () => {
  seedMarket([]);
  getDefaultStore().set(languageChoiceAtom, 'en');
  await renderAsync(<App />);
  for (const name of ['Market', 'Watchlist', 'Portfolio', 'News', 'Chat']) {
    fireEvent.press(await screen.findByTestId(`tab-${name}`));
    await screen.findByRole('heading', { name });
    expect(screen.queryByTestId('crash')).toBeNull();
  }
});

describe('a crash', () => {
  let isBroken, log;
  function Fragile() {
    if (isBroken) throw new Error('Broken for the test');
    return <Text>mended</Text>;
  }
  beforeEach(() => {
    isBroken = true;
    log = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => {
    log.mockRestore();
    jest.useRealTimers();
  });

  test('in a screen offers a retry', async () => {
    await renderScreen(
      <ScreenBoundary>
        <Fragile />
      </ScreenBoundary>,
    );
    isBroken = false;
    fireEvent.press(screen.getByText('다시 시도'));
    expect(screen.getByText('mended')).toBeOnTheScreen();
  });

  test('in background work leaves the screen, and the work starts again', () => {
    jest.useFakeTimers();
    render(
      <>
        <Text>screen</Text>
        <BackgroundBoundary>
          <Fragile />
        </BackgroundBoundary>
      </>,
    );
    expect(screen.getByText('screen')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(RESTART_MS));
    isBroken = false;
    act(() => jest.advanceTimersByTime(RESTART_MS));
    expect(screen.getByText('mended')).toBeOnTheScreen();
  });
});
