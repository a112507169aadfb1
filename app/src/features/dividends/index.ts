import type { Feature } from '../../navigation';
import { DividendsLink } from './DividendsLink';
import { DividendsScreen } from './DividendsScreen';

export const dividends: Feature = {
  screens: { Dividends: { path: 'dividends', component: DividendsScreen } },
  sections: { portfolio: DividendsLink },
};
