const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { bundleOpenApi } = require('./bundle-openapi');

const bundleFeatures = (first, second) => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'openapi-'));
  try {
    fs.writeFileSync(path.join(directory, 'base.yaml'), 'components: {}');
    fs.writeFileSync(path.join(directory, 'first.yaml'), first);
    fs.writeFileSync(path.join(directory, 'second.yaml'), second);
    return bundleOpenApi(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
};

describe('bundleOpenApi', () => {
  it('merges the methods that two files declare on one path', () => {
    expect(bundleFeatures('paths: {/items: {get: {}}}', 'paths: {/items: {post: {}}}')).toMatch(
      /\/items:\s+get: {}\s+post: {}/,
    );
  });

  it.each([
    ['operation', 'paths: {/items: {get: {}}}', '/items get'],
    ['component', 'components: {schemas: {Item: {}}}', 'schemas Item'],
  ])('refuses a duplicate %s', (_, source, expectedName) => {
    expect(() => bundleFeatures(source, source)).toThrow(
      `second.yaml: duplicate definition of ${expectedName}`,
    );
  });
});
