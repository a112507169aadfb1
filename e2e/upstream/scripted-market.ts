import { onTestFinished } from 'vitest';
import { marketClient } from '../support/market-client';
import { type OutsideCall, startOutsideService } from '../support/outside-service';
import { type ServerOptions, startServer } from '../support/server';
import { answerAsYahoo, type YahooData } from './yahoo';

/** A Wednesday, 10:00 in New York. */
export const START_TIME = '2027-01-06T15:00:00Z';
const NOW = Date.parse(START_TIME) / 1000;

type Interception = (call: OutsideCall) => Response | undefined | Promise<Response | undefined>;

/** A Yahoo whose prices and failures one test directs. All that it starts stops with the test. */
export async function startScriptedMarket() {
  const prices: Record<string, number> = { AAPL: 200, 'BRK-B': 500, TSLA: 400, 'KRW=X': 1450.2 };
  const data: YahooData = {
    quote: (symbol) =>
      symbol in prices
        ? {
            regularMarketPrice: prices[symbol],
            regularMarketPreviousClose: 100,
            regularMarketTime: NOW,
          }
        : undefined,
    chart: () => ({ bars: [{ time: NOW - 300, open: 1, high: 3, low: 1, close: 2, volume: 9 }] }),
  };
  let interception: Interception | undefined;
  const service = await startOutsideService(
    async (call) => (await interception?.(call)) ?? answerAsYahoo(data, call),
  );
  onTestFinished(() => service.stop());

  return {
    prices,
    /** What `answer` returns takes the place of Yahoo's answer. */
    intercept: (answer?: Interception) => void (interception = answer),
    callsTo: (path: string) => service.calls.filter(({ url }) => url.pathname.includes(path)),
    async startInstance({ env, databaseUrl }: ServerOptions = {}) {
      const server = await startServer({
        databaseUrl,
        env: {
          MARKET_PROVIDER: 'yahoo',
          UPSTREAM_URL: service.url,
          START_TIME,
          QUOTE_POLL_MS: '200',
          QUOTE_TIMEOUT_MS: '60000',
          YAHOO_CALLS_PER_MINUTE: '100000',
          ...env,
        },
      });
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      const client = marketClient(server);
      /** The price and, if so, "stale". */
      const shown = async (symbol: string): Promise<string> => {
        const { quotes, stale } = await client.quotes(symbol);
        return `${Number(quotes[0]?.price)}${stale ? ' stale' : ''}`;
      };
      return { ...client, server, shown };
    },
  };
}
