import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/environment/settings';
import { test as base } from '../support/fixtures';

const SETTLE_MILLISECONDS = 450;

export const test = base.extend({
  /** `capture(phone, name)` writes `screenshots/<project>/<name>.png`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async capture({}, use, testInfo) {
    await use(async (phone, name) => {
      await phone.page.mouse.move(0, 0);
      await phone.page.waitForTimeout(SETTLE_MILLISECONDS);
      await phone.page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      });
    });
  },
});

export async function scrollDown(phone, distance = 600) {
  const { width, height } = phone.page.viewportSize();
  await phone.page.mouse.move(width / 2, height / 2);
  await phone.page.mouse.wheel(0, distance);
}
