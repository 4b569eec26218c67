import { PROBE_LAYOUTS } from '../../src/domain/probeLayouts';

const { blueTherm, healthThermometer } = PROBE_LAYOUTS;

function encodeBlueTherm(celsius) {
  return new Uint8Array(Float32Array.of(celsius ?? NaN).buffer);
}

function encodeHealthThermometer(celsius) {
  const mantissa = celsius === null ? 0x7fffff : Math.round(celsius * 10);
  return Uint8Array.of(0, mantissa, mantissa >> 8, mantissa >> 16, celsius === null ? 0 : -1);
}

const DEVICES = [
  {
    id: 'C4:7F:51:0A:3B:92',
    name: 'Thermapen Blue',
    serviceUuids: [],
    manufacturerData: Uint8Array.of(0x76, 0x03),
    layout: blueTherm,
    encode: encodeBlueTherm,
  },
  {
    id: 'E1:20:9C:44:07:5D',
    name: 'Cold room probe',
    serviceUuids: [healthThermometer.serviceUuid],
    manufacturerData: null,
    layout: healthThermometer,
    encode: encodeHealthThermometer,
  },
  { id: '7A:11:D0:62:FE:18', name: 'Kitchen speaker', serviceUuids: [], manufacturerData: null },
];

/**
 * Two probes and a speaker. `preview.bluetoothState` is the initial state. `preview.probe` has
 * `setTemperature(celsius)` (null is a sensor error), `pressButton()`, `setInRange(isInRange)` and
 * `setBluetoothState(state)`.
 */
export function createFakeBluetooth(preview) {
  const stateListeners = new Set();
  const connections = new Set();
  let state = preview.bluetoothState ?? 'on';
  let celsius = 3.4;
  let isInRange = true;

  function dropConnections() {
    const dropped = [...connections];
    connections.clear();
    dropped.forEach((connection) => connection.onDisconnect());
  }

  function createCharacteristics({ device: { layout, encode }, listeners }) {
    if (!layout) return [];
    return [layout.readingUuids[0], layout.commands?.uuid].filter(Boolean).map((uuid) => ({
      serviceUuid: layout.serviceUuid,
      uuid,
      canRead: layout === blueTherm,
      canNotify: true,
      read: async () => encode(celsius),
      write: async () => {},
      monitor: (listener) => listeners.set(uuid, listener),
    }));
  }

  preview.probe = {
    getConnectionCount: () => connections.size,
    setTemperature(value) {
      celsius = value;
      for (const { device, listeners } of connections) {
        listeners.get(device.layout?.readingUuids[0])?.(device.encode(celsius));
      }
    },
    pressButton() {
      const { uuid, buttonPressed } = blueTherm.commands;
      connections.forEach(({ listeners }) => listeners.get(uuid)?.(Uint8Array.from(buttonPressed)));
    },
    setInRange(value) {
      isInRange = value;
      if (!isInRange) dropConnections();
    },
    setBluetoothState(value) {
      state = value;
      if (state !== 'on') dropConnections();
      stateListeners.forEach((listener) => listener(state));
    },
  };

  return {
    requestPermission: async () => {},

    addStateListener(listener) {
      stateListeners.add(listener);
      Promise.resolve().then(() => stateListeners.has(listener) && listener(state));
      return { remove: () => stateListeners.delete(listener) };
    },

    startScan({ onDevice }) {
      const timer = setTimeout(() => isInRange && DEVICES.forEach((device) => onDevice(device)), 300);
      return { remove: () => clearTimeout(timer) };
    },

    async connect(deviceId, onDisconnect) {
      if (!isInRange || state !== 'on') throw new Error(`Device ${deviceId} is unreachable`);
      const device = DEVICES.find(({ id }) => id === deviceId);
      const connection = { device, listeners: new Map(), onDisconnect };
      connections.add(connection);
      return {
        characteristics: createCharacteristics(connection),
        close: () => connections.delete(connection),
      };
    },
  };
}
