// Starts the in-memory API on PORT.
const path = require('node:path');

const startServer = async port => {
  // src/rules uses Metro's import style, which Node cannot load; Vite's module runner can.
  const { runnerImport } = await import('vite');
  const importModule = async fileName =>
    (await runnerImport(path.join(__dirname, fileName))).module;
  const { createApp } = await importModule('createApp.js');
  const { acceptEventSocket } = await importModule('events.js');
  const { createState } = await importModule('state.js');

  const state = createState(require('../seed.json'), { sendMail: console.log });
  const server = createApp(state).listen(port, '127.0.0.1', error => {
    if (error) {
      console.error(`Cannot listen on PORT ${port}: ${error.message}`);
      process.exitCode = 1;
    }
  });
  server.on('upgrade', acceptEventSocket);
};

startServer(Number(process.env.PORT ?? 8080));
