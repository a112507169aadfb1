import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { foregroundAtom, onlineAtom } from '../../../state/network';
import { Room, type RoomState } from './room';
import { transport } from './transport';

/** The room, connected only while someone can see it. */
export function useRoom(): [Room, RoomState] {
  const [room] = useState(() => new Room(transport));
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(foregroundAtom);
  const isOnline = useAtomValue(onlineAtom);

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    room.enter();
    return () => {
      room.leave();
    };
    // A change of network kills a socket without a word, so it is replaced then too.
  }, [room, isFocused, isForeground, isOnline]);

  return [room, useSyncExternalStore(room.subscribe, room.getState)];
}
