import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import { bluetooth } from './bluetooth';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { passkeys } from './passkeys';
import { pickers } from './pickers';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { SignaturePad } from './SignaturePad';
import { WebView } from './WebView';

/** Keeps the screen on while it is mounted. */
function KeepAwake() {
  useKeepAwake();
  return null;
}

export function createDeviceServices() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server when the app is bundled');
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    createId: randomUUID,
    createSocket: (url) => new WebSocket(url),
    getTime: Date.now,
    getDeviceLanguages: () => getLocales().map((locale) => locale.languageCode),
    openSettings,
    storage: AsyncStorage,
    secureStorage,
    lifecycle,
    haptics,
    files,
    camera,
    pickers,
    printer,
    bluetooth,
    passkeys,
    DatePicker,
    SignaturePad,
    WebView,
    KeepAwake,
  };
}
