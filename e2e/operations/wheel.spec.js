import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { runServerProgram, waitUntil } from '../../dev/environment/processes';
import { ROOT_DIRECTORY, settings } from '../../dev/environment/settings';
import { startTestServer } from '../../dev/environment/testServer';
import { EMPTY_HOTEL_ADMIN, setUpSmallHotel } from '../support/hotel';

test.describe.configure({ mode: 'default' });

let directory;
let packageDirectory;

test.beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'purser-'));
  packageDirectory = path.join(directory, 'site-packages');
  const buildArgs = ['-C', 'server', 'build', '--format', 'wheel', '--output', directory];
  await promisify(execFile)('poetry', buildArgs, { cwd: ROOT_DIRECTORY });
  const [wheelName] = await readdir(directory);
  await runServerProgram('python', [
    '-m',
    'zipfile',
    '--extract',
    path.join(directory, wheelName),
    packageDirectory,
  ]);
});

test.afterAll(() => rm(directory, { recursive: true }));

test('the wheel migrates a database, takes an order and e-mails its PDF', async () => {
  // PYTHONPATH comes before the checkout's editable install.
  const server = await startTestServer({ env: { PYTHONPATH: packageDirectory } });
  try {
    await server.createOrganisation('Harbour Inn', EMPTY_HOTEL_ADMIN);
    const hotel = await setUpSmallHotel(server);

    const order = await hotel.submitOrder([hotel.butter, '1']);

    const findEmail = () => server.messages.find(({ to }) => to === hotel.supplier.email);
    expect((await waitUntil(findEmail, "the supplier's e-mail")).subject).toContain(order.number);
    expect(
      await runServerProgram('python', ['-c', 'import purser; print(purser.__file__)'], server.env),
    ).toContain(packageDirectory);
  } finally {
    await server.stop();
  }
});

test('the wheel holds no test login and no development secret', async () => {
  const entries = await readdir(packageDirectory, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const content = (await Promise.all(files.map((file) => readFile(file, 'latin1')))).join('\n');

  expect(content.match(/\w+@[\w-]+\.example\b/g)).toBeNull();
  expect(content.includes(settings.JWT_SECRET)).toBe(false);
});
