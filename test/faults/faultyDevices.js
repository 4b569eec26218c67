// One run of the app on one phone. Once `run.isKilled`, none of its devices answers any more.
import { setTimeout as sleep } from 'node:timers/promises';

import { getAdapter } from 'axios';

const sendOverHttp = getAdapter('http');
const waitForever = () => new Promise(() => {});

function createFaultyStorage(storage, { run, occurs }) {
  const wrapMethod =
    (name) =>
    async (firstArgument, ...otherArguments) => {
      await sleep(0);
      if (run.isKilled) return waitForever();
      if (/set|remove/i.test(name) && occurs('storage write failed', 0.01)) {
        // On iOS, writing several entries is not atomic.
        if (name === 'multiSet' || name === 'multiRemove')
          await storage[name](firstArgument.slice(0, firstArgument.length >> 1));
        throw new Error(`Simulated failure of ${name}`);
      }
      const result = await storage[name](firstArgument, ...otherArguments);
      await sleep(0);
      return run.isKilled ? waitForever() : result;
    };
  const methods = ['getItem', 'setItem', 'removeItem', 'getAllKeys', 'multiGet', 'multiSet', 'multiRemove'];
  return Object.fromEntries(methods.map((name) => [name, wrapMethod(name)]));
}

/** Moves the cursor one version on, which is what a feed ordered by timestamps does now and then. */
function skipVersion(cursor) {
  const position = JSON.parse(Buffer.from(cursor, 'base64url'));
  return Buffer.from(
    JSON.stringify({ ...position, since: position.since + (position.upper === null ? 1 : 0) }),
  ).toString('base64');
}

function createFaultyAdapter({ phone, run, chance, occurs, breaksCursor }) {
  const repeatLater = (config) =>
    sleep(chance.pickInteger(0, 1500))
      .then(() => sendOverHttp(config))
      .catch(() => {});

  return async (config) => {
    if (run.isKilled) return waitForever();
    if (phone.isOffline || occurs('request dropped', 0.04)) throw new Error('Simulated loss of the request');
    if (occurs('request delayed', 0.05)) await sleep(chance.pickInteger(20, 400));
    if (config.headers.Authorization && occurs('token expired', 0.02))
      config.headers.Authorization = `Bearer ${phone.expiredToken}`;
    if (config.url === '/changes' && occurs('request repeated', 0.05)) repeatLater(config);
    if (breaksCursor && config.params?.since && occurs('cursor broken', 0.3))
      config.params.since = skipVersion(config.params.since);

    const outcome = await sendOverHttp(config).then(
      (response) => ({ response }),
      (error) => ({ error }),
    );
    if (occurs('response delayed', 0.05)) await sleep(chance.pickInteger(20, 400));
    if (run.isKilled) return waitForever();
    if (occurs('response dropped', 0.05)) throw new Error('Simulated loss of the response');
    if (outcome.error) throw outcome.error;
    return outcome.response;
  };
}

export function addDeviceFaults(services, { phone, run, chance, count, breaksCursor }) {
  const occurs = (fault, probability) => phone.hasFaults && chance.occurs(probability) && count(fault);
  return {
    ...services,
    httpAdapter: createFaultyAdapter({ phone, run, chance, occurs, breaksCursor }),
    getTime: () => Date.now() + phone.clockError,
    storage: createFaultyStorage(services.storage, { run, occurs }),
    secureStorage: createFaultyStorage(services.secureStorage, { run, occurs }),
  };
}
