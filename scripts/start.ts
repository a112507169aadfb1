import { once } from 'node:events';
import { buildServer } from './build/server';
import { buildWeb } from './build/web';
import { main } from './command';
import { marketSettings, serveLocally, SERVER_URL } from './local-stack';

await main(async () => {
  const market = marketSettings();
  const [binary, web] = [await buildServer('release'), await buildWeb()];
  await serveLocally(binary, { ...market, WEB_DIR: web }, async (over) => {
    console.log(
      `\nSeohak is running on ${market.MARKET_PROVIDER} market data: ${SERVER_URL}/app/\n`,
    );
    await once(over, 'abort');
  });
});
