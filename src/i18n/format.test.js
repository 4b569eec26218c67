import { createFormatters } from './format';
import { createI18n } from './index';
import { LANGUAGES } from './languages';
import { parseDecimal } from '../domain/quantity';
import { buildCsv, createNumberCell } from '../utils/csv';

function createFormattersFor(language) {
  const { t } = createI18n(language);
  return createFormatters({ language, currency: 'EUR', timeZone: 'Europe/Paris', today: '2027-01-11', t });
}

const normaliseSpaces = (text) => text.replace(/\s/g, ' ');

it.each([
  ['en', '€12,345.50'],
  ['de', '12.345,50 €'],
  ['fr', '12 345,50 €'],
  ['es', '12.345,50 €'],
  ['it', '12.345,50 €'],
])('formats money in %s', (language, expected) => {
  expect(normaliseSpaces(createFormattersFor(language).formatMoney('12345.5'))).toBe(expected);
});

it.each([
  ['en', 'Monday 2 March 2026'],
  ['de', 'Montag, 2. März 2026'],
  ['fr', 'lundi 2 mars 2026'],
  ['es', 'lunes, 2 de marzo de 2026'],
  ['it', 'lunedì 2 marzo 2026'],
])('adds the year to a date of another year in %s', (language, expected) => {
  expect(createFormattersFor(language).formatDate('2026-03-02', 'long')).toBe(expected);
});

it.each([
  ['2027-02-01', '1er févr.'],
  ['2027-02-21', '21 févr.'],
])('uses a French ordinal only for the first day of a month: %s', (date, expected) => {
  expect(createFormattersFor('fr').formatDate(date, 'medium')).toBe(expected);
});

it.each(Object.keys(LANGUAGES))('parses the initial text of a number field in %s', (language) => {
  expect(parseDecimal(createFormattersFor(language).formatInput('1234.5'))).toBe('1234.5');
});

it.each(['de', 'fr', 'es', 'it'])('writes CSV with semicolons and decimal commas in %s', (language) => {
  const { decimalSeparator } = createFormattersFor(language);

  expect(buildCsv([['Butter', createNumberCell('2.40')]], decimalSeparator)).toContain('Butter;2,40');
});
