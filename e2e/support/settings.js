// Addresses and browser options of a Playwright run. Runs with different E2E_PORTs are independent.
const fs = require('node:fs');
const path = require('node:path');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const basePort = Number(process.env.E2E_PORT ?? 4300);
const ports = { api: basePort, preview: basePort + 1, control: basePort + 2 };

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://localhost:5432/?sslmode=disable',
);
databaseUrl.pathname = `/staffnook_e2e_${basePort}`;

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory => BROWSER_NAMES.map(name => path.join(directory, name)))
      .find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
};

module.exports = {
  ports,
  apiUrl: `http://127.0.0.1:${ports.api}`,
  previewUrl: `http://127.0.0.1:${ports.preview}`,
  controlUrl: `http://127.0.0.1:${ports.control}`,
  databaseUrl: databaseUrl.href,
  outputDirectory: `build/e2e-${basePort}`,
  screenshotDirectory: path.resolve(__dirname, '../../screenshots'),
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  },
};
