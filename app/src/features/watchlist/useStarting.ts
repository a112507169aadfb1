import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';

import { userDataStatusAtom, watchlistAtom } from '../../state/user-data';

/**
 * True while the watchlist is empty, and on until the user leaves the screen:
 * suggestions must not vanish from under a thumb that has added only the first.
 */
export function useStarting(): boolean {
  const isReady = useAtomValue(userDataStatusAtom) === 'ready';
  const isEmpty = useAtomValue(watchlistAtom).length === 0 && isReady;
  const [wasEmpty, setWasEmpty] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) setWasEmpty(true);
    }, [isEmpty]),
  );
  useFocusEffect(
    useCallback(
      () => () => {
        setWasEmpty(false);
      },
      [],
    ),
  );
  return isEmpty || wasEmpty;
}
