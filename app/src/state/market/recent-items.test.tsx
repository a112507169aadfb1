import { act, screen } from '@testing-library/react-native';
import { renderScreen, seedMarket } from '../../testing';
import { Text } from '../../ui';
import { queryClient } from '../api';
import { providerCache, recentItems, refreshMarket } from '.';

const useLetters = recentItems<string>('letters', 3, (letter) => letter.toLowerCase());

function Letters({ fetched }: { fetched?: string[] }) {
  return <Text>{useLetters(fetched)?.join('')}</Text>;
}

/** Draws as a new launch would, with nothing in memory. */
async function launch(fetched: string[] | undefined, kept: string) {
  queryClient.clear();
  await renderScreen(<Letters fetched={fetched} />);
  await screen.findByText(kept);
  await screen.unmountAsync();
}

test('the device keeps the items fetched last, each once, until the provider changes', async () => {
  seedMarket([]);
  await act(refreshMarket);
  await launch(['a', 'b'], 'ab');
  await launch(['c', 'B'], 'cBa');
  await launch(['d'], 'dcB');
  await launch(undefined, 'dcB');

  seedMarket([], { provider: 'yahoo' });
  await act(refreshMarket);
  expect(await providerCache('letters').read('sample')).toBeUndefined();
});
