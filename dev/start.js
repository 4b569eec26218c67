// `npm run dev`: the API, the worker, a mail sink, an OCI shop, Metro for the phone, and the browser preview.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createDatabase, hasDatabase, requireRedis } from './environment/databases';
import { findSignInCode, startMailSink } from './environment/mailSink';
import { startMetro } from './environment/metro';
import { buildServerEnv, loadDemoData, migrateDatabase, startApi, startWorker } from './environment/server';
import { DEV_DIRECTORY, settings } from './environment/settings';
import { createLogger, superviseProcesses } from './environment/supervisor';
import { startShop } from './shop/server';

const DATABASE_NAME = 'purser_dev';

const apiUrl = `http://${settings.DEV_HOST}:${settings.DEV_API_PORT}`;
const previewUrl = `http://localhost:${settings.DEV_PREVIEW_PORT}`;
const fileDirectory = path.join(DEV_DIRECTORY, '.data');

function printMessage(message) {
  const code = findSignInCode(message);
  createLogger('mail')(
    code ? `Sign-in code for ${message.to}: ${code}` : `To ${message.to}: ${message.subject}`,
  );
}

superviseProcesses(async (children) => {
  await requireRedis();
  if (!(await hasDatabase(DATABASE_NAME))) await createDatabase(DATABASE_NAME);
  mkdirSync(fileDirectory, { recursive: true });
  const mailSink = await startMailSink({ port: Number(settings.DEV_SMTP_PORT), onMessage: printMessage });
  const shop = await startShop({ host: settings.DEV_HOST, port: Number(settings.DEV_SHOP_PORT) });
  const env = {
    DEV_SHOP_URL: shop.url,
    ...buildServerEnv({ name: DATABASE_NAME, apiUrl, smtpUrl: mailSink.url, fileDirectory }),
    CORS_ORIGINS: previewUrl,
  };

  console.log(`Preparing the database ${DATABASE_NAME}…`);
  await migrateDatabase(env);
  const logins = await loadDemoData(env);

  children.push(
    startWorker(env, { log: createLogger('worker') }),
    startMetro({
      projectDirectory: '.',
      port: settings.DEV_METRO_PORT,
      host: settings.DEV_HOST,
      apiUrl,
      log: createLogger('phone'),
    }),
    startMetro({
      projectDirectory: './dev',
      port: settings.DEV_PREVIEW_PORT,
      apiUrl,
      log: createLogger('preview'),
    }),
  );
  children.push(
    await startApi(env, {
      log: createLogger('api'),
      extraArgs: ['--reload', '--reload-dir', 'server/purser'],
    }),
  );

  console.log(`
API               ${apiUrl}
Phone (Metro)     http://${settings.DEV_HOST}:${settings.DEV_METRO_PORT}
Browser preview   ${previewUrl}
OCI shop          ${shop.url} (open it from the catalogue)

Test logins. Their sign-in codes are printed here.
${logins}`);
});
