import type { Feature } from '../../navigation';
import { QuoteScreen } from './QuoteScreen';

export const quote: Feature = {
  screens: { QuoteDetail: { path: 'quote/:symbol', component: QuoteScreen } },
};
