import type { Browser } from 'playwright-core';

import type { AppOptions } from './appOptions';
import type { AppSession } from './AppSession';
import { exportPreview } from './exportPreview';
import { launchChromium } from './launchChromium';
import { runApp } from './runApp';
import { serveDirectory } from './serveDirectory';

export interface Harness {
  browser: Browser;
  runApp<Result>(options: AppOptions, action: (app: AppSession) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Exports and serves the dev entry point, and launches Chromium. */
export async function startHarness(): Promise<Harness> {
  const outputDirectory = await exportPreview();
  const browser = await launchChromium();
  const server = await serveDirectory(outputDirectory);
  return {
    browser,
    runApp: (options, action) => runApp(browser, server.url, options, action),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
