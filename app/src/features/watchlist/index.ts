import Star from 'lucide-react-native/icons/star';
import type { Feature } from '../../navigation';
import { Invitation } from './Invitation';
import { WatchlistScreen } from './WatchlistScreen';

export const watchlist: Feature = {
  tab: { name: 'Watchlist', path: 'watchlist', icon: Star, component: WatchlistScreen },
  sections: { market: Invitation },
};
