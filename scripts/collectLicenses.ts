import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

interface License {
  name: string;
  /** The SPDX expression. */
  identifier: string;
  paragraphs: string[];
}

/** Each distinct paragraph is stored once, because most licenses share most of their text. */
interface LicenseList {
  packages: (Omit<License, 'paragraphs'> & { paragraphIndices: number[] })[];
  paragraphs: string[];
}

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const LICENSE_FILE_PATTERN = /^(license|notice)(\.md|\.txt)?$/i;
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const FONT_LICENSE_PATH = 'node_modules/@expo-google-fonts/manrope/LICENSE_FONT';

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

function readPackageLicense(directory: string): License {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const paragraphs = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readParagraphs(path.join(directory, fileName)));
  const statement = `Published under the ${license} licence. The package includes no licence text.`;
  return { name, identifier: license, paragraphs: paragraphs.length > 0 ? paragraphs : [statement] };
}

/** The direct dependencies are added because some consist of native code, which no source map lists. */
function readPackageLicenses(modulePaths: string[]): License[] {
  const directories = new Set([
    ...modulePaths.flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []).sort(),
    ...Object.keys(dependencies).map((name) => `/node_modules/${name}`),
  ]);
  const licenses = [...directories].map((directory) =>
    readPackageLicense(path.join(PROJECT_DIRECTORY, directory)),
  );
  // A package can be bundled in two versions.
  const licensesByName = new Map(licenses.map((license) => [license.name, license]));
  return [...licensesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Reads the licenses of the font and of the packages in `modulePaths`, the `sources` of source maps. */
export function collectLicenses(modulePaths: string[]): LicenseList {
  const fontLicense = {
    name: 'Manrope typeface',
    identifier: 'OFL-1.1',
    paragraphs: readParagraphs(path.join(PROJECT_DIRECTORY, FONT_LICENSE_PATH)),
  };
  const licenses = [fontLicense, ...readPackageLicenses(modulePaths)];
  const distinctParagraphs = [...new Set(licenses.flatMap(({ paragraphs }) => paragraphs))];
  return {
    packages: licenses.map(({ name, identifier, paragraphs }) => ({
      name,
      identifier,
      paragraphIndices: paragraphs.map((paragraph) => distinctParagraphs.indexOf(paragraph)),
    })),
    paragraphs: distinctParagraphs,
  };
}
