import { expect, test as base } from '../support/browser-test';
import {
  type IdentityProviders,
  ISSUERS,
  type Provider,
  startIdentityProviders,
} from '../support/identity-providers';

const test = base.extend<{ providers: IdentityProviders }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  providers: async ({}, provide) => {
    const providers = await startIdentityProviders();
    await provide(providers);
    await providers.stop();
  },
  serverEnv: ({ providers }, provide) => provide(providers.env),
});

/** What the provider's page puts in the fragment of our return address. */
async function answerFor(providers: IdentityProviders, provider: Provider, asked: URLSearchParams) {
  const claims = { sub: 'the user', aud: asked.get('client_id')!, nonce: asked.get('nonce') };
  const code = providers.issueCode(claims.sub, claims.aud, asked.get('redirect_uri'));
  return {
    id_token: await providers.sign(provider, claims),
    ...(provider === 'apple' && { code }),
  };
}

for (const [provider, cancelled] of [
  ['apple', 'user_cancelled_authorize'],
  ['google', 'access_denied'],
] as const) {
  test(`signs in with ${provider} in a pop-up, after backing out once`, async ({
    page,
    context,
    providers,
    server,
  }) => {
    let visits = 0;
    await context.route(`${ISSUERS[provider]}/**`, async (route) => {
      const asked = new URL(route.request().url()).searchParams;
      const answer =
        visits++ === 0 ? { error: cancelled } : await answerFor(providers, provider, asked);
      const fragment = new URLSearchParams({ state: asked.get('state')!, ...answer });
      const body = `<a href="${asked.get('redirect_uri')}#${fragment}">Continue</a>`;
      await route.fulfill({ contentType: 'text/html', body });
    });
    async function visitProvider() {
      const [popup] = await Promise.all([
        page.waitForEvent('popup'),
        page.getByTestId(`sign-in-${provider}`).tap(),
      ]);
      await Promise.all([
        popup.waitForEvent('close'),
        popup.getByRole('link').dispatchEvent('click'),
      ]);
    }

    await page.goto('./sign-in');
    await visitProvider();
    expect(await server.sql('SELECT id FROM profiles')).toEqual([]);
    await visitProvider();
    await expect(page.getByTestId('nickname-input')).toBeVisible();
    expect(await server.sql('SELECT provider, subject FROM identities')).toEqual([
      { provider, subject: 'the user' },
    ]);
  });
}
