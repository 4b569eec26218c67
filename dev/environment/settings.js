import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);

function readSettingsFile(name) {
  const file = path.join(DEV_DIRECTORY, name);
  return existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
}

export const settings = { ...readSettingsFile('settings.env'), ...readSettingsFile('settings.local.env') };

export function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    names.map((name) => path.join(directory, name)),
  );
  const executable = settings.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executable) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH in dev/settings.local.env.');
  }
  return executable;
}
