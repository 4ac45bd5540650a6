const reactNativeConfig = require('@react-native/eslint-config/flat');

// A layer imports only the layers after it, and the leaves.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'outbox', 'services'];
const LEAVES = ['rules', 'theme', 'i18n', 'config'];
const TEST_FILES = ['**/*.test.js', 'src/testing/**'];

const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    '@react-native-picker/*',
    'react-native-blob-util',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-webview',
  ],
  message: 'Only src/platform imports device libraries; call usePlatform().',
};
const DATE_FNS_INDEX = {
  regex: '^date-fns(/locale)?$',
  message: 'Metro does not tree-shake; import date-fns/<function> or date-fns/locale/<code>.',
};
const ZOD_INDEX = {
  regex: '^zod(/(v4|mini).*)?$',
  message: "Import { z } from 'zod/v3'; the other entry points add 0.5 MB of bytecode.",
};
const PAPER_INDEX = {
  regex: '^react-native-paper$',
  importNamePattern: '^MD[23](Light|Dark)Theme$',
  message: 'react-native-paper/babel cannot rewrite this import, so it bundles all of Paper.',
};
const LARGE_IMPORTS = [DATE_FNS_INDEX, PAPER_INDEX, ZOD_INDEX];
const REACT_LIBRARIES = {
  regex: '^(react|react-native)$',
  message: 'src/rules holds pure functions and schemas.',
};
const NODE_GLOBALS = ['__dirname', 'Buffer', 'structuredClone', 'TextDecoder', 'TextEncoder'];
const BROWSER_GLOBALS = ['document', 'getComputedStyle', 'history', 'localStorage', 'location'];

const declareGlobals = names => Object.fromEntries(names.map(name => [name, 'readonly']));

const banDirectories = directories => ({
  regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
  message: 'This import breaks the import direction described in docs/app.md.',
});

const restrictImports = (files, patterns) => ({
  files: [files],
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [...LARGE_IMPORTS, ...patterns] }] },
});

const restrictLayer = (files, bannedLayers, extraPatterns = []) =>
  restrictImports(files, [
    DEVICE_LIBRARIES,
    banDirectories([...bannedLayers, 'platform', 'testing', 'dev']),
    ...extraPatterns,
  ]);

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'coverage/', '.dev-data/', '**/*.d.ts'] },
  { ignores: ['playwright-report/', 'test-results/'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Paper and FlatList take render functions as props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', '*.config.{js,mjs}', '**/*.test.js'],
    languageOptions: { globals: declareGlobals([...NODE_GLOBALS, ...BROWSER_GLOBALS]) },
  },
  {
    files: ['dev/preview/**'],
    languageOptions: {
      globals: declareGlobals([
        'caches',
        'createImageBitmap',
        'crypto',
        'OffscreenCanvas',
        'Response',
      ]),
    },
  },
  {
    files: ['src/testing/**', 'dev/fake-api/testServer.js'],
    languageOptions: { globals: declareGlobals(['jest', 'expect', 'beforeEach', 'afterEach']) },
  },
  {
    // Jest and Chromium have these APIs; Hermes does not.
    files: ['src/**/*.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS lacks it for numbers.' },
        { property: 'toSorted', message: 'Hermes does not implement it; use [...items].sort().' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation|compactDisplay)$/]',
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
        {
          selector:
            'ImportDeclaration[source.value="react-native-paper"] > ImportNamespaceSpecifier',
          message: 'react-native-paper/babel fails on a namespace import.',
        },
      ],
    },
  },
  restrictLayer('src/**/*.js', []),
  ...LAYERS.map((layer, index) => restrictLayer(`src/${layer}/**/*.js`, LAYERS.slice(0, index))),
  ...LEAVES.map(leaf => restrictLayer(`src/${leaf}/**/*.js`, LAYERS)),
  restrictLayer('src/rules/**/*.js', LAYERS, [REACT_LIBRARIES]),
  restrictLayer('src/components/ui/**/*.js', [...LAYERS, 'common']),
  restrictImports('src/platform/**/*.js', [banDirectories([...LAYERS, 'testing', 'dev'])]),
];
