import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase, removeRedisKeys } from './databases';
import { findSignInCode, startMailSink } from './mailSink';
import { runServerProgram, waitUntil } from './processes';
import { buildServerEnv, migrateDatabase, startApi, startWorker } from './server';

export function createTestName() {
  return `purser_test_${randomUUID().replaceAll('-', '')}`;
}

export function findFreePort() {
  return new Promise((resolve) => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address();
      server.close(() => resolve(port));
    });
  });
}

/**
 * Starts an API, a worker and a mail sink on a database, Redis prefix and ports of their own.
 *
 * @param {object} [options]
 * @param {string} [options.template] A database to copy, instead of starting from an empty one.
 * @param {object} [options.env] Further settings.
 * @param {string[]} [options.apiArgs] Further arguments of uvicorn.
 */
export async function startTestServer({ template, env: extraEnv, apiArgs } = {}) {
  const name = createTestName();
  const mailSink = await startMailSink();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'purser-'));
  const apiUrl = `http://127.0.0.1:${await findFreePort()}`;
  const env = { ...buildServerEnv({ name, apiUrl, smtpUrl: mailSink.url, fileDirectory }), ...extraEnv };
  const logLines = [];
  const log = (line) => logLines.push(line);

  await createDatabase(name, template);
  await migrateDatabase(env);
  const processes = {};
  const starters = {
    worker: () => startWorker(env, { log }),
    api: () => startApi(env, { log, extraArgs: apiArgs }),
  };

  /** `processName` is 'api' or 'worker'. Stop its previous process first. */
  async function startProcess(processName) {
    processes[processName] = await starters[processName]();
  }

  const runPurser = (...args) => runServerProgram('purser', args, env);
  await Promise.all(Object.keys(starters).map(startProcess));

  return {
    name,
    apiUrl,
    env,
    logLines,
    messages: mailSink.messages,
    processes,
    startProcess,
    runPurser,

    createOrganisation(organisationName, adminEmail) {
      const options = ['--currency', 'EUR', '--time-zone', 'Europe/Berlin', '--default-tax-rate', '7'];
      return runPurser(
        'create-organisation',
        '--name',
        organisationName,
        '--admin-email',
        adminEmail,
        ...options,
      );
    },

    /** Runs `requestCode`, and resolves to the code that `email` then receives. */
    async receiveSignInCode(email, requestCode) {
      const earlierCount = mailSink.messages.length;
      await requestCode();
      const findCode = () =>
        mailSink.messages
          .slice(earlierCount)
          .filter(({ to }) => to === email)
          .map(findSignInCode)
          .find(Boolean);
      return waitUntil(findCode, `a sign-in code for ${email}`, 15_000);
    },

    async stop() {
      await Promise.all(Object.values(processes).map((child) => child.stop()));
      await Promise.all([
        mailSink.stop(),
        dropDatabase(name),
        removeRedisKeys(name),
        rm(fileDirectory, { recursive: true }),
      ]);
    },
  };
}
