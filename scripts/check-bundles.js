// Builds both release bundles to Hermes bytecode, then checks their contents and size.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const FORBIDDEN_DIRECTORIES = ['dev', 'src/testing'];
const MAX_ANDROID_BYTES = 4_300_000;
// With inline requires, a route's getComponent calls require and does not read a variable.
const EAGER_SCREEN_PATTERN = /getComponent: \(\) => _?(\w+Screen)\b/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] });

const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const compilerDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  // The same options as the Gradle and Xcode builds, which leave minification to hermesc.
  runCommand(process.execPath, [
    path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(path.join(compilerDirectory, 'hermesc', HERMESC_PATHS[process.platform]), [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {
    platform,
    byteCount: fs.statSync(bytecodePath).size,
    code: fs.readFileSync(bundlePath, 'utf8'),
    sources: JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  };
};

const isForbiddenSource = source =>
  FORBIDDEN_DIRECTORIES.some(directory =>
    path.resolve(PROJECT_ROOT, source).startsWith(path.join(PROJECT_ROOT, directory, path.sep)),
  );

const findProblems = ({ platform, byteCount, code, sources }) => {
  const problems = sources
    .filter(isForbiddenSource)
    .map(source => `${platform} bundle includes ${source}`);
  const eagerScreen = EAGER_SCREEN_PATTERN.exec(code)?.[1];
  if (eagerScreen) {
    problems.push(`${platform} bundle loads ${eagerScreen} at launch`);
  }
  if (platform === 'android' && byteCount >= MAX_ANDROID_BYTES) {
    problems.push(
      `android bytecode is ${formatMegabytes(byteCount)}; it must be under ${formatMegabytes(MAX_ANDROID_BYTES)}`,
    );
  }
  return problems;
};

const checkBundles = () => {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const bundle = buildBundle(platform);
    console.log(
      `${platform}: ${formatMegabytes(bundle.byteCount)} of Hermes bytecode, ${bundle.sources.length} modules`,
    );
    for (const problem of findProblems(bundle)) {
      console.error(problem);
      process.exitCode = 1;
    }
  }
};

if (require.main === module) {
  checkBundles();
}

module.exports = { findProblems };
