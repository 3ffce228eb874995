import { findBundleProblems } from './bundleChecks';

function getFontPath(weight: string) {
  return `/node_modules/@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`;
}

const MODULE_PATHS = [
  '/index.ts',
  '/src/App.tsx',
  '/node_modules/tslib/tslib.es6.mjs',
  '/node_modules/library/dev/index.js',
  ...['700Bold', '500Medium', '600SemiBold'].map(getFontPath),
];

it('accepts a release bundle at the size limit', () => {
  expect(findBundleProblems({ byteCount: 7_000_000, modulePaths: MODULE_PATHS })).toEqual([]);
});

it('rejects a bundle over the size limit', () => {
  expect(findBundleProblems({ byteCount: 7_000_001, modulePaths: MODULE_PATHS })).toEqual([
    expect.stringContaining('over the limit'),
  ]);
});

it.each([
  ['/dev/fakes/FakeDiscovery.ts', 'development module'],
  ['/test/support/setup.ts', 'development module'],
  ['/bench/poll.ts', 'development module'],
  ['/src/domain/vpd.test.ts', 'development module'],
  [getFontPath('400Regular'), 'Manrope_400Regular'],
  ['/node_modules/echarts/node_modules/tslib/modules/index.js', 'tslib override'],
])('rejects a bundle with %s', (modulePath, expectedText) => {
  expect(findBundleProblems({ byteCount: 1, modulePaths: [...MODULE_PATHS, modulePath] })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it.each([
  ['/index.ts', 'does not list /index.ts'],
  [getFontPath('700Bold'), 'has the fonts'],
])('rejects a bundle without %s', (missingPath, expectedText) => {
  const modulePaths = MODULE_PATHS.filter((modulePath) => modulePath !== missingPath);

  expect(findBundleProblems({ byteCount: 1, modulePaths })).toEqual([expect.stringContaining(expectedText)]);
});
