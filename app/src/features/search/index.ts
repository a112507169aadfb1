import type { Feature } from '../../navigation';
import { SearchScreen } from './SearchScreen';

export const search: Feature = {
  screens: { SymbolSearch: { path: 'search', component: SearchScreen } },
};
