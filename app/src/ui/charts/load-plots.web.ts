import type * as Plots from './plots';

/** Skia throws outside React where WebGL is off, so that is found out first, before 8 MB is fetched. */
function requireWebGl(): void {
  const context = document.createElement('canvas').getContext('webgl2');
  if (context === null) throw new Error('WebGL is unavailable');
  context.getExtension('WEBGL_lose_context')?.loseContext();
}

/** Skia's modules read CanvasKit as they load, so it has to be running before they are imported. */
export async function loadPlots(): Promise<typeof Plots> {
  requireWebGl();
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/app/${file}` });
  return import('./plots');
}
