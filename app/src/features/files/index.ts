import { lazy } from 'react';

import type { Feature } from '../../navigation';

// One chunk for both: what two lazy chunks share, Metro moves into the first screen's bundle.
const load = (): Promise<typeof import('./screens')> => import('./screens');

export const files: Feature = {
  screens: {
    Import: {
      path: 'import',
      component: lazy(async () => ({ default: (await load()).ImportScreen })),
    },
    Export: {
      path: 'export',
      component: lazy(async () => ({ default: (await load()).ExportScreen })),
    },
  },
};
