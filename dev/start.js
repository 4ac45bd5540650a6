// `npm run dev`: starts the API, Metro and the browser preview, and stops them all together.
// With --fake the API is the in-memory one, which needs neither Go nor PostgreSQL.
// Other arguments, such as -reset, go to the Go server.
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { concurrently } = require('concurrently');
const seed = require('./seed.json');

const POLL_INTERVAL_MS = 250;
const DEFAULT_PORTS = { PORT: 8080, PREVIEW_PORT: 5173, METRO_PORT: 8081 };
const DEFAULT_MAIL_PAGE_PORT = 8025;

const isFake = process.argv.includes('--fake');
const defaultPorts = {
  ...DEFAULT_PORTS,
  ...(!isFake && { MAIL_PAGE_PORT: DEFAULT_MAIL_PAGE_PORT }),
};
const ports = Object.fromEntries(
  Object.entries(defaultPorts).map(([name, port]) => [name, process.env[name] ?? String(port)]),
);

// The Go server listens on API_HOST alone; everything else stays on loopback.
const apiHost = (!isFake && process.env.API_HOST) || '127.0.0.1';

const getUrl = portName =>
  `http://${portName === 'PORT' ? apiHost : '127.0.0.1'}:${ports[portName]}`;

const checkPortIsFree = ([name, port]) =>
  new Promise((resolve, reject) => {
    const server = net
      .createServer()
      .listen(Number(port), '127.0.0.1', () => server.close(resolve));
    server.on('error', ({ code }) =>
      reject(new Error(`Port ${port} is not available (${code}). Free it, or set ${name}.`)),
    );
  });

const waitForUrl = async url => {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
};

const printSummary = () => {
  const logins = seed.demoLogins
    .map(key => seed.employees.find(({ email }) => email.startsWith(`${key}@`)))
    .map(({ role, email, password }) => `  ${role.padEnd(9)} ${email.padEnd(33)} ${password}`);
  console.log(`
Staffnook is running. Ctrl+C stops it.

  Preview   ${getUrl('PREVIEW_PORT')}
  API       ${getUrl('PORT')}
  Metro     ${getUrl('METRO_PORT')} (for npm run ios or npm run android)
  Mail      ${isFake ? 'codes are printed here' : getUrl('MAIL_PAGE_PORT')}

Demo logins for ${seed.company.name}:

${logins.join('\n')}
`);
};

const startProcesses = () => {
  const env = {
    ...ports,
    API_URL: getUrl('PORT'),
    PREVIEW_URL: getUrl('PREVIEW_PORT'),
    MAIL_PAGE_URL: isFake ? '' : getUrl('MAIL_PAGE_PORT'),
  };
  const commandsByName = {
    'The API': isFake
      ? 'node dev/fake-api/main.js'
      : `go -C server run ./dev ${process.argv.slice(2).join(' ')}`,
    Metro: `react-native start --no-interactive --port ${ports.METRO_PORT}`,
    'The preview': 'vite -c dev/preview/vite.config.mjs --logLevel warn',
  };
  return concurrently(
    Object.entries(commandsByName).map(([name, command]) => ({ name, command, env })),
    // Metro exits with 0 on some failures, so any exit stops the others.
    { cwd: path.join(__dirname, '..'), raw: true, killOthersOn: ['failure', 'success'] },
  );
};

const runUntilStopped = async () => {
  await Promise.all(Object.entries(ports).map(checkPortIsFree));
  if (!isFake) {
    console.log('Compiling the Go server. The first build takes a minute or two.');
  }
  const { result } = startProcesses();
  let hasReceivedSignal = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      hasReceivedSignal = true;
    });
  }
  const readyUrls = [
    `${getUrl('PORT')}/healthz`,
    `${getUrl('METRO_PORT')}/status`,
    getUrl('PREVIEW_PORT'),
  ];
  Promise.all(readyUrls.map(waitForUrl)).then(printSummary);

  const [firstExit] = await result.catch(closeEvents => closeEvents);
  if (!hasReceivedSignal) {
    throw new Error(`${firstExit.command.name} exited (see above), so everything was stopped.`);
  }
};

runUntilStopped().then(
  () => process.exit(0),
  error => {
    console.error(`\n${error.message}`);
    process.exit(1);
  },
);
