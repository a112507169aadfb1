import type * as Plots from './plots';

export function loadPlots(): Promise<typeof Plots> {
  return import('./plots');
}
