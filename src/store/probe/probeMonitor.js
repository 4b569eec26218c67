import { startProbeSession } from './probeSession';
import { getOrCreate, memoizeByObject } from '../../utils/memoize';

const RECONNECT_DELAY_MILLISECONDS = 2000;
// An older reading may be of other goods, and must not be recorded.
const READING_LIFETIME_MILLISECONDS = 10_000;

/**
 * @typedef {object} ProbeSnapshot
 * @property {'connecting' | 'connected' | 'sensorError' | 'disconnected' | 'incompatible' | 'off' | 'denied'
 *   | 'unsupported'} status
 * @property {string | null} celsius The current reading.
 */
const INITIAL_SNAPSHOT = { status: 'connecting', celsius: null };

/**
 * Keeps a connection to one probe for as long as it has subscribers, and reconnects after a loss. Readings
 * stay out of Redux, where each would run every selector.
 */
export function createProbeMonitor(bluetooth, deviceId) {
  const listeners = new Set();
  const buttonListeners = new Set();
  let snapshot = INITIAL_SNAPSHOT;
  let stateSubscription = null;
  // The current connection attempt. A callback of any other attempt is stale.
  let attempt = null;

  function publish(status, celsius = null) {
    if (snapshot.status === status && snapshot.celsius === celsius) return;
    snapshot = { status, celsius };
    listeners.forEach((listener) => listener());
  }

  function endAttempt() {
    clearTimeout(attempt?.timer);
    attempt?.stopSession?.();
    attempt?.connection?.close();
    attempt = null;
  }

  function scheduleReconnect(failedAttempt) {
    if (attempt !== failedAttempt) return;
    endAttempt();
    attempt = { timer: setTimeout(connect, RECONNECT_DELAY_MILLISECONDS) };
    publish('disconnected');
  }

  function handleReading(celsius) {
    clearTimeout(attempt.timer);
    attempt.timer = setTimeout(() => publish('connected'), READING_LIFETIME_MILLISECONDS);
    publish(celsius === null ? 'sensorError' : 'connected', celsius);
  }

  async function connect() {
    const current = {};
    attempt = current;
    const connection = await bluetooth.connect(deviceId, () => scheduleReconnect(current)).catch(() => null);
    if (attempt !== current) {
      connection?.close();
    } else if (connection) {
      current.connection = connection;
      current.stopSession = startProbeSession(connection, {
        onReading: handleReading,
        onButtonPress: () => buttonListeners.forEach((listener) => listener()),
      });
      if (!current.stopSession) endAttempt();
      publish(current.stopSession ? 'connected' : 'incompatible');
    } else {
      scheduleReconnect(current);
    }
  }

  function handleBluetoothState(state) {
    if (state !== 'on') {
      endAttempt();
      publish(state);
    } else if (!attempt) {
      publish('connecting');
      connect();
    }
  }

  return {
    /** @returns {ProbeSnapshot} */
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      stateSubscription ??= bluetooth.addStateListener(handleBluetoothState);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stateSubscription.remove();
        stateSubscription = null;
        endAttempt();
        snapshot = INITIAL_SNAPSHOT;
      };
    },

    /** Calls `listener` when the probe's own button is pressed, after a new reading. */
    addButtonListener(listener) {
      buttonListeners.add(listener);
      return () => void buttonListeners.delete(listener);
    },
  };
}

const getMonitorsByDevice = memoizeByObject(() => new Map());

/** Screens share one monitor per device, because a device accepts one connection. */
export function getProbeMonitor(bluetooth, deviceId) {
  return getOrCreate(getMonitorsByDevice(bluetooth), deviceId, () => createProbeMonitor(bluetooth, deviceId));
}
