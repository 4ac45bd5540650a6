const { findProblems } = require('./check-bundles');

const buildBundle = overrides => ({
  platform: 'android',
  byteCount: 4_299_999,
  code: 'getComponent: () => _$$_REQUIRE(_dependencyMap[0]).LeaveScreen,',
  sources: ['src/App.js'],
  ...overrides,
});

it('accepts a bundle under the size limit', () => {
  expect(findProblems(buildBundle())).toEqual([]);
});

it('refuses Android bytecode at the size limit', () => {
  expect(findProblems(buildBundle({ byteCount: 4_300_000 }))).toEqual([
    expect.stringContaining('under 4.30 MB'),
  ]);
});

it.each(['dev/seed.json', 'src/testing/createFakePlatform.js'])(
  'refuses a bundle that includes %s',
  source => {
    expect(findProblems(buildBundle({ sources: [source] }))).toEqual([
      `android bundle includes ${source}`,
    ]);
  },
);

it('accepts a directory named dev inside a library', () => {
  expect(findProblems(buildBundle({ sources: ['node_modules/library/dev/index.js'] }))).toEqual([]);
});

it('refuses a bundle whose routes require their screens at launch', () => {
  const code = 'getComponent: () => _LeaveScreen.LeaveScreen,';

  expect(findProblems(buildBundle({ code }))).toEqual([
    'android bundle loads LeaveScreen at launch',
  ]);
});
