import path from 'node:path';
import type { Page } from 'playwright-core';

import type { AppSession } from '../browser/AppSession';
import { auditScreen } from './auditScreen';
import type { Scene } from './scene';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const MAX_VIEWPORT_HEIGHT_PX = 6000;
/** `pauseAt` rejects a time that has passed when the call reaches the page. */
const PAUSE_DELAY_MS = 1000;
const REDRAW_DURATION_MS = 250;

interface CaptureOptions {
  outputDirectory: string;
  isFullHeight: boolean;
}

export function getScreenshotPath(outputDirectory: string, sceneName: string, colorScheme: string): string {
  return path.join(outputDirectory, `${sceneName}-${colorScheme}.png`);
}

async function growViewportToContent(page: Page): Promise<void> {
  const hiddenHeightPx = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeightPx, MAX_VIEWPORT_HEIGHT_PX) });
}

/** Writes one screenshot per color scheme and returns the audit's findings. */
export async function captureScene(
  app: AppSession,
  scene: Scene,
  options: CaptureOptions,
): Promise<string[]> {
  const { page } = app;
  await scene.prepareScreen(app);
  await app.waitForNetworkIdle();
  if (options.isFullHeight) {
    await growViewportToContent(page);
  }

  // With the clock paused, both screenshots show the same state, including one that a timeout would end.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await app.waitForNetworkIdle();
    await page.clock.runFor(REDRAW_DURATION_MS);
    await page.screenshot({
      path: getScreenshotPath(options.outputDirectory, scene.name, colorScheme),
      animations: 'disabled',
    });
  }
  return auditScreen(page);
}
