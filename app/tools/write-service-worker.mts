import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import canvasKit from 'canvaskit-wasm/package.json' with { type: 'json' };
import { generateSW, type RuntimeCaching } from 'workbox-build';

type Plugin = NonNullable<NonNullable<RuntimeCaching['options']>['plugins']>[number];

const dist = fileURLToPath(new URL('../dist/', import.meta.url));
const page = await readFile(`${dist}index.html`, 'utf8');
const firstScripts = [...page.matchAll(/<script src="\/app\/([^"]+)"/g)].flatMap(
  ([, path]) => path ?? [],
);

// A weak signal hangs, and a proxy answers for a server that is down. Workbox copies these
// functions into the worker as text, so they use nothing from this file.
const giveUpOnBadNetwork: Plugin = {
  requestWillFetch: async ({ request }) =>
    new Request(request, { signal: AbortSignal.timeout(4000) }),
  fetchDidSucceed: async ({ response }) =>
    response.status < 500 ? response : Promise.reject(new Error(response.statusText)),
};

// Charts and importers are saved when first used, and all the rest at once.
const { warnings } = await generateSW({
  swDest: `${dist}service-worker.js`,
  globDirectory: dist,
  globPatterns: [
    'index.html',
    'manifest.json',
    'fonts/*.woff2',
    'icons/*',
    '**/EditableList-*.js',
    ...firstScripts,
  ],
  dontCacheBustURLsMatching: /^_expo\//,
  maximumFileSizeToCacheInBytes: 10_000_000,
  directoryIndex: null,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  runtimeCaching: [
    {
      // The server's page comes first, so that a new release shows on the next visit.
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { plugins: [giveUpOnBadNetwork], precacheFallback: { fallbackURL: 'index.html' } },
    },
    {
      urlPattern: /\/app\/(_expo|assets)\//,
      handler: 'CacheFirst',
      options: { cacheName: 'later-code', expiration: { maxEntries: 30 } },
    },
    {
      urlPattern: /\/app\/canvaskit\.wasm$/,
      handler: 'CacheFirst',
      options: { cacheName: `canvaskit-${canvasKit.version}` },
    },
  ],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
