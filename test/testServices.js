import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from './memoryStorage';
import { createFakeBluetooth } from '../dev/fakes/bluetooth';
import { createFakePrinter } from '../dev/fakes/printer';

/** An axios adapter that calls the in-memory `backend` instead of the network. */
function createBackendAdapter(backend) {
  return async (config) => {
    const query = new URLSearchParams(
      Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined),
    ).toString();
    const { status, body } = await backend.handleRequest({
      method: config.method,
      url: query ? `${config.url}?${query}` : config.url,
      authorization: config.headers.Authorization,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const response = { status, data: body && JSON.parse(JSON.stringify(body)), headers: {}, config };
    if (status >= 400) throw Object.assign(new Error(`Status ${status}`), { response });
    return response;
  };
}

/** One phone's devices, in memory. Reusing them for a second store is a restart of the app. */
export function createTestServices(backend) {
  const subscription = { remove() {} };
  const storedFiles = new Map();
  const writeFile = async (path, content) => storedFiles.set(path, content) && `memory://${path}`;
  const services = {
    apiUrl: 'http://server.test',
    httpAdapter: createBackendAdapter(backend),
    createId: randomUUID,
    createSocket: () => ({ close() {} }),
    getTime: () => Date.now(),
    getDeviceLanguages: () => ['en'],
    openSettings: async () => {},
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    lifecycle: { addForegroundListener: () => subscription, addConnectionListener: () => subscription },
    haptics: { play() {} },
    files: {
      findFile: async (path) => (storedFiles.has(path) ? `memory://${path}` : null),
      writeFile,
      copyFile: (sourceUri, path) => writeFile(path, sourceUri),
      deleteFile: async (path) => void storedFiles.delete(path),
      createUploadForm: async (uri) => ({ uri }),
      shareContent: async () => {},
    },
    camera: { Viewfinder: () => null, hasPermission: async () => true, requestPermission: async () => true },
    pickers: { takePhoto: async () => null, pickImage: async () => null, pickDocument: async () => null },
    printer: createFakePrinter({}),
    bluetooth: createFakeBluetooth({}),
    passkeys: { isSupported: () => false },
    DatePicker: () => null,
    SignaturePad: () => null,
    WebView: () => null,
    KeepAwake: () => null,
  };
  return services;
}
