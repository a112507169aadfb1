import { expect, test as base } from '../support/browser-test';
import { START_TIME } from './scene';

/** Chromium logs this by itself for a request that fails or is refused. */
const FAILED_REQUEST = 'Failed to load resource';

/** A test on the scene's evening, with motion off, that fails on any console error. */
export const test = base.extend<{ hasFailingRequests: boolean }>({
  hasFailingRequests: [false, { option: true }],
  serverEnv: { START_TIME },
  reducedMotion: 'reduce',
  context: async ({ context, hasFailingRequests }, provide, testInfo) => {
    testInfo.setTimeout(600_000);
    const errors: string[] = [];
    context.on('weberror', (error) =>
      errors.push(`${error.page()?.url()}: ${error.error().message}`),
    );
    context.on('console', (line) => {
      if (hasFailingRequests && line.text().startsWith(FAILED_REQUEST)) return;
      if (line.type() === 'error') errors.push(`${line.page()?.url()}: ${line.text()}`);
    });
    await provide(context);
    expect(errors).toEqual([]);
  },
});

export { expect };
