import { emailSchema, quantitySchema, reasonSchema } from './inputs';

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

it.each(['2,5', '2.5', ' 2.50 '])('reads the quantity %j as 2.5', (text) => {
  expect(quantitySchema.parse(text)).toBe('2.5');
});

it.each([
  ['1,2345', 'validation.threeDecimals'],
  ['0', 'validation.quantityRange'],
  ['10000', 'validation.quantityRange'],
  ['1.000,5', 'validation.number'],
  ['', 'validation.number'],
])('refuses the quantity %j with %s', (text, expected) => {
  expect(getMessage(quantitySchema, text)).toBe(expected);
});

it('does not count spaces towards a reason', () => {
  expect(getMessage(reasonSchema, '  no  ')).toBe('validation.reasonTooShort');
});

it('trims and lower-cases an e-mail address', () => {
  expect(emailSchema.parse(' Chef@Hotel.example ')).toBe('chef@hotel.example');
});
