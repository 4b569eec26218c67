import { getAssignableCode, parseBarcode } from './barcode';

const GS = '\u001d';

it.each([
  ['iOS', `01040123450000161727033110L7`],
  ['Android GS1-128', `]C101040123450000161727033110L7`],
  ['Android DataMatrix', `${GS}010401234500001610L7${GS}17270331`],
  ['typed', '(01) 04012345000016 (17) 270331 (10) L7'],
  ['Digital Link', 'https://id.example/01/04012345000016/10/L7?17=270331'],
])('reads GTIN, expiry and lot from %s data', (_source, data) => {
  expect(parseBarcode({ data, type: 'code128' })).toEqual({
    code: '04012345000016',
    expiryDate: '2027-03-31',
    lot: 'L7',
  });
});

it.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('expands the UPC-E %s', (data, expected) => {
  expect(parseBarcode({ data, type: 'upc_e' }).code).toBe(expected);
});

it('does not expand an EAN-8', () => {
  expect(parseBarcode({ data: '01234565', type: 'ean8' }).code).toBe('00000001234565');
});

it('does not take an EAN-13 for GS1 elements', () => {
  expect(parseBarcode({ data: '4006381333931', type: 'ean13' })).toEqual({ code: '04006381333931' });
});

it.each([
  ['3103001250', '1.25'],
  ['3202001000', '4.536'],
])('reads the net weight %s in kilograms', (element, expected) => {
  expect(parseBarcode({ data: `0104012345000016${element}` }).netWeightKg).toBe(expected);
});

it('reads day 00 as the end of the month', () => {
  expect(parseBarcode({ data: '010401234500001615280200' }).expiryDate).toBe('2028-02-29');
});

it('leaves out a date with month 13', () => {
  expect(parseBarcode({ data: '010401234500001617271301' })).toEqual({ code: '04012345000016' });
});

it('keeps any other text as it is', () => {
  expect(parseBarcode({ data: 'Shelf 4/b', type: 'qr' })).toEqual({ code: 'Shelf 4/b' });
});

it('assigns only the GTIN of a GS1 code', () => {
  expect(getAssignableCode({ data: ']C101040123450000161727033110L7' })).toBe('4012345000016');
});
