import type { BrowserContext } from '@playwright/test';
import type { TestUser } from './sign-in';

/** Makes the context's app start signed in, without the screens. Call it before opening a page. */
export async function openSignedIn(
  context: BrowserContext,
  { token, identity, profile }: TestUser,
) {
  await context.addInitScript((session) => {
    // Only once, so that a reload does not undo a sign-out.
    if (location.protocol !== 'http:' || localStorage.getItem('test.signedIn')) return;
    localStorage.setItem('test.signedIn', 'true');
    localStorage.setItem('seohak.session', session);
  }, JSON.stringify({ token, identity, profile }));
}
