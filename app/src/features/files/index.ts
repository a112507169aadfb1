import type { Feature } from '../../navigation';
import { lazyScreen } from '../../ui';

// One chunk for both: what two lazy chunks share, Metro moves into the first screen's bundle.
const load = (): Promise<typeof import('./screens')> => import('./screens');

export const files: Feature = {
  screens: {
    Import: {
      path: 'import',
      component: lazyScreen(async () => (await load()).ImportScreen),
    },
    Export: {
      path: 'export',
      component: lazyScreen(async () => (await load()).ExportScreen),
    },
  },
};
