import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { DEV_PROJECT_DIRECTORY, spawnExpo } from '../../dev/server/spawnExpo';

const ROOT_DIRECTORY = path.dirname(DEV_PROJECT_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');
const SOURCE_PATHS = ['src', 'dev', 'assets', 'app.config.ts', 'package-lock.json'];
const IGNORED_NAME_PATTERN = /^dist$|^\.expo$|\.test\.tsx?$/;

function listFileVersions(filePath: string): string[] {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return [`${filePath} ${stats?.mtimeMs}`];
  }
  return readdirSync(filePath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listFileVersions(path.join(filePath, name)));
}

function getSourceFingerprint(): string {
  const fileVersions = SOURCE_PATHS.flatMap((sourcePath) =>
    listFileVersions(path.join(ROOT_DIRECTORY, sourcePath)),
  );
  return createHash('sha256').update(fileVersions.join('\n')).digest('hex');
}

/** Exports the dev entry point for the web unless its sources are unchanged, and returns the output directory. */
export async function exportPreview(): Promise<string> {
  const markerPath = path.join(OUTPUT_DIRECTORY, `${getSourceFingerprint()}.fingerprint`);
  if (existsSync(markerPath)) {
    return OUTPUT_DIRECTORY;
  }

  console.log('Exporting the dev entry point for the web');
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
    ['ignore', 'ignore', 'pipe'],
  );
  const [errorOutput] = await Promise.all([text(expo.stderr!), once(expo, 'close')]);
  if (expo.exitCode !== 0) {
    throw new Error(`expo export failed with exit code ${expo.exitCode}:\n${errorOutput}`);
  }
  writeFileSync(markerPath, '');
  return OUTPUT_DIRECTORY;
}
