import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { Feature } from '../../navigation';
import { ClosedPositionsScreen } from './ClosedPositionsScreen';
import { DemoPortfolio } from './demo/DemoPortfolio';
import { HoldingScreen } from './holding/HoldingScreen';
import { PortfolioScreen } from './overview/PortfolioScreen';

export const portfolio: Feature = {
  tab: { name: 'Portfolio', path: 'portfolio', icon: ChartPie, component: PortfolioScreen },
  screens: {
    HoldingDetail: { path: 'holding/:symbol', component: HoldingScreen },
    ClosedPositions: { path: 'closed', component: ClosedPositionsScreen },
  },
  Background: DemoPortfolio,
};
