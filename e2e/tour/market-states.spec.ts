// The states of the market's screens that a visit does not reach.
import { bundledSymbols } from '@seohak/contract/symbols';
import { pinPrices, setOutage } from '../support/prices';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { inspect } from './inspect';
import { START_TIME, visit } from './scene';
import { expect, test } from './tour-test';

test.use({ serverEnv: { START_TIME, QUOTE_POLL_MS: '200' }, hasFailingRequests: true });

test('a full watchlist with the largest, the smallest and no price', async ({
  page,
  context,
  server,
}) => {
  const symbols = bundledSymbols.slice(1, 51).map(({ symbol }) => symbol);
  const [large, small, unpriced] = symbols;
  await pinPrices(server, {
    [large]: { price: '712345.67', prev_close: '700000', ext_price: '713000', ext_session: 'PRE' },
    [small]: { price: '0.8401', prev_close: '0.4' },
    [unpriced]: { price: null },
  });
  const user = await signIn(server, { nickname: '서학개미' });
  await user.api.PUT('/watchlist', { body: { base_rev: 0, symbols } });
  await openSignedIn(context, user);

  await visit(page, 'watchlist');
  await page.getByTestId('currency-KRW').tap();
  await expect(page.getByTestId(`watch-price-${large}`)).toHaveText(/^₩[\d,]{11,}$/);
  await inspect(page, 'watchlist/extremes');

  await page.getByTestId('watchlist-edit').tap();
  await expect(page.getByTestId(`watch-handle-${large}`)).toBeVisible();
  await inspect(page, 'watchlist/editing');

  await page.getByTestId('watchlist-add').tap();
  await page.getByTestId(`search-add-${bundledSymbols[0].symbol}`).tap();
  await expect(page.getByText('관심종목은 50개까지 담을 수 있어요.')).toBeVisible();
  await page.getByTestId('search-input').fill('없는종목');
  await expect(page.getByText('찾는 종목이 없어요')).toBeVisible();
  await inspect(page, 'search/nothing');
});

test('a chart is read by keyboard, and stays when delayed and offline', async ({
  page,
  server,
}) => {
  await visit(page, 'quote/NVDA');
  await expect(page.getByTestId('quote-record')).toBeInViewport();
  await page.getByRole('slider').press('Home');
  await expect(page.getByTestId('crosshair')).toHaveText(
    /^12월 8일 23:30시가\$.+고가\$.+저가\$.+종가\$.+거래량\d/,
  );
  await setOutage(server, true);
  await expect.poll(async () => (await server.api.GET('/market')).data?.stale).toBe(true);
  await page.getByTestId('refresh').last().press('Enter');
  await expect(page.getByTestId('delayed-bar').last()).toBeVisible();
  await page.getByRole('slider').press('ArrowLeft');
  await inspect(page, 'quote/delayed');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByText('차트가 최신이 아닐 수 있어요')).toBeVisible();
  await page.getByTestId('range-5y').press('Space');
  await expect(page.getByText('차트를 불러오지 못했어요')).toBeVisible();
  await inspect(page, 'quote/offline');
});
