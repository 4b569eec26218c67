import { expect } from '@playwright/test';

import { createI18n } from '../../src/i18n';

/** One user's app in the browser. Controls are found by role and name, as a user finds them. */
export class Phone {
  tapCount = 0;

  constructor(page, server, language) {
    this.page = page;
    this.server = server;
    this.t = createI18n(language).t;
  }

  /** The open sheet if there is one, since it covers the screen. */
  async getActiveArea() {
    const sheets = this.page.getByRole('dialog');
    return (await sheets.count()) > 0 ? sheets.last() : this.page;
  }

  /** A string `name` must match the whole name. */
  findControl(name, role = 'button', area = this.page) {
    return area.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  findText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(name, role = 'button') {
    let control;
    // Retries, because a sheet may still be opening or closing. Only a trial, so that no tap is repeated.
    await expect(async () => {
      control = this.findControl(name, role, await this.getActiveArea()).first();
      await control.click({ trial: true, timeout: 1500 });
    }, `tap ${role} ${name}`).toPass({ timeout: 15_000 });
    await control.click();
    this.tapCount += 1;
  }

  /** Taps the control whose name starts with `text`, such as a list row. */
  tapRow(text, role = 'button') {
    return this.tap(new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`), role);
  }

  openTab(name) {
    return this.tapRow(name, 'tab');
  }

  async openFromMore(name) {
    await this.openTab(this.t('menu.more'));
    await this.tapRow(name);
  }

  fill(label, value) {
    return this.findControl(label, 'textbox').last().fill(value);
  }

  search(text) {
    return this.page.getByRole('searchbox').filter({ visible: true }).last().fill(text);
  }

  async expectText(text) {
    await expect(this.findText(text).first()).toBeVisible();
  }

  async expectNoText(text) {
    await expect(this.findText(text)).toHaveCount(0);
  }

  /** Shows the camera one frame with a code. */
  async scan(data, type) {
    await this.page.getByTestId('scanning-viewfinder').waitFor();
    await this.page.evaluate((args) => window.preview.scan(...args), [data, type]);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Resolves to the path and the name of the file that `share` hands to the system. */
  async receiveSharedFile(share) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
    return { path: await download.path(), name: download.suggestedFilename() };
  }

  async requestCode(email) {
    await this.fill(this.t('signIn.email'), email);
    return this.server.receiveSignInCode(email, () => this.tap(this.t('signIn.sendCode')));
  }

  /** Signs in, picks `organisationName` if the user has several, and waits for the first sync. */
  async signIn(email, organisationName) {
    await this.fill(this.t('signIn.code'), await this.requestCode(email));
    if (organisationName) await this.tapRow(organisationName);
    await this.expectText(this.t('sync.justNow'));
    this.tapCount = 0;
  }
}
