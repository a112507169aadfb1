import getPort from 'get-port';
import { describe, expect, onTestFinished, test } from 'vitest';
import { feedOf, recordedFeeds, recordedItems } from '../support/feeds';
import { allNews, startLiveNews } from '../support/live-news';
import { HAS_RECORDINGS } from '../support/recordings';
import { startServer } from '../support/server';

const titles = async (server, symbols?) =>
  (await allNews(server, symbols)).map((item) => item.title_en);

test('sample news is marked, translated but for one story, paged and filtered', async () => {
  const server = await startServer();
  onTestFinished(() => void server.stop());
  await expect
    .poll(async () => (await allNews(server)).filter((item) => item.translated).length)
    .toBe(23);

  const items = await allNews(server);
  expect(new Set(items.map((item) => item.id)).size).toBe(24);
  expect(items.every((item) => item.sample)).toBe(true);
  const times = items.map((item) => Date.parse(item.published_at));
  expect(times).toEqual(times.toSorted((a, b) => b - a));
  const untranslated = items.find((item) => !item.translated);
  expect(untranslated.title_ko).toBe(untranslated.title_en);
  expect((await allNews(server, 'tsla,KO')).map((item) => item.id)).toEqual([
    'sample-03',
    'sample-05',
  ]);
  expect((await fetch(`${server.url}/news?before=x`)).status).toBe(400);
  expect((await fetch(`${server.url}/news/none`)).status).toBe(404);
});

test('one story in several feeds is one item, and a dead or hung feed stops no other', async () => {
  const pubDate = 'Mon, 09 Mar 2026 14:00:00 GMT';
  const feeds = {
    'first.example': () =>
      feedOf([{ title: 'Nvidia tops forecasts', link: 'https://first.example/1', pubDate }]),
    'second.example': () =>
      feedOf([
        {
          title: 'NVIDIA Tops Forecasts!',
          link: 'https://second.example/9',
          pubDate,
          'nasdaq:tickers': 'AMD,NOPE',
        },
        {
          title: 'Nvidia tops forecasts',
          link: 'https://second.example/older',
          pubDate: 'Tue, 09 Dec 2025 14:00:00 GMT',
        },
        { title: 'Undated', link: 'https://second.example/10', pubDate: 'soon' },
      ]),
    'page.example': () => new Response('<html>Back soon</html>'),
    'hung.example': () => new Promise(() => {}),
    'dead.example': () => new Response('', { status: 500 }),
  };
  const NEWS_FEEDS = Object.keys(feeds)
    .map((host) => `https://${host}/rss`)
    .join(' ');
  const { server } = await startLiveNews(({ url }) => feeds[url.host]?.(), { NEWS_FEEDS });

  await expect
    .poll(async () => (await allNews(server)).map((item) => item.tickers.toSorted()))
    .toEqual([[], ['AMD', 'NVDA'], ['NVDA']]);
  expect((await allNews(server)).some((item) => item.sample)).toBe(false);
});

test("symbols' feeds are read within the budget, by one instance, however often clients ask", async () => {
  const story = (symbol) =>
    feedOf([{ title: `About ${symbol}`, link: `https://news.example/${symbol}` }]);
  const { server, callsTo, startAnother } = await startLiveNews(
    ({ url }) => (url.host.startsWith('feeds.') ? story(url.searchParams.get('s')) : undefined),
    { NEWS_FEEDS: 'https://market.example/rss', NEWS_CALLS_PER_MINUTE: '2' },
  );
  const other = await startAnother();
  await fetch(`${other.url}/quotes?symbols=BRK.B`);
  await expect.poll(() => titles(other, 'BRK.B')).toEqual(['About BRK-B']);

  const symbols = 'AAPL,TSLA,MSFT,NVDA,AMD,INTC,KO,PEP,NKE,DIS';
  await fetch(`${server.url}/quotes?symbols=${symbols}`);
  for (let request = 0; request < 50; request++) await allNews(server, symbols);
  await new Promise((resolve) => setTimeout(resolve, 2500));
  expect(callsTo('market.example')).toHaveLength(1);
  expect(callsTo('feeds.finance.yahoo.com').length).toBeLessThan(5);
});

test("a feed that cannot be read is logged without its address's key", async () => {
  const NEWS_FEEDS = 'https://market.example/hush/rss?key=hush';
  const { server } = await startLiveNews(() => undefined, {
    NEWS_FEEDS,
    UPSTREAM_URL: `http://127.0.0.1:${await getPort()}`,
  });
  await expect.poll(() => server.log()).toContain('a news feed failed');
  expect(server.log()).not.toContain('hush');
});

test('a story that no feed has listed for two weeks is pruned', async () => {
  let items = ['Old', 'Recent'].map((title) => ({ title, link: `https://news.example/${title}` }));
  const { server, startAnother } = await startLiveNews(() => feedOf(items), {
    NEWS_FEEDS: 'https://market.example/rss',
  });
  await expect.poll(() => titles(server)).toHaveLength(2);
  await server.stop();
  items = [];
  await server.sql(
    `UPDATE news_items SET seen_at = now() - interval '1 day' * CASE title_en WHEN 'Old' THEN 15 ELSE 13 END`,
  );
  const restarted = await startAnother();
  await expect.poll(() => titles(restarted)).toEqual(['Recent']);
});

describe.skipIf(!HAS_RECORDINGS)('recorded feeds', () => {
  const read = async (feed, count) => {
    const { server } = await startLiveNews(recordedFeeds, { NEWS_FEEDS: feed });
    await expect.poll(() => allNews(server)).toHaveLength(count);
    const items = await allNews(server);
    for (const item of items)
      expect(item.title_en + item.summary_en).not.toMatch(/<\/?[a-z]|&#?\w+;|\s\s/);
    return { server, items };
  };

  test('CNBC', async () => {
    const { items } = await read('https://www.cnbc.com/id/100003114/device/rss/rss.html', 30);
    expect(items.find((item) => item.url.includes('crude-oil-prices-today'))).toMatchObject({
      title_en: expect.stringContaining("'small price to pay'"),
      summary_en: expect.stringContaining('Strait of Hormuz'),
      source: 'CNBC',
      published_at: '2026-03-08T23:58:37Z',
    });
  });

  test('Google News', async () => {
    const { items } = await read('https://news.google.com/rss/search?q=markets', 100);
    expect(items.find((item) => item.title_en.startsWith("Canada's labor market"))).toMatchObject({
      title_en: expect.stringMatching(/rate up$/),
      summary_en: '',
      source: 'Reuters',
      published_at: '2026-03-13T12:33:03Z',
    });
  });

  test("Nasdaq, and Yahoo's feed of a symbol", async () => {
    const { server, items } = await read('https://www.nasdaq.com/feed/rssoutbound', 15);
    expect(items[0].tickers).toEqual(['HD', 'AAPL', 'DIS', 'PFE', 'CRM']);
    await fetch(`${server.url}/quotes?symbols=QQQM`);
    const recorded = new Set(
      recordedItems('yahoo_rss_headlines_as_json.json').map((item) => item.title),
    );
    await expect.poll(() => allNews(server, 'QQQM')).toHaveLength(recorded.size);
  });
});
