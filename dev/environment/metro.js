import path from 'node:path';

import { startProcess } from './processes';
import { ROOT_DIRECTORY } from './settings';

export const EXPO_PROGRAM = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

/** Expo's commands then need neither an account nor a network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function startMetro({ projectDirectory, port, host = '127.0.0.1', apiUrl, log }) {
  const env = {
    ...EXPO_ENV,
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    BROWSER: 'none',
  };
  const hostArgs = host === '127.0.0.1' ? ['--localhost'] : [];
  return startProcess(EXPO_PROGRAM, ['start', projectDirectory, '--port', port, ...hostArgs], { env, log });
}
