import { createFakeBluetooth } from './bluetooth';
import { createFakeCamera } from './camera';
import { FakeDatePicker } from './DatePicker';
import { fakeFiles } from './files';
import { createFakePasskeys } from './passkeys';
import { fakePickers } from './pickers';
import { createFakePrinter } from './printer';
import { FakeSignaturePad } from './SignaturePad';
import { createIndexedDbStorage } from './storage';
import { FakeWebView } from './WebView';

function addWindowListeners(listenersByEvent) {
  const entries = Object.entries(listenersByEvent);
  entries.forEach(([name, listener]) => window.addEventListener(name, listener));
  return { remove: () => entries.forEach(([name, listener]) => window.removeEventListener(name, listener)) };
}

/**
 * `window.preview` controls the stand-ins, from the browser's console or a test. A test can create it before
 * the app loads, to set `apiUrl` or a permission.
 */
export function createPreviewServices() {
  const preview = (window.preview ??= {});
  preview.playedHaptics = [];

  return {
    apiUrl: preview.apiUrl ?? process.env.EXPO_PUBLIC_API_URL,
    createId: () => crypto.randomUUID(),
    createSocket: (url) => new WebSocket(url),
    getTime: () => Date.now(),
    getDeviceLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
    openSettings: async () => {
      preview.hasOpenedSettings = true;
    },
    storage: createIndexedDbStorage('storage'),
    secureStorage: createIndexedDbStorage('secure-storage'),
    lifecycle: {
      addForegroundListener: (listener) => addWindowListeners({ focus: () => listener() }),
      addConnectionListener: (listener) =>
        addWindowListeners({ online: () => listener(true), offline: () => listener(false) }),
    },
    haptics: { play: (pattern) => preview.playedHaptics.push(pattern) },
    files: fakeFiles,
    camera: createFakeCamera(preview),
    pickers: fakePickers,
    printer: createFakePrinter(preview),
    bluetooth: createFakeBluetooth(preview),
    passkeys: createFakePasskeys(preview),
    DatePicker: FakeDatePicker,
    SignaturePad: FakeSignaturePad,
    WebView: FakeWebView,
    KeepAwake: () => null,
  };
}
