import { answerOf, type Schemas } from '@seohak/contract';
import { onTestFinished } from 'vitest';
import { startOutsideService } from './outside-service';
import { type ServerOptions, startServer, type TestServer } from './server';

/** A live-mode server whose outside world is `answer`. Both stop when the test ends. */
export async function startLiveNews(
  answer: Parameters<typeof startOutsideService>[0],
  env: ServerOptions['env'] = {},
) {
  const outside = await startOutsideService(answer);
  const settings = { MARKET_PROVIDER: 'yahoo', UPSTREAM_URL: outside.url, ...env };
  const start = async (databaseUrl?: string) => {
    const server = await startServer({ env: settings, databaseUrl });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  };
  onTestFinished(outside.stop);
  const server = await start();
  return {
    server,
    callsTo: (host: string) => outside.calls.filter((call) => call.url.host === host),
    startAnother: () => start(server.databaseUrl),
  };
}

/** Every page of the feed. */
export async function allNews(server: TestServer, symbols?: string) {
  const items: Schemas['NewsItem'][] = [];
  let before: string | undefined;
  do {
    const page = await answerOf(
      server.api.GET('/news', { params: { query: { symbols, before } } }),
    );
    items.push(...page.items);
    before = page.next ?? undefined;
  } while (before);
  return items;
}
