// Exports the Hermes bundles to dist/ and checks their contents.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Bundle, findBundleProblems } from './bundleChecks';

const PLATFORMS = ['ios', 'android'] as const;
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformOptions,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Content;
}

function readBundle(platform: Platform): Bundle {
  const fileName = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  return {
    byteCount: statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    modulePaths: readOutputJson<{ sources: string[] }>(`${fileName}.map`).sources,
  };
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(`${platform}: ${(bundle.byteCount / 1e6).toFixed(2)} MB, ${bundle.modulePaths.length} modules`);
  for (const problem of findBundleProblems(bundle)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
