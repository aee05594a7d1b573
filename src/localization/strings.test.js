import fs from 'node:fs';
import path from 'node:path';
import {FEATURE_STRINGS} from './strings';
import {STRINGS, translate} from './translate';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenStrings(STRINGS[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\w+\}/g))].sort(),
    ]),
  );
}

function findLiteralKeys() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(
      fileName => fileName.endsWith('.js') && !fileName.endsWith('.test.js'),
    )
    .map(fileName =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source =>
      [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(match => match[1]),
    );
}

test('German has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey('de')).toEqual(getPlaceholdersByKey('en'));
});

test('every key that the source names exists', () => {
  const missingKeys = findLiteralKeys().filter(
    key => translate('en', key, {count: 2}) === key,
  );

  expect(missingKeys).toEqual([]);
});

test('no two features define the same error code', () => {
  const codes = Object.values(FEATURE_STRINGS).flatMap(({en}) =>
    Object.keys(en.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test('count selects the singular or the plural', () => {
  expect(
    [1, 2].map(count => translate('en', 'common.itemCount', {count})),
  ).toEqual(['1 item', '2 items']);
});
