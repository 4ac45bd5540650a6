// Runs the browser preview against the Go development server, on a database recreated per run.
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const settings = require('./e2e/support/settings');

// The first Go build takes minutes on two cores.
const SERVER_START_TIMEOUT_MS = 600_000;

const outputDirectory = path.join(__dirname, settings.outputDirectory);
const viteOptions = `-c dev/preview/vite.config.mjs --logLevel error --outDir "${outputDirectory}/preview"`;
const serverOptions = {
  timeout: SERVER_START_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 3_000 },
};
// One script visits up to twenty screens.
const screenScripts = { testDir: 'e2e/screenshots', testMatch: '*.js', timeout: 300_000 };

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: settings.previewUrl,
    launchOptions: settings.launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { ...screenScripts, name: 'accessibility', grep: /\(light\)/ },
    { ...screenScripts, name: 'screenshots', metadata: { writesImages: true } },
    { name: 'readme', testDir: 'e2e/readme', testMatch: '*.js' },
    {
      name: 'bench',
      testDir: 'e2e/bench',
      testMatch: '*.bench.js',
      timeout: 900_000,
      use: { navigationTimeout: 30_000 },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'server',
      command: `go -C server run ./dev -reset -empty -data-directory "${outputDirectory}/data"`,
      url: `${settings.apiUrl}/healthz`,
      env: {
        DATABASE_URL: settings.databaseUrl,
        PORT: String(settings.ports.api),
        MAIL_PAGE_PORT: String(settings.ports.control),
      },
    },
    {
      ...serverOptions,
      name: 'preview',
      // A page loads one bundle, where Vite's development server would send hundreds of modules.
      command: `npx vite build ${viteOptions} --emptyOutDir && npx vite preview ${viteOptions}`,
      url: settings.previewUrl,
      env: { API_URL: settings.apiUrl, PREVIEW_PORT: String(settings.ports.preview) },
    },
  ],
});
