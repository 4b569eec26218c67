// Seeded properties of the barcode and number parsers.
import { parseBarcode } from './barcode';
import { parseDecimal } from './quantity';
import { createRandom, pickItem } from '../../benchmarks/support/statistics';

const SAMPLE_COUNT = 2000;
const DIGITS = [...'0123456789'];
const FRAGMENTS = [
  ...DIGITS,
  ...'()-+., /?=%é\u001d',
  '01',
  '17',
  '310',
  ']C1',
  '04012345000016',
  'https://id.example/01/',
];

const random = createRandom(2027);
const pickLength = (maxLength) => 1 + Math.floor(random() * maxLength);
const generateText = (parts, length) => Array.from({ length }, () => pickItem(parts, random)).join('');
const generateSamples = (generate) => Array.from({ length: SAMPLE_COUNT }, generate);

function generateGtin(length) {
  const body = generateText(DIGITS, length - 1);
  const sum = [...body].reverse().reduce((total, digit, index) => total + digit * (index % 2 ? 1 : 3), 0);
  return body + ((10 - (sum % 10)) % 10);
}

it('gives every padded form of a GTIN the same code', () => {
  for (const gtin of generateSamples(() => generateGtin(12))) {
    const codes = [gtin, `0${gtin}`, `00${gtin}`].map((data) => parseBarcode({ data }).code);

    expect(codes).toEqual(Array(3).fill(`00${gtin}`));
  }
});

it('reads back the GTIN and the lot of a GS1 code', () => {
  for (const [code, lot] of generateSamples(() => [
    generateGtin(14),
    generateText([...DIGITS, ...'ABz-/'], pickLength(20)),
  ])) {
    expect(parseBarcode({ data: `]C101${code}10${lot}\u001d17270331` })).toEqual({
      code,
      lot,
      expiryDate: '2027-03-31',
    });
  }
});

it('returns a code for any scanned text', () => {
  for (const data of generateSamples(() => generateText(FRAGMENTS, pickLength(14)))) {
    expect(parseBarcode({ data }).code).toEqual(expect.any(String));
  }
});

it('reads a typed number alike with a comma and with a point', () => {
  for (const parts of generateSamples(() => [
    generateText(DIGITS, pickLength(6)),
    generateText(DIGITS, pickLength(4)),
  ])) {
    const values = [',', '.'].map((separator) => Number(parseDecimal(parts.join(separator))));

    expect(values).toEqual(Array(2).fill(Number(parts.join('.'))));
  }
});

it('returns a plain decimal or null for any typed text', () => {
  for (const text of generateSamples(() => generateText(FRAGMENTS, pickLength(5)))) {
    expect(String(parseDecimal(text))).toMatch(/^(null|-?\d+(\.\d+)?)$/);
  }
});
