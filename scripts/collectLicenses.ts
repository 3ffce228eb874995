import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

interface License {
  name: string;
  /** The SPDX expression. */
  identifier: string;
  /** Hermes stores equal strings once, so the paragraphs that licenses share add nothing to the bundle. */
  paragraphs: string[];
}

const LICENSE_FILE_PATTERN = /^(license|notice)(\.md|\.txt)?$/i;

function getPackageDirectory(packageName: string): string {
  return path.join(__dirname, '../node_modules', packageName);
}

function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '');
}

function readPackageLicense(name: string): License {
  const directory = getPackageDirectory(name);
  const fileNames = readdirSync(directory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
  if (fileNames.length === 0) {
    throw new Error(`Package "${name}" has no license file`);
  }
  return {
    name,
    identifier: JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')).license,
    paragraphs: fileNames.sort().flatMap((fileName) => readParagraphs(path.join(directory, fileName))),
  };
}

/** Reads the licenses of the bundled font and of each entry in package.json's `dependencies`. */
export function collectLicenses(): License[] {
  const fontLicense = {
    name: 'Manrope typeface',
    identifier: 'OFL-1.1',
    paragraphs: readParagraphs(path.join(getPackageDirectory('@expo-google-fonts/manrope'), 'LICENSE_FONT')),
  };
  return [fontLicense, ...Object.keys(dependencies).sort().map(readPackageLicense)];
}
