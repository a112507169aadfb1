import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useMessages } from '../../i18n';
import { feedStateAtom, startFeed } from '../../state/market';
import { toast } from '../../ui';

/** Keeps prices coming, and says so once each time that they fall behind. */
export function MarketFeed(): null {
  const t = useMessages('market');
  const isDelayed = useAtomValue(feedStateAtom) === 'delayed';
  useEffect(startFeed, []);
  useEffect(() => {
    if (isDelayed) toast(t.quotesDelayed, { id: 'quotes-delayed' });
  }, [isDelayed, t]);
  return null;
}
