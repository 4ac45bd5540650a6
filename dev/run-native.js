// Builds and installs a debug app that talks to the server of `npm run dev`.
// Usage: node dev/run-native.js android|ios [React Native CLI options]
const { execFileSync, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
// Relative, because react-native-config resolves ENVFILE against the project root.
const ENV_FILE = '.dev-data/native.env';
const { API_HOST = '127.0.0.1', PORT = '8080', METRO_PORT = '8081', ANDROID_HOME } = process.env;

const writeEnvFile = () => {
  const envFilePath = path.join(PROJECT_ROOT, ENV_FILE);
  fs.mkdirSync(path.dirname(envFilePath), { recursive: true });
  fs.writeFileSync(
    envFilePath,
    `API_URL=http://${API_HOST}:${PORT}\nAPP_LINK_HOST=staffnook.invalid\n`,
  );
};

// An Android device's loopback address is its own, so its API port is forwarded to this machine.
const forwardApiPort = () => {
  const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools/adb') : 'adb';
  const deviceList = execFileSync(adbPath, ['devices'], { encoding: 'utf8' });
  for (const [, serial] of deviceList.matchAll(/^(\S+)\s+device\s*$/gm)) {
    execFileSync(adbPath, ['-s', serial, 'reverse', `tcp:${PORT}`, `tcp:${PORT}`]);
  }
};

const [platform, ...cliOptions] = process.argv.slice(2);
writeEnvFile();
const { status } = spawnSync(
  process.execPath,
  ['node_modules/react-native/cli.js', `run-${platform}`, `--port=${METRO_PORT}`, ...cliOptions],
  { cwd: PROJECT_ROOT, stdio: 'inherit', env: { ...process.env, ENVFILE: ENV_FILE } },
);
if (status === 0 && platform === 'android') {
  forwardApiPort();
}
process.exitCode = status ?? 1;
