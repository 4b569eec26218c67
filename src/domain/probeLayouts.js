// The GATT layouts of the supported thermometers. A parser takes a characteristic's bytes and returns °C as
// a string with one decimal, or null for a sensor error or a malformed value.

const ETI_COMPANY_ID = 0x0376;
// IEEE 11073 FLOAT mantissas for +∞, NaN, "not at this resolution", reserved and −∞.
const SPECIAL_MANTISSAS = [0x7ffffe, 0x7fffff, 0x800000, 0x800001, 0x800002];
const UNKNOWN_INT16 = -0x8000;
const FAHRENHEIT_FLAG = 0x01;
// Beyond these, a value is a sensor fault rather than a temperature.
const MIN_PLAUSIBLE_CELSIUS = -273.15;
const MAX_PLAUSIBLE_CELSIUS = 2000;

const buildSigUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
const buildEtiUuid = (suffix) => `45544942-4c55-4554-4845-524db87a${suffix}`;
const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Rounds half away from zero. Thousandths come first, so that a binary fraction cannot move a tie. */
function roundCelsius(celsius) {
  if (!(celsius >= MIN_PLAUSIBLE_CELSIUS && celsius <= MAX_PLAUSIBLE_CELSIUS)) return null;
  const tenths = Math.round(Math.round(Math.abs(celsius) * 1000) / 100);
  return `${celsius < 0 && tenths > 0 ? '-' : ''}${(tenths / 10).toFixed(1)}`;
}

/** Characteristics 0x2A1C and 0x2A1E: a flags byte, a 24-bit mantissa and a base-10 exponent. */
export function parseHealthThermometer(bytes) {
  if (bytes.length < 5) return null;
  const view = createView(bytes);
  const word = view.getInt32(1, true);
  if (SPECIAL_MANTISSAS.includes(word & 0xffffff)) return null;
  const value = ((word << 8) >> 8) * 10 ** view.getInt8(4);
  return roundCelsius(bytes[0] & FAHRENHEIT_FLAG ? ((value - 32) * 5) / 9 : value);
}

/** Characteristic 0x2A6E: hundredths of a degree. */
export function parseEnvironmentalSensing(bytes) {
  if (bytes.length !== 2) return null;
  const hundredths = createView(bytes).getInt16(0, true);
  return hundredths === UNKNOWN_INT16 ? null : roundCelsius(hundredths / 100);
}

/** An IEEE 754 float32. The sensor-error value, FFFFFFFF, is NaN. */
export function parseBlueTherm(bytes) {
  return bytes.length === 4 ? roundCelsius(createView(bytes).getFloat32(0, true)) : null;
}

/** In order of preference, for a device that has several. */
export const PROBE_LAYOUTS = {
  blueTherm: {
    serviceUuid: buildEtiUuid('d700'),
    readingUuids: [buildEtiUuid('d701')],
    parse: parseBlueTherm,
    commands: { uuid: buildEtiUuid('d705'), measure: [0x10, 0x00], buttonPressed: [0x01, 0x00] },
  },
  healthThermometer: {
    serviceUuid: buildSigUuid('1809'),
    readingUuids: [buildSigUuid('2a1c'), buildSigUuid('2a1e')],
    parse: parseHealthThermometer,
  },
  environmentalSensing: {
    serviceUuid: buildSigUuid('181a'),
    readingUuids: [buildSigUuid('2a6e')],
    parse: parseEnvironmentalSensing,
  },
};

/** Returns the first layout that has a temperature among a device's `characteristics`, or undefined. */
export function findProbeLayout(characteristics) {
  return Object.values(PROBE_LAYOUTS).find((layout) =>
    characteristics.some(
      ({ serviceUuid, uuid }) => serviceUuid === layout.serviceUuid && layout.readingUuids.includes(uuid),
    ),
  );
}

/** Whether an advertisement names a supported service. BlueTherm advertises only its company id. */
export function isProbeAdvertisement({ serviceUuids, manufacturerData }) {
  const isEti =
    manufacturerData?.length >= 2 && createView(manufacturerData).getUint16(0, true) === ETI_COMPANY_ID;
  return isEti || Object.values(PROBE_LAYOUTS).some((layout) => serviceUuids.includes(layout.serviceUuid));
}
