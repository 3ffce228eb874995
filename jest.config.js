const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@wuba',
  'echarts',
  'zrender',
  'burnt',
  'lucide-react-native',
  'p-queue',
  'p-timeout',
];

const transformIgnorePatterns = [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`];

// Tests that render screens or load native modules run once per platform preset.
const PLATFORM_TEST_PATTERNS = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TEST_PATTERNS,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker retains the modules of each screen test file, so it is restarted before its heap fills up.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/seedPropertyTests.ts'],
      transformIgnorePatterns,
    },
  ],
};
