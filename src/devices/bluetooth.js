import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MILLISECONDS = 10_000;
const ANDROID_12_API_LEVEL = 31;

// Unknown and Resetting are transient, and are followed by one of these.
const STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};
const SCAN_FAILURES = {
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

// The constructor returns a singleton. Its first call makes iOS ask for permission, so it is made on demand.
const getManager = () => new BleManager();

const decodeBase64 = (text) => Uint8Array.from(atob(text ?? ''), (character) => character.charCodeAt(0));
const encodeBase64 = (bytes) => btoa(String.fromCharCode(...bytes));
const ignoreError = () => {};

/** With `neverForLocation` in app.config.js, only Android 11 and older need the location permission. */
function listRuntimePermissions() {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** Android's adapter state does not reflect a missing permission. */
async function getState() {
  const grants = await Promise.all(listRuntimePermissions().map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean) ? STATES[await getManager().state()] : 'denied';
}

function wrapCharacteristic(characteristic) {
  return {
    serviceUuid: characteristic.serviceUUID.toLowerCase(),
    uuid: characteristic.uuid.toLowerCase(),
    canRead: characteristic.isReadable,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
    read: async () => decodeBase64((await characteristic.read()).value),
    write: (bytes) =>
      characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(encodeBase64(bytes))
        : characteristic.writeWithoutResponse(encodeBase64(bytes)),
    /** Ends with the connection, which the library reports to the listener as an error. */
    monitor(listener) {
      characteristic.monitor((error, update) => error || listener(decodeBase64(update.value)));
    },
  };
}

async function discoverCharacteristics(deviceId) {
  const manager = getManager();
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const lists = await Promise.all(services.map((service) => service.characteristics()));
  return lists.flat().map(wrapCharacteristic);
}

/** Bluetooth Low Energy. Values are byte arrays, and UUIDs are lower-case and 128 bits long. */
export const bluetooth = {
  /** The outcome arrives through `addStateListener`. */
  async requestPermission() {
    const permissions = listRuntimePermissions();
    if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
  },

  /** Reports 'on', 'off', 'denied' or 'unsupported': at once, on a change, and on each return to the app. */
  addStateListener(listener) {
    let isRemoved = false;
    const reportState = () => getState().then((state) => state && !isRemoved && listener(state), ignoreError);
    const subscriptions = [
      getManager().onStateChange(reportState),
      AppState.addEventListener('change', (appState) => appState === 'active' && reportState()),
    ];
    reportState();
    return {
      remove() {
        isRemoved = true;
        subscriptions.forEach((subscription) => subscription.remove());
      },
    };
  },

  /** Scans without a service filter. `onFailure` gets 'denied', 'off', 'locationOff' or 'scanFailed'. */
  startScan({ onDevice, onFailure }) {
    const reportFailure = (error) => onFailure(SCAN_FAILURES[error.errorCode] ?? 'scanFailed');
    const reportDevice = (device) =>
      onDevice({
        id: device.id,
        name: device.localName ?? device.name,
        serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
        manufacturerData: decodeBase64(device.manufacturerData),
      });
    getManager()
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) =>
        error ? reportFailure(error) : reportDevice(device),
      )
      .catch(reportFailure);
    return { remove: () => void getManager().stopDeviceScan().catch(ignoreError) };
  },

  /** Resolves to `{ characteristics, close }`. `onDisconnect` is not called after `close()`. */
  async connect(deviceId, onDisconnect) {
    const manager = getManager();
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MILLISECONDS });
    const subscription = manager.onDeviceDisconnected(deviceId, () => onDisconnect());

    function close() {
      subscription.remove();
      // Rejects if the device has already disconnected.
      manager.cancelDeviceConnection(deviceId).catch(ignoreError);
    }

    try {
      return { characteristics: await discoverCharacteristics(deviceId), close };
    } catch (error) {
      close();
      throw error;
    }
  },
};
