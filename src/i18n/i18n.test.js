import fs from 'node:fs';
import path from 'node:path';

import { resolveLanguage, resources } from './i18n';

const listEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = namespace =>
  Object.fromEntries(
    listEntries(namespace).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );

it.each(Object.keys(resources.en))('has the same keys and placeholders in German for %s', name => {
  expect(getPlaceholdersByKey(resources.de[name])).toEqual(
    getPlaceholdersByKey(resources.en[name]),
  );
});

it.each(Object.keys(resources))('registers every namespace file of %s', language => {
  const fileNames = fs
    .readdirSync(path.join(__dirname, language))
    .filter(name => name.endsWith('.json'));

  expect(
    Object.keys(resources[language])
      .map(name => `${name}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

it('defines each error code in one namespace', () => {
  const codes = Object.values(resources.en).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

it.each([
  ['de-AT', 'de'],
  ['de_DE', 'de'],
  ['fr-FR', 'en'],
  [undefined, 'en'],
])('resolves language tag %s to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
