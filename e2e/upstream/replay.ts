import { readFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import { startOutsideService } from '../support/outside-service';
import { recordedDay, recordingPath, REPLAY_START_TIME } from './recorded-day';
import { answerAsYahoo } from './yahoo';

const DIRECTORY = 'https://www.nasdaqtrader.com/dynamic/SymDir';
const KIS = 'https://new.real.download.dws.co.kr/common/master';

const FILES: Record<string, string> = {
  [`${DIRECTORY}/nasdaqlisted.txt`]: 'symbols/nasdaqlisted_2025-07.txt',
  [`${DIRECTORY}/otherlisted.txt`]: 'symbols/otherlisted_2025-07.txt',
  [`${KIS}/nasmst.cod.zip`]: 'kis/NASMST.COD',
  [`${KIS}/nysmst.cod.zip`]: 'kis/NYSMST.COD',
  [`${KIS}/amsmst.cod.zip`]: 'kis/AMSMST.COD',
  'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.zip': 'fx/eurofxref-hist.zip',
  'https://www.cnbc.com/id/100003114/device/rss/rss.html': 'news/cnbc_top_news.xml',
};

function file(url: URL): Response | undefined {
  const name = FILES[url.href];
  if (!name) return undefined;
  const content = readFileSync(recordingPath(name));
  return new Response(name.endsWith('.COD') ? zipSync({ [name]: content }, { level: 0 }) : content);
}

/** Replays the recordings on loopback. `env` puts a server in live mode against it. */
export async function startReplay() {
  const service = await startOutsideService(
    (call) => file(call.url) ?? answerAsYahoo(recordedDay, call),
  );
  const env = {
    MARKET_PROVIDER: 'yahoo',
    UPSTREAM_URL: service.url,
    START_TIME: REPLAY_START_TIME,
  };
  return { ...service, env };
}
