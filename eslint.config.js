const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'App.tsx',
  'navigation',
  'features',
  'components',
  'state',
  'ui',
  'api',
  'platform',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'Imports point down the layer list in docs/architecture.md.',
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature does not import another feature.',
}));

const boundaryZones = [
  ...layerZones,
  ...featureZones,
  {
    target: './src',
    from: ['./dev', './test', './bench'],
    message: 'src/ does not import development code.',
  },
  {
    target: [
      ...LAYERS.filter((layer) => layer !== 'platform').map((layer) => `./src/${layer}`),
      './src/platform/*.ts',
    ],
    from: './src/platform/native',
    message: 'Only entry points import native implementations.',
  },
];

const MISSING_IN_HERMES = ['toSorted', 'toRelative', 'toRelativeCalendar', 'toHuman', 'RelativeTimeFormat'];

const restrictedImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import 'lucide-react-native/icons/<name>'.",
  },
  { name: 'echarts', allowTypeImports: true, message: "Import 'echarts/core' and single modules." },
  { name: '@wuba/react-native-echarts', message: "Import '@wuba/react-native-echarts/svgChart'." },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'They render above the lock. Use Sheet.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/'] },
  expoConfig,
  {
    // TypeScript reports these, and faster.
    rules: { 'import/namespace': 'off', 'import/default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['it', 'describe', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: boundaryZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes does not support it.' })),
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedImports }],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'zustand*'] }] },
  },
]);
