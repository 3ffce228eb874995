import path from 'node:path';
import { parseArgs } from 'node:util';

import { REGULAR_PHONE, SMALL_PHONE } from '../browser/devices';
import { startHarness, type Harness } from '../browser/startHarness';
import { captureScene, getScreenshotPath } from './captureScene';
import { loadScenes } from './loadScenes';
import type { Scene } from './scene';
import { writeContactSheets } from './writeContactSheets';

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { small: { type: 'boolean' }, 'large-text': { type: 'boolean' }, full: { type: 'boolean' } },
});

// Each combination of flags has its own subdirectory, such as screenshots/large-text-small/.
const outputDirectory = path.join(__dirname, '../../screenshots', Object.keys(flags).sort().join('-'));

/** Returns the audit's findings. When the scene fails, it writes what the page showed and rethrows. */
function runScene(harness: Harness, scene: Scene): Promise<string[]> {
  const display = {
    device: flags.small ? SMALL_PHONE : REGULAR_PHONE,
    fontScale: flags['large-text'] ? 2 : 1,
  };
  return harness.runApp({ ...scene, ...display }, async (app) => {
    try {
      return await captureScene(app, scene, { outputDirectory, isFullHeight: flags.full ?? false });
    } catch (error) {
      await app.page.screenshot({ path: getScreenshotPath(outputDirectory, scene.name, 'failed') });
      throw error;
    }
  });
}

/** Returns the names of the captured scenes. A failure or an audit finding sets the exit code. */
async function runScenes(harness: Harness, scenes: Scene[]): Promise<string[]> {
  const capturedNames: string[] = [];
  for (const scene of scenes) {
    try {
      const findings = await runScene(harness, scene);
      capturedNames.push(scene.name);
      console.log(
        [`${findings.length === 0 ? 'ok   ' : 'AUDIT'} ${scene.name}`, ...findings].join('\n        '),
      );
      process.exitCode ||= Number(findings.length > 0);
    } catch (error) {
      console.error(`FAIL  ${scene.name}\n`, error);
      process.exitCode = 1;
    }
  }
  return capturedNames;
}

async function captureScreenshots(): Promise<void> {
  const groups = loadScenes(filters);
  const harness = await startHarness();
  try {
    for (const group of groups) {
      const capturedNames = await runScenes(harness, group.scenes);
      await writeContactSheets(harness.browser, outputDirectory, group.name, capturedNames);
    }
  } finally {
    await harness.close();
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
