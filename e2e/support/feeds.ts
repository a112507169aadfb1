import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { OutsideCall } from './outside-service';
import { RECORDINGS } from './recordings';

type Item = Record<string, string>;

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** An RSS answer. Each item's keys are its elements. */
export function feedOf(items: Item[]) {
  const elements = (item: Item) =>
    Object.entries(item).map(([name, text]) => `<${name}>${escaped(text)}</${name}>`);
  const body = items.map((item) => `<item>${elements(item).join('')}</item>`).join('');
  return new Response(
    `<rss version="2.0" xmlns:nasdaq="urn:nasdaq"><channel><title>Feed</title>${body}</channel></rss>`,
  );
}

const recording = (name: string) => readFileSync(join(RECORDINGS, 'market/news', name));

/** Yahoo's and Nasdaq's items were recorded as JSON, so their XML is built from those values. */
export function recordedItems(name: string): Item[] {
  return JSON.parse(recording(name).toString()).map(
    ({ title, link, description = '', pubDate, tickers = '' }: Item) => ({
      title,
      link,
      description,
      pubDate,
      'nasdaq:tickers': tickers,
    }),
  );
}

export function recordedFeeds({ url }: OutsideCall) {
  switch (url.host) {
    case 'www.cnbc.com':
      return new Response(recording('cnbc_top_news.xml'));
    case 'news.google.com':
      return new Response(recording('google_news_reuters.xml'));
    case 'www.nasdaq.com':
      return feedOf(recordedItems('nasdaq_rss_AAPL_as_json.json'));
    case 'feeds.finance.yahoo.com':
      return feedOf(recordedItems('yahoo_rss_headlines_as_json.json'));
  }
}
