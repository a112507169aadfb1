import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useMessages } from '../../i18n';
import { foregroundAtom, onlineAtom } from '../../state/network';
import { credentialsAtom } from '../../state/session';
import { storeFailuresAtom, syncNow, userDataStatusAtom } from '../../state/user-data';
import { toast } from '../../ui';

const REFRESH_MS = 15_000;

/** Syncs every 15 seconds in the foreground and on reconnecting, and announces failed saves. */
export function SyncWork(): null {
  const { storeFailed } = useMessages('sync');
  const atoms = useStore();
  const credentials = useAtomValue(credentialsAtom);
  const isForeground = useAtomValue(foregroundAtom);
  // Reading it keeps the store open, whichever screen shows.
  useAtomValue(userDataStatusAtom);

  useEffect(() => {
    if (!credentials || !isForeground) return;
    void syncNow();
    const timer = setInterval(() => void syncNow(), REFRESH_MS);
    const unsubscribe = atoms.sub(onlineAtom, () => {
      if (atoms.get(onlineAtom)) void syncNow();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [atoms, credentials, isForeground]);

  useEffect(
    () => atoms.sub(storeFailuresAtom, () => toast.error(storeFailed)),
    [atoms, storeFailed],
  );

  return null;
}
