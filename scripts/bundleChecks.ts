export interface Bundle {
  byteCount: number;
  /** The `sources` of the bundle's source map: paths from the repository root, with a leading slash. */
  modulePaths: string[];
}

const MAX_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|bench)\/|^\/src\/.*\.test\.tsx?$/;
const FONT_NAME_PATTERN = /[^/]+(?=\.(ttf|otf)$)/;
const EXPECTED_FONT_NAMES = ['Manrope_500Medium', 'Manrope_600SemiBold', 'Manrope_700Bold'];

function checkSize({ byteCount }: Bundle): string[] {
  return byteCount > MAX_BYTE_COUNT ? [`has ${byteCount} bytes, over the limit of ${MAX_BYTE_COUNT}`] : [];
}

/** The other checks would pass on any bundle if the source map's path format changed. */
function checkEntryPoint({ modulePaths }: Bundle): string[] {
  return modulePaths.includes('/index.ts') ? [] : ['has a source map that does not list /index.ts'];
}

function checkDevelopmentModules({ modulePaths }: Bundle): string[] {
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `contains the development module ${modulePath}`);
}

function checkFonts({ modulePaths }: Bundle): string[] {
  const fontNames = modulePaths.flatMap((modulePath) => FONT_NAME_PATTERN.exec(modulePath)?.[0] ?? []).sort();
  return fontNames.join() === EXPECTED_FONT_NAMES.join()
    ? []
    : [`has the fonts [${fontNames.join(', ')}], expected [${EXPECTED_FONT_NAMES.join(', ')}]`];
}

/** echarts pins tslib 2.3.0, where Metro resolves an ES module wrapper that throws on `__extends` at load. */
function checkTslib({ modulePaths }: Bundle): string[] {
  return modulePaths
    .filter((modulePath) => modulePath.endsWith('/tslib/modules/index.js'))
    .map((modulePath) => `contains ${modulePath}, which throws at load; restore the tslib override`);
}

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleProblems(bundle: Bundle): string[] {
  return [checkSize, checkEntryPoint, checkDevelopmentModules, checkFonts, checkTslib].flatMap((check) =>
    check(bundle),
  );
}
