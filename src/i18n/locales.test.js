import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from './languages';
import openApi from '../../server/openapi.json';

const SOURCE_DIRECTORY = path.resolve('src');
const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listTexts = (language) => LANGUAGES[language].bundles.flatMap((bundle) => flattenTexts(bundle));
const listKeys = (language) =>
  [...new Set(listTexts(language).map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
const listPlaceholders = (text) => [...new Set(text.match(/(?<=\{\{)(?!count\b)\w+/g))].sort();

const englishKeys = listKeys('en');
const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file) && !file.includes('.test.'))
  .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
  .join('\n');
const namespaces = [...new Set(englishKeys.map((key) => key.split('.')[0]))];
const literalKeys = [
  ...source.matchAll(new RegExp(`['"]((?:${namespaces.join('|')})\\.[\\w.]+)['"]`, 'g')),
].map((match) => match[1]);
const keyPatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
  (match) => new RegExp(`^${match[1].replace(/\$\{[^}]*\}/g, '\\w+')}$`),
);

it('has a text for every key in the code', () => {
  const usedKeys = [...literalKeys, ...[...source.matchAll(/\bt\(\s*'([^']+)'/g)].map((match) => match[1])];

  expect(
    usedKeys.filter((used) => !englishKeys.some((key) => key === used || key.startsWith(`${used}.`))),
  ).toEqual([]);
});

it('has no text that the code does not use', () => {
  const isUsed = (key) =>
    literalKeys.some((used) => key === used || key.startsWith(`${used}.`)) ||
    keyPatterns.some((pattern) => pattern.test(key));

  expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
});

it('defines each key once', () => {
  const keys = listTexts('en').map(([key]) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

it('has a text for every error code of the server', () => {
  const codes = openApi.components.schemas.Problem.properties.code.enum;

  expect(codes.filter((code) => !englishKeys.includes(`errors.${code}`))).toEqual([]);
});

it('has a title for every change that the app queues', () => {
  const entities = [...source.matchAll(/entity: '(\w+)',\s+(?:op|docId|payload)\b/g)].map(
    (match) => match[1],
  );

  expect(
    entities.filter((entity) => !englishKeys.some((key) => key.startsWith(`changes.${entity}.`))),
  ).toEqual([]);
});

describe.each(Object.keys(LANGUAGES).filter((language) => language !== 'en'))('%s', (language) => {
  it('has the same keys as English', () => {
    expect(listKeys(language)).toEqual(englishKeys);
  });

  it('has the same placeholders as English', () => {
    const englishTexts = Object.fromEntries(listTexts('en'));
    const isDifferent = ([key, text]) =>
      englishTexts[key] && String(listPlaceholders(text)) !== String(listPlaceholders(englishTexts[key]));

    expect(listTexts(language).filter(isDifferent)).toEqual([]);
  });
});
