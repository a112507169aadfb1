import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { Feature } from '../../navigation';
import { MarketFeed } from './MarketFeed';
import { MarketScreen } from './MarketScreen';

export const market: Feature = {
  tab: { name: 'Market', path: '', icon: ChartCandlestick, component: MarketScreen },
  Background: MarketFeed,
};
