import { refreshMarket } from '../state/market';
import { syncNow } from '../state/user-data';
import { useRefresh } from '../ui';

/** A refresh of both the prices and the user's records. */
export function useFullRefresh(): ReturnType<typeof useRefresh> {
  return useRefresh(() => Promise.all([refreshMarket(), syncNow()]));
}
