import type { Feature } from '../../navigation';
import { HistoryScreen } from './HistoryScreen';

export const history: Feature = {
  screens: { History: { path: 'history', component: HistoryScreen } },
};
