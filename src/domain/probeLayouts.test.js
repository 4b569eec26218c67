import { Buffer } from 'node:buffer';

import Big from 'big.js';

import {
  isProbeAdvertisement,
  parseBlueTherm,
  parseEnvironmentalSensing,
  parseHealthThermometer,
} from './probeLayouts';

const SEED = 20270111;
const SAMPLE_COUNT = 5000;
const PARSERS = { parseBlueTherm, parseEnvironmentalSensing, parseHealthThermometer };

/** Returns `createSample(randomInteger)` for each sample, from a seeded generator (Park and Miller). */
function generateSamples(createSample) {
  let state = SEED;
  function randomInteger(min, max) {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  }
  return Array.from({ length: SAMPLE_COUNT }, () => createSample(randomInteger));
}

it.each([
  ['parseHealthThermometer', '002A0000FF', '4.2'],
  ['parseHealthThermometer', '0049FFFFFF', '-18.3'],
  ['parseHealthThermometer', '019A0100FF', '5.0'],
  ['parseHealthThermometer', '06340000FFEB07010B0A1E0002', '5.2'],
  ['parseHealthThermometer', '00FFFF7F00', null],
  ['parseHealthThermometer', '0000008000', null],
  ['parseHealthThermometer', '00FEFF7F00', null],
  ['parseHealthThermometer', '0002008000', null],
  ['parseHealthThermometer', '002A00', null],
  ['parseEnvironmentalSensing', 'DAF8', '-18.3'],
  ['parseEnvironmentalSensing', '0080', null],
  ['parseEnvironmentalSensing', 'FFFF', '0.0'],
  ['parseBlueTherm', '00009040', '4.5'],
  ['parseBlueTherm', 'FFFFFFFF', null],
])('%s reads %s as %s', (name, hex, expected) => {
  expect(PARSERS[name](Buffer.from(hex, 'hex'))).toBe(expected);
});

it('decodes any encoded temperature to the same rounded value in each layout', () => {
  const mismatches = generateSamples((randomInteger) => randomInteger(-5000, 30000)).filter((hundredths) => {
    const [health, environmental, blueTherm] = [Buffer.alloc(5), Buffer.alloc(2), Buffer.alloc(4)];
    health.writeIntLE(hundredths, 1, 3);
    health.writeInt8(-2, 4);
    environmental.writeInt16LE(hundredths);
    blueTherm.writeFloatLE(hundredths / 100);
    const expected = Big(hundredths).div(100).round(1, Big.roundHalfUp).toFixed(1);
    return [
      parseHealthThermometer(health),
      parseEnvironmentalSensing(environmental),
      parseBlueTherm(blueTherm),
    ].some((celsius) => celsius !== expected);
  });

  expect(mismatches).toEqual([]);
});

it.each(Object.keys(PARSERS))('%s returns null or one decimal for arbitrary bytes', (name) => {
  const results = generateSamples((randomInteger) =>
    PARSERS[name](Uint8Array.from({ length: randomInteger(0, 14) }, () => randomInteger(0, 255))),
  );

  expect(results.filter((celsius) => celsius !== null && !/^-?\d{1,4}\.\d$/.test(celsius))).toEqual([]);
});

it.each([
  ['the ETI company id', { manufacturerData: Uint8Array.of(0x76, 0x03, 0x01) }, true],
  ['the Health Thermometer service', { serviceUuids: ['00001809-0000-1000-8000-00805f9b34fb'] }, true],
  ['another company id', { manufacturerData: Uint8Array.of(0x4c, 0x00) }, false],
  ['one byte of manufacturer data', { manufacturerData: Uint8Array.of(0x76) }, false],
])('classifies an advertisement with %s', (_name, fields, expected) => {
  expect(isProbeAdvertisement({ serviceUuids: [], manufacturerData: null, ...fields })).toBe(expected);
});
