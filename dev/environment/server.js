import path from 'node:path';

import { getDatabaseUrl } from './databases';
import { getServerProgram, runServerProgram, startProcess, waitUntil } from './processes';
import { DEV_DIRECTORY, settings } from './settings';

/** The server's settings for the database `name`, which is also its Redis prefix. */
export function buildServerEnv({
  name,
  apiUrl = 'http://127.0.0.1',
  smtpUrl = 'smtp://127.0.0.1',
  fileDirectory,
}) {
  return {
    DATABASE_URL: getDatabaseUrl(name),
    REDIS_URL: settings.REDIS_URL,
    REDIS_PREFIX: name,
    SMTP_URL: smtpUrl,
    MAIL_FROM: settings.MAIL_FROM,
    JWT_SECRET: settings.JWT_SECRET,
    PUBLIC_URL: apiUrl,
    FILE_STORAGE_DIRECTORY: fileDirectory,
    // The browser preview's host. A phone needs a public HTTPS domain; see docs/passkeys.md.
    PASSKEY_DOMAIN: 'localhost',
    LOG_LEVEL: 'WARNING',
    SIGN_IN_LIMIT_PER_ADDRESS: '10000/hour',
    SIGN_IN_LIMIT_PER_CLIENT: '100000/hour',
  };
}

export function migrateDatabase(env) {
  return runServerProgram('purser', ['migrate'], env);
}

/** Resolves to the list of test logins. */
export function loadDemoData(env) {
  return runServerProgram('python', ['-m', 'demo'], { ...env, PYTHONPATH: DEV_DIRECTORY });
}

/** Listens at `env.PUBLIC_URL`. */
export async function startApi(env, { log, extraArgs = [] }) {
  const { hostname, port, origin } = new URL(env.PUBLIC_URL);
  const args = [
    '--factory',
    'purser.main:create_app',
    '--host',
    hostname,
    '--port',
    port,
    '--log-level',
    'warning',
    ...extraArgs,
  ];
  const api = startProcess(getServerProgram('uvicorn'), args, { env, log });
  await waitUntil(() => fetch(`${origin}/health/live`).catch(() => null), `the API at ${origin}`);
  return api;
}

export function startWorker(env, { log }) {
  const scheduleFile = path.join(env.FILE_STORAGE_DIRECTORY, `${env.REDIS_PREFIX}-schedule`);
  const args = [
    '--quiet',
    '--app',
    'purser.worker',
    'worker',
    '--beat',
    '--schedule',
    scheduleFile,
    '--pool',
    'solo',
  ];
  return startProcess(getServerProgram('celery'), args, { env: { ...env, C_FORCE_ROOT: '1' }, log });
}
