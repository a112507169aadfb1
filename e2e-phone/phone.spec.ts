import detoxSession from 'detox/internals.js';
import { openBrowserDevice } from '../e2e/acceptance/browser-device';
import { scenarios } from '../e2e/acceptance/scenarios';
import { test } from '../e2e/support/browser-test';
import { startServer } from '../e2e/support/server';
import { openPhoneDevice } from './phone-device';
import { startRelay } from './relay';

test.beforeAll(() => detoxSession.init());
test.afterAll(() => detoxSession.cleanup());

for (const scenario of scenarios) {
  test(scenario.name, async ({ browser, server }) => {
    const relay = await startRelay(server.port);
    const stops: (() => Promise<unknown>)[] = [relay.stop];

    // Detox cannot set a simulator's clock, but the app follows a development server's.
    const moveClock = async (instant: string) => {
      const moved = await startServer({ env: { START_TIME: instant } });
      stops.push(() => moved.stop());
      relay.retarget(moved.port);
    };

    // Detox drives one simulator at a time, so a scenario's further devices are browsers.
    let opened = 0;
    const openDevice = async () => {
      if (opened++ === 0) return openPhoneDevice(relay, moveClock);
      const context = await browser.newContext({ locale: 'en-US' });
      stops.push(() => context.close());
      return openBrowserDevice(context, `${server.url}/app/`);
    };

    try {
      await scenario.run({ server, openDevice });
    } finally {
      await Promise.all(stops.map((stop) => stop()));
    }
  });
}
