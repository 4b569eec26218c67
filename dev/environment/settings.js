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
  // The headless shell comes first, because it draws no browser window for each test.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = names.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executable = settings.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executable) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH in dev/settings.local.env.');
  }
  return executable;
}
