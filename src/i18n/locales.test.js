import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from './index';
import { LANGUAGES } from './languages';
import permissionTexts from './permissionTexts.json';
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
const listPluralKeys = (language) =>
  listTexts(language)
    .map(([key]) => key)
    .filter((key) => PLURAL_SUFFIX.test(key));

/** Returns each placeholder with its format. A singular may leave out the count, as in "Order saved". */
function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/(?<=\{\{).*?(?=\}\})/g))].sort();
  return key.endsWith('_one') ? placeholders.filter((name) => !/^count\b/.test(name)) : placeholders;
}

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

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  it('defines each key once', () => {
    const keys = listTexts(language).map(([key]) => key);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('has no empty text', () => {
    expect(listTexts(language).filter(([, text]) => !text.trim())).toEqual([]);
  });

  it('has every plural form that its rules can select', () => {
    const i18n = createI18n(language);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const requiredKeys = [...listPluralKeys('en'), ...listPluralKeys(language)].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(requiredKeys.filter((key) => !i18n.getResource(language, 'translation', key))).toEqual([]);
  });

  it('has the texts of the permission prompts', () => {
    expect(Object.keys(permissionTexts[language])).toEqual(Object.keys(permissionTexts.en));
  });
});

describe.each(Object.keys(LANGUAGES).filter((language) => language !== 'en'))('%s', (language) => {
  it('has the same keys as English', () => {
    expect(listKeys(language)).toEqual(englishKeys);
  });

  it('has the same placeholders as English', () => {
    const englishTexts = Object.fromEntries(listTexts('en'));
    const isDifferent = ([key, text]) =>
      englishTexts[key] &&
      String(listPlaceholders(key, text)) !== String(listPlaceholders(key, englishTexts[key]));

    expect(listTexts(language).filter(isDifferent)).toEqual([]);
  });
});

it('has a no-break space before French double punctuation and inside guillemets', () => {
  const wrongSpacing = /[^\u00a0][;?!%»]|[^\u00a0]:(\s|$)|«[^\u00a0]/;

  expect(listTexts('fr').filter(([, text]) => wrongSpacing.test(text))).toEqual([]);
});
