import type { Page } from 'playwright-core';

/** tsx wraps named functions in `__name`, including those inside a function that `page.evaluate` serializes. */
export async function defineTsxHelpers(page: Page): Promise<void> {
  await page.addInitScript('globalThis.__name = (value) => value');
}
