import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { settings } from '../../dev/environment/settings';
import { startTestServer } from '../../dev/environment/testServer';

const REDIS_OUTAGE_MILLISECONDS = 3000;

/** Stands between the server and Redis, so that the connection can be cut without touching Redis itself. */
async function startRedisProxy() {
  const target = new URL(settings.REDIS_URL);
  const sockets = new Set();
  let isCut = false;
  const listener = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    return pipeline(socket, connect(Number(target.port || 6379), target.hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${listener.address().port}` }).href,
    async cutFor(milliseconds) {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
      await sleep(milliseconds);
      isCut = false;
    },
  };
}

/** The real server, with `faults` that each resolve when the server has recovered. */
export async function startFaultyServer({ count, breaksIdempotency }) {
  const redisProxy = await startRedisProxy();
  const server = await startTestServer({ env: { REDIS_URL: redisProxy.url } });
  const database = new Client(server.env.DATABASE_URL);
  await database.connect();
  if (breaksIdempotency) {
    await database.query('CREATE RULE discard_results AS ON INSERT TO change_results DO INSTEAD NOTHING');
  }

  async function restartProcess(name) {
    count(`${name} killed`);
    await server.processes[name].stop('SIGKILL');
    await server.startProcess(name);
  }

  return {
    ...server,
    query: async (text, ...values) => (await database.query(text, values)).rows,
    faults: [
      () => restartProcess('api'),
      () => count('Redis cut off') && redisProxy.cutFor(REDIS_OUTAGE_MILLISECONDS),
      () => restartProcess('worker'),
    ],
    async stop() {
      await database.end();
      await server.stop();
    },
  };
}
