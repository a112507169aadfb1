import Newspaper from 'lucide-react-native/icons/newspaper';
import type { Feature } from '../../navigation';
import { NewsDetailScreen } from './NewsDetailScreen';
import { NewsScreen } from './NewsScreen';
import { SymbolNews } from './SymbolNews';

export const news: Feature = {
  tab: { name: 'News', path: 'news', icon: Newspaper, component: NewsScreen },
  screens: { NewsDetail: { path: 'news/:id', component: NewsDetailScreen } },
  sections: { quoteDetail: SymbolNews },
};
