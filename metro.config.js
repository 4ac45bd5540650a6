const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch these; none holds app source.
const BLOCKED_DIRECTORIES = [
  '.dev-data',
  'build',
  'coverage',
  'playwright-report',
  'screenshots',
  'server',
  'test-results',
];

const createDirectoryPattern = directory => {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
};

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      BLOCKED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
  transformer: {
    // Together these defer each import to its first use, so a launch evaluates only what Home needs.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
