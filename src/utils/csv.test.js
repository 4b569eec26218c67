import { buildCsv, createNumberCell } from './csv';

it('uses semicolons where numbers have a decimal comma', () => {
  expect(buildCsv([['Käse', createNumberCell('-2.40')]], ',')).toBe('\ufeffKäse;-2,40');
});

it.each(['=SUM(A1)', '+49', '-x', '@x', '00417', '4006381333931'])('keeps %s as text', (text) => {
  expect(buildCsv([[text]], '.')).toBe(`\ufeff'${text}`);
});

it('quotes separators and line breaks', () => {
  expect(buildCsv([['a,b\nc']], '.')).toBe('\ufeff"a,b\nc"');
});
