import type { Page } from '@playwright/test';

/** Screens further down the stack stay in the page. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
