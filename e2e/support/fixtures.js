import { cp } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { setUpSmallHotel } from './hotel';
import { Phone } from './phone';
import { createDatabase, dropDatabase } from '../../dev/environment/databases';
import { startTestServer } from '../../dev/environment/testServer';

export { expect };

export const test = base.extend({
  runningServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer({
        template: process.env.E2E_TEMPLATE,
        env: { CORS_ORIGINS: process.env.E2E_PREVIEW_URL },
      });
      await cp(process.env.E2E_TEMPLATE_FILES, server.env.FILE_STORAGE_DIRECTORY, { recursive: true });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The real server, with the demo data as it was loaded. */
  async server({ runningServer }, use, testInfo) {
    await use(runningServer);
    const logLines = runningServer.logLines.splice(0);
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('server log', { body: logLines.join('\n') });
    runningServer.messages.length = 0;
    await dropDatabase(runningServer.name);
    await createDatabase(runningServer.name, process.env.E2E_TEMPLATE);
  },

  hotel: async ({ server }, use) => use(await setUpSmallHotel(server)),

  /** `[script, argument]` pairs that run in each phone's page before the app. */
  initScripts: [[], { option: true }],

  /** `openPhone(email, { organisationName, preview })` opens another phone, signed in if `email` is given. */
  async openPhone({ browser, server, locale, initScripts }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (email, { organisationName, preview } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((values) => (window.preview = values), {
        apiUrl: server.apiUrl,
        ...preview,
      });
      for (const [script, argument] of initScripts) await context.addInitScript(script, argument);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(process.env.E2E_PREVIEW_URL);
      const phone = new Phone(page, server, locale.slice(0, 2));
      if (email) await phone.signIn(email, organisationName);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
