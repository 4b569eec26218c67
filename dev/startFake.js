// `npm run dev:fake`: the browser preview on the in-memory server, with no Python.
import { startMetro } from './environment/metro';
import { settings } from './environment/settings';
import { createLogger, superviseProcesses } from './environment/supervisor';
import { FAKE_LOGINS } from './fake-server/seed';
import { startFakeServer } from './fake-server/server';

superviseProcesses(async (children) => {
  const { apiUrl } = await startFakeServer({
    port: Number(settings.DEV_API_PORT),
    onSignInCode: (email, code) => createLogger('mail')(`Sign-in code for ${email}: ${code}`),
  });
  children.push(
    startMetro({
      projectDirectory: './dev',
      port: settings.DEV_PREVIEW_PORT,
      apiUrl,
      log: createLogger('preview'),
    }),
  );

  console.log(`
Browser preview   http://localhost:${settings.DEV_PREVIEW_PORT}
Test logins       ${FAKE_LOGINS.join(', ')}
Switches          curl -d '{"delayMilliseconds": 3000, "isOffline": false, "refusalCode": "forbidden"}' ${apiUrl}/switches
`);
});
