import type { Feature } from '../../navigation';
import { MarketFeed } from './MarketFeed';

export const market: Feature = { Background: MarketFeed };
