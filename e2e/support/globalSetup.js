import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { createDatabase, dropDatabase, removeRedisKeys, requireRedis } from '../../dev/environment/databases';
import { EXPO_ENV, EXPO_PROGRAM } from '../../dev/environment/metro';
import { buildServerEnv, loadDemoData, migrateDatabase } from '../../dev/environment/server';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../dev/environment/settings';
import { createTestName } from '../../dev/environment/testServer';

const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

function exportPreview({ keepsFunctionNames }) {
  const flags = ['--platform', 'web', ...(keepsFunctionNames ? ['--no-minify'] : [])];
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_ENV } };
  return promisify(execFile)(EXPO_PROGRAM, ['export', ...flags, './dev'], options);
}

async function createDemoTemplate(name, fileDirectory) {
  await createDatabase(name);
  const env = buildServerEnv({ name, fileDirectory });
  await migrateDatabase(env);
  await loadDemoData(env);
}

/** Builds the browser preview and a demo database that every test starts from. Returns the teardown. */
export default async function setUpSuite(config) {
  await requireRedis();
  const template = createTestName();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'purser-'));
  const removeTemplate = () =>
    Promise.all([dropDatabase(template), removeRedisKeys(template), rm(fileDirectory, { recursive: true })]);

  const results = await Promise.allSettled([
    exportPreview(config.metadata),
    createDemoTemplate(template, fileDirectory),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await removeTemplate();
    throw failure.reason;
  }

  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_PREVIEW_URL = `http://localhost:${previewServer.address().port}`;
  process.env.E2E_TEMPLATE = template;
  process.env.E2E_TEMPLATE_FILES = fileDirectory;

  return async () => {
    previewServer.close();
    await removeTemplate();
  };
}
