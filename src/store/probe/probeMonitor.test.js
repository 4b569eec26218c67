import { createProbeMonitor } from './probeMonitor';
import { createFakeBluetooth } from '../../../dev/fakes/bluetooth';

const BLUE_THERM_ID = 'C4:7F:51:0A:3B:92';
const HEALTH_THERMOMETER_ID = 'E1:20:9C:44:07:5D';
const SPEAKER_ID = '7A:11:D0:62:FE:18';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startMonitor(deviceId, preview = {}) {
  const monitor = createProbeMonitor(createFakeBluetooth(preview), deviceId);
  const unsubscribe = monitor.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return { monitor, unsubscribe, probe: preview.probe };
}

it('keeps the reading of a readable probe current by polling', async () => {
  const { monitor } = await startMonitor(BLUE_THERM_ID);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(monitor.getSnapshot()).toEqual({ status: 'connected', celsius: '3.4' });
});

it('expires the reading of an indicate-only probe after 10 s', async () => {
  const { monitor, probe } = await startMonitor(HEALTH_THERMOMETER_ID);
  probe.setTemperature(-18.3);
  expect(monitor.getSnapshot().celsius).toBe('-18.3');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(monitor.getSnapshot()).toEqual({ status: 'connected', celsius: null });
});

it('drops the reading on a sensor error', async () => {
  const { monitor, probe } = await startMonitor(BLUE_THERM_ID);

  probe.setTemperature(null);

  expect(monitor.getSnapshot()).toEqual({ status: 'sensorError', celsius: null });
});

it('reconnects when the probe is in range again', async () => {
  const { monitor, probe } = await startMonitor(BLUE_THERM_ID);
  probe.setInRange(false);
  await jest.advanceTimersByTimeAsync(9000);
  expect(monitor.getSnapshot()).toEqual({ status: 'disconnected', celsius: null });

  probe.setInRange(true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(monitor.getSnapshot()).toEqual({ status: 'connected', celsius: '3.4' });
});

it('connects when Bluetooth is switched on', async () => {
  const { monitor, probe } = await startMonitor(BLUE_THERM_ID, { bluetoothState: 'off' });
  expect(monitor.getSnapshot().status).toBe('off');

  probe.setBluetoothState('on');
  await jest.advanceTimersByTimeAsync(0);

  expect(monitor.getSnapshot().status).toBe('connected');
});

it('keeps one connection when the same state is reported again', async () => {
  const { probe } = await startMonitor(BLUE_THERM_ID);

  probe.setBluetoothState('on');
  await jest.advanceTimersByTimeAsync(0);

  expect(probe.getConnectionCount()).toBe(1);
});

it('disconnects from a device without a supported layout', async () => {
  const { monitor, probe } = await startMonitor(SPEAKER_ID);

  expect([monitor.getSnapshot().status, probe.getConnectionCount()]).toEqual(['incompatible', 0]);
});

it('reports a press of the probe button', async () => {
  const { monitor, probe } = await startMonitor(BLUE_THERM_ID);
  const listener = jest.fn();
  monitor.addButtonListener(listener);

  probe.pressButton();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('releases the connection and its timers with the last subscriber', async () => {
  const { unsubscribe, probe } = await startMonitor(BLUE_THERM_ID);

  unsubscribe();

  expect([probe.getConnectionCount(), jest.getTimerCount()]).toEqual([0, 0]);
});
