import { refreshMarket } from '../../../state/market';
import { syncNow } from '../../../state/user-data';
import { useRefresh } from '../../../ui';

export function usePortfolioRefresh(): ReturnType<typeof useRefresh> {
  return useRefresh(() => Promise.all([refreshMarket(), syncNow()]));
}
