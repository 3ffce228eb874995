// Draws the icons and splash images in assets/. Run with `npx tsx scripts/drawIcons.ts`.
import path from 'node:path';

import nativeColors from '../assets/nativeColors.json';
import { launchChromium } from '../test/browser/launchChromium';

const IMAGE_SIZE = 1024;
const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const { light, dark } = nativeColors;

const BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="0" r="1.15">
    <stop offset="0" stop-color="${light.accent}" />
    <stop offset="1" stop-color="${dark.background}" />
  </radialGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#glow)" />`;

/** Draws a sprout inside an open dial. At `scale` 1 it fills a circle as wide as the image. */
function drawSprout(color: string, scale: number): string {
  return `
    <g transform="scale(${scale})" fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round">
      <path d="M-30.2 36 A47 47 0 1 1 30.2 36" stroke-opacity="0.4" />
      <path d="M-30.2 36 A47 47 0 0 1 23.5 -40.7" />
      <path d="M-1 44 V14 C-1 5 2 -1 9 -8 M-1 22 C-2 16 -6 11 -12 6" />
      <g fill="${color}" stroke-width="2" stroke-linejoin="round">
        <path d="M2 1 C-1 -16 9 -26 28 -25 C29 -7 19 3 2 1 Z" />
        <path d="M-5 13 C-20 15 -29 7 -29 -9 C-13 -10 -3 -2 -5 13 Z" />
      </g>
    </g>`;
}

// Android masks an adaptive icon and a splash image to a circle of about 0.6 times its width.
const IMAGES = {
  'icon.png': BACKGROUND + drawSprout(dark.accent, 0.72),
  'adaptive-icon-background.png': BACKGROUND,
  'adaptive-icon-foreground.png': drawSprout(dark.accent, 0.48),
  'adaptive-icon-monochrome.png': drawSprout('white', 0.48),
  'splash-light.png': drawSprout(light.accent, 0.7),
  'splash-dark.png': drawSprout(dark.accent, 0.7),
};

async function drawImages(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, shapes] of Object.entries(IMAGES)) {
      await page.setContent(
        `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
      );
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void drawImages();
