import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { COLOR_SCHEMES, getScreenshotPath } from './captureScene';

const SCENES_PER_SHEET = 5;

const SHEET_STYLE = `
  body { display: inline-grid; grid: repeat(3, auto) / auto-flow min-content; gap: 8px; align-items: start;
         margin: 0; padding: 8px; background: #777; color: #fff; font: bold 16px sans-serif }
  img { zoom: 0.5 }`;

function createColumnHtml(outputDirectory: string, sceneName: string): string {
  const images = COLOR_SCHEMES.map((colorScheme) => {
    const base64Png = readFileSync(getScreenshotPath(outputDirectory, sceneName, colorScheme), 'base64');
    return `<img src="data:image/png;base64,${base64Png}">`;
  });
  return `<div>${sceneName}</div>${images.join('')}`;
}

/** Writes `sheets/<groupName>-<n>.png`, with one column per scene and one row per color scheme. */
export async function writeContactSheets(
  browser: Browser,
  outputDirectory: string,
  groupName: string,
  sceneNames: string[],
): Promise<void> {
  const page = await browser.newPage();
  for (let index = 0; index * SCENES_PER_SHEET < sceneNames.length; index++) {
    const columns = sceneNames
      .slice(index * SCENES_PER_SHEET, (index + 1) * SCENES_PER_SHEET)
      .map((sceneName) => createColumnHtml(outputDirectory, sceneName));
    const sheetPath = path.join(outputDirectory, 'sheets', `${groupName}-${index + 1}.png`);
    await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${columns.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${path.relative('.', sheetPath)}`);
  }
  await page.close();
}
