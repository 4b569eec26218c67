import { Client } from 'pg';

import { runServerProgram } from './processes';
import { settings } from './settings';

async function runQuery(text, values) {
  const client = new Client(settings.POSTGRES_URL);
  await client.connect().catch((error) => {
    throw new Error(
      `PostgreSQL is unreachable (${error.message || error.code}). Start it, or set POSTGRES_URL in dev/settings.local.env.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(name) {
  return Object.assign(new URL(settings.POSTGRES_URL), { pathname: name }).href;
}

export async function hasDatabase(name) {
  return (await runQuery('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount > 0;
}

export async function createDatabase(name, template = 'template1') {
  await runQuery(`CREATE DATABASE ${name} TEMPLATE ${template}`);
}

export async function dropDatabase(name) {
  await runQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function requireRedis() {
  await runServerProgram('python', [
    '-c',
    'import sys, redis; redis.from_url(sys.argv[1]).ping()',
    settings.REDIS_URL,
  ]).catch((error) => {
    throw new Error(
      error.stderr?.includes('ModuleNotFoundError')
        ? "The server's packages are missing. Run: poetry -P server install"
        : 'Redis is unreachable. Start it, or set REDIS_URL in dev/settings.local.env.',
    );
  });
}

export async function removeRedisKeys(prefix) {
  const script =
    'import sys, redis; client = redis.from_url(sys.argv[1]); [client.delete(key) for key in client.scan_iter(sys.argv[2])]';
  await runServerProgram('python', ['-c', script, settings.REDIS_URL, `${prefix}*`]);
}
