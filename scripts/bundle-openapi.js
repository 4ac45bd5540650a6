// Merges the per-feature files in server/openapi/ into the one contract, server/openapi.yaml.
const fs = require('node:fs');
const path = require('node:path');
const YAML = require('yaml');

const BASE_FILE_NAME = 'base.yaml';
const HEADER = '# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.\n';

// Paths (path, then method) and components (kind, then name) are both two levels deep.
const mergeSection = (target, source, fileName) => {
  for (const [groupKey, entries] of Object.entries(source ?? {})) {
    target[groupKey] ??= {};
    for (const [key, value] of Object.entries(entries)) {
      if (key in target[groupKey]) {
        throw new Error(`${fileName}: duplicate definition of ${groupKey} ${key}`);
      }
      target[groupKey][key] = value;
    }
  }
};

const bundleOpenApi = sourceDirectory => {
  const readDocument = fileName =>
    YAML.parse(fs.readFileSync(path.join(sourceDirectory, fileName), 'utf8'));
  const bundle = { ...readDocument(BASE_FILE_NAME), paths: {} };
  const featureFileNames = fs
    .readdirSync(sourceDirectory)
    .filter(fileName => fileName.endsWith('.yaml') && fileName !== BASE_FILE_NAME)
    .sort();

  for (const fileName of featureFileNames) {
    const { paths, components } = readDocument(fileName);
    mergeSection(bundle.paths, paths, fileName);
    mergeSection(bundle.components, components, fileName);
  }
  return (
    HEADER +
    YAML.stringify(bundle, { aliasDuplicateObjects: false, compat: 'yaml-1.1', lineWidth: 0 })
  );
};

module.exports = { bundleOpenApi };
