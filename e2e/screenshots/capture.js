import path from 'node:path';

import { findAccessibilityViolations } from './accessibility';
import { AUDIT_ATTACHMENT_NAME } from './auditReporter';
import { emulateFontScale, listMountedComponents } from './componentTree';
import { signInClient } from '../../dev/environment/apiClient';
import { ROOT_DIRECTORY } from '../../dev/environment/settings';
import { test as base } from '../support/fixtures';

const SETTLE_MILLISECONDS = 450;

async function setDemoBrandColor(server, brandColor) {
  const admin = await signInClient(server, 'admin@seeblick.example');
  const { id, name, timeZone, defaultLanguage, defaultTaxRate } = admin.organisation;
  await admin.put(`/organisations/${id}`, { name, brandColor, timeZone, defaultLanguage, defaultTaxRate });
}

export const test = base.extend({
  /** The system's text size, as a factor. Needs `isMobile`. */
  fontScale: [1, { option: true }],

  /** Replaces the colour of the demo's main organisation. */
  brandColor: [null, { option: true }],

  async server({ server, brandColor }, use) {
    if (brandColor) await setDemoBrandColor(server, brandColor);
    await use(server);
  },

  async initScripts({ fontScale }, use) {
    await use(fontScale === 1 ? [] : [[emulateFontScale, fontScale]]);
  },

  /** `capture(phone, name)` writes `screenshots/<project>/<name>.png`, and audits the page for the reporter. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async capture({}, use, testInfo) {
    await use(async ({ page }, name) => {
      const picture = `${testInfo.project.name}/${name}`;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${picture}.png`) });
      const components = await page.evaluate(listMountedComponents);
      const violations = await findAccessibilityViolations(page);
      await testInfo.attach(AUDIT_ATTACHMENT_NAME, {
        body: JSON.stringify({ picture, components, violations }),
      });
    });
  },
});

export async function scrollDown(phone, distance = 600) {
  const { width, height } = phone.page.viewportSize();
  await phone.page.mouse.move(width / 2, height / 2);
  await phone.page.mouse.wheel(0, distance);
}
