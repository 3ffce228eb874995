// Writes the license list from the source maps in dist/. Run `npm run build` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { collectLicenses } from './collectLicenses';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const OUTPUT_PATH = path.join(__dirname, '../src/features/settings/licenses.json');

function readModulePaths(): string[] {
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8')).sources);
}

async function writeLicenses(): Promise<void> {
  const text = JSON.stringify(collectLicenses(readModulePaths()));
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(text, options));
}

void writeLicenses();
