// Runs the adapter on the library's own JavaScript, with its native module replaced.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const SERVICE_UUID = '00001809-0000-1000-8000-00805f9b34fb';
const CHARACTERISTIC = {
  id: 2,
  uuid: '00002a1c-0000-1000-8000-00805f9b34fb',
  serviceUUID: SERVICE_UUID,
  isIndicatable: true,
  isWritableWithResponse: true,
};
const DEVICE = { id: 'AA:01', name: 'Probe' };

const resolveTo = (value) => jest.fn(async () => value);
const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: resolveTo('PoweredOn'),
  startDeviceScan: resolveTo(),
  stopDeviceScan: resolveTo(),
  connectToDevice: resolveTo(DEVICE),
  cancelDeviceConnection: resolveTo(DEVICE),
  discoverAllServicesAndCharacteristicsForDevice: resolveTo(DEVICE),
  servicesForDevice: resolveTo([{ id: 1, uuid: SERVICE_UUID }]),
  characteristicsForService: resolveTo([CHARACTERISTIC]),
  writeCharacteristic: resolveTo(CHARACTERISTIC),
  monitorCharacteristic: jest.fn(() => new Promise(() => {})),
};
NativeModules.BlePlx = nativeModule;
const { bluetooth } = require('./bluetooth');

function getFirstState() {
  return new Promise((resolve) => {
    const subscription = bluetooth.addStateListener((state) => {
      subscription.remove();
      resolve(state);
    });
  });
}

function simulateAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('requests the permissions of Android API level %i', async (apiLevel, expected) => {
  simulateAndroid(apiLevel);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

  await bluetooth.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it('reports a missing Android permission as denied', async () => {
  simulateAndroid(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  expect(await getFirstState()).toBe('denied');
});

it('reports the adapter state', async () => {
  nativeModule.state.mockResolvedValueOnce('PoweredOff');

  expect(await getFirstState()).toBe('off');
});

it('decodes an advertisement', () => {
  const onDevice = jest.fn();
  const scan = bluetooth.startScan({ onDevice });

  DeviceEventEmitter.emit('ScanEvent', [null, { ...DEVICE, manufacturerData: 'dgM=', serviceUUIDs: null }]);

  scan.remove();
  expect(onDevice).toHaveBeenCalledWith({
    ...DEVICE,
    serviceUuids: [],
    manufacturerData: Uint8Array.of(0x76, 0x03),
  });
});

it('reports disabled location services', () => {
  const onFailure = jest.fn();
  const scan = bluetooth.startScan({ onFailure });

  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode: 601 }), null]);

  scan.remove();
  expect(onFailure).toHaveBeenCalledWith('locationOff');
});

it('delivers an indication as bytes', async () => {
  const listener = jest.fn();
  const { characteristics } = await bluetooth.connect(DEVICE.id, () => {});
  characteristics[0].monitor(listener);
  const [[, transactionId]] = nativeModule.monitorCharacteristic.mock.calls;

  DeviceEventEmitter.emit('ReadEvent', [null, { ...CHARACTERISTIC, value: 'AEn///8=' }, transactionId]);

  expect(listener).toHaveBeenCalledWith(Uint8Array.of(0x00, 0x49, 0xff, 0xff, 0xff));
});

it('writes bytes as base64', async () => {
  const { characteristics } = await bluetooth.connect(DEVICE.id, () => {});

  await characteristics[0].write([0x10, 0x00]);

  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(2, 'EAA=', true, expect.any(String));
});

it('disconnects if service discovery fails', async () => {
  nativeModule.servicesForDevice.mockRejectedValueOnce(new Error(JSON.stringify({ errorCode: 300 })));

  await expect(bluetooth.connect(DEVICE.id, () => {})).rejects.toMatchObject({ errorCode: 300 });

  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});
