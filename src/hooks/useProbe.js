import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../config/services';
import { isProbeAdvertisement } from '../domain/probeLayouts';
import { selectPreferences } from '../store/preferencesSlice';
import { getProbeMonitor } from '../store/probe/probeMonitor';

const SCAN_DURATION_MILLISECONDS = 20_000;
const UNPAIRED_SNAPSHOT = { status: 'unpaired', celsius: null };
const UNPAIRED_MONITOR = {
  getSnapshot: () => UNPAIRED_SNAPSHOT,
  subscribe: () => () => {},
  addButtonListener: () => () => {},
};

/** The `{ id, name }` of this phone's probe, or null. */
export function usePairedProbe() {
  return useSelector((state) => selectPreferences(state).probe ?? null);
}

function useProbeMonitor() {
  const { bluetooth } = useServices();
  const probe = usePairedProbe();
  return probe ? getProbeMonitor(bluetooth, probe.id) : UNPAIRED_MONITOR;
}

/** Keeps the paired probe connected while the caller is mounted. Renders nothing again. */
export function useProbeConnection() {
  const monitor = useProbeMonitor();
  useEffect(() => monitor.subscribe(() => {}), [monitor]);
}

/** Returns the live `ProbeSnapshot`, whose status is 'unpaired' without a probe. */
export function useProbeSnapshot() {
  const monitor = useProbeMonitor();
  return useSyncExternalStore(monitor.subscribe, monitor.getSnapshot);
}

/** Calls `onReading(celsius)` when the probe's own button is pressed. */
export function useProbeButton(onReading) {
  const monitor = useProbeMonitor();
  const reportReading = useEffectEvent(() => {
    const { celsius } = monitor.getSnapshot();
    if (celsius !== null) onReading(celsius);
  });
  useEffect(() => monitor.addButtonListener(() => reportReading()), [monitor]);
}

/** A later advertisement may add the name or the service that an earlier one lacked. */
function mergeAdvertisement(devices, advertisement) {
  const known = devices.find((device) => device.id === advertisement.id);
  const name = advertisement.name || known?.name || null;
  const isProbe = Boolean(known?.isProbe) || isProbeAdvertisement(advertisement);
  if ((!name && !isProbe) || (known?.name === name && known.isProbe === isProbe)) return devices;
  const merged = { id: advertisement.id, name, isProbe };
  return known ? devices.map((device) => (device === known ? merged : device)) : [...devices, merged];
}

/**
 * Asks for permission on mount, and scans whenever Bluetooth comes on. `status` is 'scanning', 'finished',
 * or why it cannot scan.
 */
export function useProbeScan() {
  const { bluetooth } = useServices();
  const [status, setStatus] = useState('scanning');
  const [bluetoothState, setBluetoothState] = useState(null);
  const [devices, setDevices] = useState([]);
  const isScanning = bluetoothState === 'on' && status === 'scanning';

  useEffect(() => {
    const subscription = bluetooth.requestPermission().then(() =>
      bluetooth.addStateListener((state) => {
        setBluetoothState(state);
        setStatus('scanning');
      }),
    );
    return () => void subscription.then(({ remove }) => remove());
  }, [bluetooth]);

  useEffect(() => {
    if (!isScanning) return undefined;
    const scan = bluetooth.startScan({
      onDevice: (advertisement) => setDevices((known) => mergeAdvertisement(known, advertisement)),
      onFailure: setStatus,
    });
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      scan.remove();
    };
  }, [bluetooth, isScanning]);

  return {
    status: bluetoothState === null || bluetoothState === 'on' ? status : bluetoothState,
    devices,
    restart: () => setStatus('scanning'),
  };
}
