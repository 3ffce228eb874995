import type { Page } from 'playwright-core';

/** Drags the slider named `label` from its left end to `level` with the mouse. */
export async function dragSlider(page: Page, label: string, level: number): Promise<void> {
  const slider = page.getByRole('slider', { name: label });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(x + 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + (width * level) / 100, y + height / 2, { steps: 20 });
  await page.mouse.up();
}
