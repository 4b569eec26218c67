// `npm run test:faults -- [--changes N] [--seed N] [--break idempotency|cursor]`. See docs/reliability.md.
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { createChance } from './chance';
import { startFaultyServer } from './faultyServer';
import { simulateHotel } from './simulation';

// A long run uses one new hotel after another, so that a replica stays the size of a real one.
const CHANGES_PER_HOTEL = 2500;

const { values: options } = parseArgs({
  options: {
    changes: { type: 'string', default: '2500' },
    seed: { type: 'string', default: String(randomInt(1, 2 ** 31)) },
    break: { type: 'string' },
  },
});

async function runSimulation() {
  console.log(`Fault simulation with --seed ${options.seed} --changes ${options.changes}`);
  const counts = {};
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const chance = createChance(Number(options.seed));
  const server = await startFaultyServer({ count, breaksIdempotency: options.break === 'idempotency' });
  const violations = [];
  try {
    while ((counts['confirmed changes'] ?? 0) < Number(options.changes) && violations.length === 0) {
      const changeCount = Math.min(
        CHANGES_PER_HOTEL,
        Number(options.changes) - (counts['confirmed changes'] ?? 0),
      );
      violations.push(
        ...(await simulateHotel({
          server,
          chance,
          count,
          changeCount,
          breaksCursor: options.break === 'cursor',
        })),
      );
      console.log(`${counts['confirmed changes']} changes checked`);
    }
    violations.push(...server.logLines.filter((line) => line.includes('Exception in ASGI application')));
    if (violations.length > 0) console.log(server.logLines.slice(-80).join('\n'));
  } finally {
    await server.stop();
  }

  console.table(Object.fromEntries(Object.entries(counts).sort()));
  violations.slice(0, 20).forEach((violation) => console.log(`Violation: ${violation}`));
  console.log(
    violations.length === 0 ? 'No violations' : `${violations.length} violations with --seed ${options.seed}`,
  );
  process.exit(violations.length === 0 ? 0 : 1);
}

runSimulation();
