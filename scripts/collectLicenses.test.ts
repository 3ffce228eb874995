import { dependencies } from '../package.json';
import licenses from '../src/features/settings/licenses.json';
import { collectLicenses } from './collectLicenses';

function readLicenseText(modulePath: string, packageName: string) {
  const { packages, paragraphs } = collectLicenses([modulePath]);
  const license = packages.find(({ name }) => name === packageName);
  return license?.paragraphIndices.map((index) => paragraphs[index]).join('\n');
}

it('reads the license of an indirect dependency in the bundle', () => {
  const text = readLicenseText('/node_modules/@xmldom/xmldom/lib/index.js', '@xmldom/xmldom');

  expect(text).toMatch(/Copyright .* Christopher J. Brody/);
});

it('names the license of a package without a license file', () => {
  expect(readLicenseText('/node_modules/tiny-case/index.js', 'tiny-case')).toMatch(/under the MIT licence/);
});

it('leaves out an installed package that is not in the bundle', () => {
  expect(readLicenseText('/src/App.tsx', 'tiny-case')).toBeUndefined();
});

it('has every direct dependency in licenses.json (update it with scripts/writeLicenses.ts)', () => {
  expect(licenses.packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
