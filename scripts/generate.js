// Regenerates the OpenAPI bundle, the Go interface, the sqlc queries, and the app's API types and
// currency table.
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const { bundleOpenApi } = require('./bundle-openapi');

const ROOT_DIRECTORY = path.join(__dirname, '..');

const runCommand = (command, args) => promisify(execFile)(command, args, { cwd: ROOT_DIRECTORY });

const runGoTool = (...args) =>
  runCommand('go', ['-C', 'server', 'tool', '-modfile=tools/go.mod', ...args]);

const generateCurrencyTable = async () => {
  const { stdout } = await runCommand('go', ['-C', 'server', 'run', './internal/currency/table']);
  fs.writeFileSync(path.join(ROOT_DIRECTORY, 'src/rules/currencies.gen.json'), stdout);
};

const generateCode = async () => {
  const bundle = bundleOpenApi(path.join(ROOT_DIRECTORY, 'server/openapi'));
  fs.writeFileSync(path.join(ROOT_DIRECTORY, 'server/openapi.yaml'), bundle);

  await Promise.all([
    runGoTool('oapi-codegen', '-config', 'oapi-codegen.yaml', 'openapi.yaml'),
    runGoTool('sqlc', 'generate'),
    generateCurrencyTable(),
    runCommand('npx', [
      'openapi-typescript',
      'server/openapi.yaml',
      '--output',
      'src/services/api.d.ts',
      '--default-non-nullable=false',
    ]),
  ]);
};

generateCode().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
