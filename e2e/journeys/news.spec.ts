import { expect, test } from '../support/browser-test';
import { recordedFeeds } from '../support/feeds';
import { startOutsideService } from '../support/outside-service';
import { pinPrices } from '../support/prices';
import { HAS_RECORDINGS } from '../support/recordings';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';

const shown = (page, id) => page.getByTestId(id).filter({ visible: true });

async function scrollTo(page, target) {
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 500);
    await expect(target).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 60_000 });
}

test.beforeEach(async ({ server }) => {
  const translated = 'SELECT id FROM news_items WHERE title_ko IS NOT NULL';
  await expect.poll(() => server.sql(translated)).toHaveLength(23);
});

test('the feed pages to its end, and is still there offline', async ({ page }) => {
  await page.goto('./news');
  await expect(page.getByTestId('story-sample-01')).toContainText(
    /반도체주 상승.*Sample Wire · \d+분 전.*샘플/,
  );
  await scrollTo(page, page.getByTestId('story-sample-24'));
  await expect(page.getByTestId('news-end')).toBeVisible();

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(shown(page, 'offline-bar')).toBeVisible();
  await page.getByTestId('story-sample-03').tap();
  await expect(page.getByTestId('news-detail')).toContainText('인도량 전망이 엇갈리면서');
});

test('a story shows both languages, its chip and its original', async ({
  page,
  context,
  server,
}) => {
  await pinPrices(server, { TSLA: { price: '102', prev_close: '100' } });
  await context.route('https://example.com/**', (route) => route.fulfill({ body: 'original' }));
  await page.goto('./news');
  await page.getByTestId('story-sample-03').tap();
  await expect(page.getByTestId('news-detail')).toContainText(
    '테슬라, 분기 인도량 발표 앞두고 등락',
  );
  await expect(page.getByTestId('news-english')).toContainText('Tesla swings before');

  const opened = context.waitForEvent('page');
  await page.getByTestId('open-original').tap();
  await expect(await opened).toHaveURL('https://example.com/sample-03');

  await page.bringToFront();
  await expect(shown(page, 'ticker-chip-TSLA')).toContainText('+2.00%');
  await shown(page, 'ticker-chip-TSLA').tap();
  await expect(page.getByTestId('symbol-news')).toContainText('테슬라, 분기 인도량');
});

test('an untranslated story stands in English, and says so', async ({ page }) => {
  await page.goto('./news/sample-05');
  await expect(page.getByTestId('news-detail')).toContainText('Drink makers outpaced');
  await expect(shown(page, 'untranslated')).toHaveText('번역 없음');
});

test('내 종목 shows the news of the watchlist and of holdings', async ({
  page,
  context,
  server,
}) => {
  await page.goto('./news');
  await page.getByTestId('news-mine').tap();
  await expect(page.getByText('내 종목이 아직 없어요')).toBeVisible();

  const user = await signIn(server, { nickname: '뉴스독자' });
  await user.api.PUT('/watchlist', { body: { base_rev: 0, symbols: ['NFLX'] } });
  const lot = { symbol: 'PLTR', quantity: '1', unit_price_usd: '20', purchased_on: '2024-03-04' };
  await user.api.POST('/lots', {
    body: { ...lot, id: crypto.randomUUID(), updated_at: new Date().toISOString() },
  });
  await openSignedIn(context, user);
  await page.reload();
  await expect(page.getByTestId(/^story-/)).toHaveText([/팔란티어/, /넷플릭스/]);
});

test('real feeds show in the app', async ({ page }) => {
  test.skip(!HAS_RECORDINGS, 'needs the recordings');
  const outside = await startOutsideService(recordedFeeds);
  const env = {
    MARKET_PROVIDER: 'yahoo',
    UPSTREAM_URL: outside.url,
    START_TIME: '2026-03-09T01:00:00Z',
  };
  const live = await startServer({ env });
  await page.goto(`${live.url}/app/news`);
  await expect(
    page.getByTestId(/^story-/).filter({ hasText: 'Oil surges above $100' }),
  ).toContainText(/CNBC · 1시간 전.*번역 없음/);
  await live.stop();
  await outside.stop();
});
