import { findProbeLayout } from '../../domain/probeLayouts';

const POLL_INTERVAL_MILLISECONDS = 1000;

/**
 * Reads temperatures from an open `connection` by notification and, where the device allows it, by polling.
 * `onReading` gets °C or, for a sensor error, null. Returns a function that stops it, or null if the device
 * has no supported layout.
 */
export function startProbeSession({ characteristics }, { onReading, onButtonPress }) {
  const layout = findProbeLayout(characteristics);
  if (!layout) return null;
  const findCharacteristic = (uuid) =>
    characteristics.find((entry) => entry.serviceUuid === layout.serviceUuid && entry.uuid === uuid);
  const sources = layout.readingUuids.map(findCharacteristic).filter(Boolean);
  const readable = sources.find((source) => source.canRead);
  const commands = findCharacteristic(layout.commands?.uuid);
  let isStopped = false;
  let pollTimer;

  const reportBytes = (bytes) => isStopped || onReading(layout.parse(bytes));

  /** A failure needs no handling: the last reading expires, and a disconnection is reported separately. */
  async function measure() {
    await commands?.write(layout.commands.measure).catch(() => {});
    await readable?.read().then(reportBytes, () => {});
  }

  async function poll() {
    await measure();
    if (!isStopped) pollTimer = setTimeout(poll, POLL_INTERVAL_MILLISECONDS);
  }

  sources.filter((source) => source.canNotify).forEach((source) => source.monitor(reportBytes));
  commands?.monitor(async (bytes) => {
    if (!layout.commands.buttonPressed.every((byte, index) => bytes[index] === byte)) return;
    await measure();
    if (!isStopped) onButtonPress();
  });
  if (readable) poll();

  return () => {
    isStopped = true;
    clearTimeout(pollTimer);
  };
}
