import fs from 'node:fs';
import path from 'node:path';

const SCREENS_DIRECTORY = path.resolve(__dirname, '../screens');

// Metro's inline requires run a module when one of its exports is first read, which this records.
const recordScreenReads = () => {
  const fileNames = new Set();
  fs.readdirSync(SCREENS_DIRECTORY, { recursive: true })
    .filter(relativePath => /(Screen|Tab)\.js$/.test(relativePath))
    .forEach(relativePath => {
      const getExport = () => {
        fileNames.add(path.basename(relativePath));
        return () => null;
      };
      jest.doMock(
        path.join(SCREENS_DIRECTORY, relativePath),
        () => new Proxy({}, { get: getExport }),
      );
    });
  return fileNames;
};

const readFileNames = recordScreenReads();
const { renderApp } = require('../testing');

it('loads no screen but Home at launch', async () => {
  await renderApp();

  expect([...readFileNames]).toEqual(['HomeScreen.js']);
});
