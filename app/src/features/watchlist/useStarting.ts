import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';
import { isArrivingAtom, userDataStatusAtom, watchlistAtom } from '../../state/user-data';

/**
 * Starting lasts while the watchlist is empty and, after `stay`, until the user leaves the screen:
 * suggestions must not vanish from under a thumb that has added only the first.
 */
export function useStarting(): { isStarting: boolean; stay: () => void } {
  const isReady = useAtomValue(userDataStatusAtom) === 'ready';
  const isArriving = useAtomValue(isArrivingAtom);
  const isEmpty = useAtomValue(watchlistAtom).length === 0 && isReady && !isArriving;
  const [isStaying, setStaying] = useState(false);
  useFocusEffect(useCallback(() => () => setStaying(false), []));
  return { isStarting: isEmpty || isStaying, stay: () => setStaying(true) };
}
