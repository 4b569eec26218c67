// GTIN and GS1 parsing. `rule-cases/barcode.json` tests the compared form here and on the server.
import Big from 'big.js';
import { isExists, lastDayOfMonth } from 'date-fns';

import { toDateString } from '../utils/dates';

const GROUP_SEPARATOR = '\u001d';
const GTIN_LENGTHS = [8, 12, 13, 14];
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GS1_START = /^(\](C1|d2|Q3|e0)|\u001d)/;
const KILOGRAMS_PER_POUND = '0.45359237';

// Each matches one application identifier (AI) and its value at the start of the remaining data.
const ELEMENT_PATTERNS = [
  /^(00)(\d{18})/,
  /^(01|02)(\d{14})/,
  /^(1[1-7])(\d{6})/,
  /^(20)(\d{2})/,
  /^(3[1-6]\d\d)(\d{6})/,
  /^(41\d)(\d{13})/,
  // Every other AI has a variable length. Only the lot (10) is read, so two digits identify enough.
  /^(\d\d)([^\u001d]+)/,
];

export function isGtin(code) {
  if (!GTIN_LENGTHS.includes(code.length) || !/^\d+$/.test(code)) return false;
  const weightedSum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

/** Returns the form in which codes are compared: a GTIN as 14 digits, any other code as it is. */
export function normaliseBarcode(code) {
  return isGtin(code) ? code.padStart(14, '0') : code;
}

/** Returns every way in which a normalised `code` can have been assigned, the shortest first. */
export function listBarcodeForms(code) {
  if (!isGtin(code)) return [code];
  return GTIN_LENGTHS.filter((length) => /^0*$/.test(code.slice(0, -length))).map((length) =>
    code.slice(-length),
  );
}

function expandUpcE(code) {
  const [first, a, b, c, d, e, f, check] = code;
  if (f <= '2') return `${first}${a}${b}${f}0000${c}${d}${e}${check}`;
  if (f === '3') return `${first}${a}${b}${c}00000${d}${e}${check}`;
  if (f === '4') return `${first}${a}${b}${c}${d}00000${e}${check}`;
  return `${first}${a}${b}${c}${d}${e}0000${f}${check}`;
}

function readElementString(text) {
  const elements = {};
  let remaining = text;
  while (remaining) {
    const match = ELEMENT_PATTERNS.map((pattern) => pattern.exec(remaining)).find(Boolean);
    if (!match) break;
    elements[match[1]] = match[2];
    remaining = remaining.slice(match[0].length).replace(/^\u001d/, '');
  }
  return elements;
}

function readDigitalLink(url) {
  const match = /^https?:\/\/[^?#]*?\/01\/(\d{8,14})((?:\/[^?#]*)?)(?:\?([^#]*))?(?:#|$)/i.exec(url);
  if (!match) return {};
  const [, gtin, path, query = ''] = match;
  const pairs = `${query}&${path.replace(/\/([^/]+)\/([^/]+)/g, '$1=$2&').replace(/\+/g, '%2B')}`;
  return { ...Object.fromEntries(new URLSearchParams(pairs)), '01': gtin };
}

function readElements(data) {
  if (/^https?:/i.test(data)) return readDigitalLink(data);
  // The bracketed form is what is printed under the bars, and so what people type.
  const text = /^\(0[012]\)/.test(data) ? data.replace(/\s*\((\d{2,4})\)\s*/g, `${GROUP_SEPARATOR}$1`) : data;
  // iOS reports GS1 data without any prefix.
  const isGs1 = GS1_START.test(text) || /^0[12]\d{14}/.test(text);
  return isGs1 ? readElementString(text.replace(SYMBOLOGY_PREFIX, '').replace(/^\u001d/, '')) : {};
}

/** Reads YYMMDD. Day 00 is the end of the month, and the year lies from 49 years back to 50 ahead. */
function readDate(digits) {
  if (!/^\d{6}$/.test(digits ?? '')) return undefined;
  const [shortYear, month, day] = digits.match(/../g).map(Number);
  const firstYear = new Date().getFullYear() - 49;
  const year = firstYear + ((shortYear - (firstYear % 100) + 100) % 100);
  if (!isExists(year, month - 1, day || 1)) return undefined;
  const date = new Date(year, month - 1, day || 1);
  return toDateString(day ? date : lastDayOfMonth(date));
}

function readNetWeight(elements) {
  const identifier = Object.keys(elements).find(
    (key) => /^3[12]0[0-5]$/.test(key) && /^\d{6}$/.test(elements[key]),
  );
  if (!identifier) return undefined;
  const weight = Big(elements[identifier]).div(10 ** Number(identifier[3]));
  return (identifier[1] === '2' ? weight.times(KILOGRAMS_PER_POUND).round(3) : weight).toFixed();
}

/**
 * Reads a scanned or typed code. `type` is the camera's symbology, which alone tells UPC-E from EAN-8.
 *
 * @returns {{ code: string, lot?: string, expiryDate?: string, netWeightKg?: string }}
 */
export function parseBarcode({ data, type }) {
  const text = data.trim();
  const elements = readElements(text);
  const gtin = elements['01'] ?? elements['02'];
  if (gtin && isGtin(gtin)) {
    const details = {
      lot: elements['10'],
      expiryDate: readDate(elements['17'] ?? elements['15']),
      netWeightKg: readNetWeight(elements),
    };
    return {
      code: normaliseBarcode(gtin),
      ...Object.fromEntries(Object.entries(details).filter(([, value]) => value)),
    };
  }
  const code = text.replace(SYMBOLOGY_PREFIX, '');
  // People type the spaces that are printed between the digit groups.
  const digits = code.replace(/ /g, '');
  const candidate = type === 'upc_e' && /^\d{8}$/.test(digits) ? expandUpcE(digits) : digits;
  return { code: isGtin(candidate) ? normaliseBarcode(candidate) : code };
}

/** Returns the form in which to assign a scan: as it is printed where that is a plain GTIN. */
export function getAssignableCode(scan) {
  const { code } = parseBarcode(scan);
  return normaliseBarcode(scan.data) === code ? scan.data : listBarcodeForms(code)[0];
}
