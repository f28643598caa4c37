import { expect } from '@playwright/test';
import { buildSample } from '../../dev/buildSample';

// The first load waits for Metro to build the bundle.
const LAUNCH_TIMEOUT_MS = 150_000;
const SCROLL_TIMEOUT_MS = 30_000;

/** Drives the preview as a user does: by role and visible text. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getList() {
    return this.page.getByTestId('account-list').filter({ visible: true });
  }

  getUsernames() {
    return this.page.getByTestId('account-name').filter({ visible: true });
  }

  async open() {
    await this.page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
    await expect(this.getControl('Settings')).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async tap(name, role) {
    await this.getControl(name, role).click();
  }

  async goBack() {
    await this.tap(/, back$/, 'link');
  }

  async expectText(text) {
    await expect(this.getText(text)).toBeVisible();
  }

  /** Taps `buttonName` and answers the browser's real file picker with `{ name, bytes }`. */
  async pickFile({ name, bytes }, buttonName = 'Import ZIP') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
  }

  /** Imports a file whose name suggests its owner, and waits for its Results. */
  async importFile(file) {
    await this.pickFile(file);
    await this.tap('Continue');
    await this.expectText('Not following back');
  }

  async importSamples(...sampleIds) {
    for (const sampleId of sampleIds) await this.importFile(await buildSample(sampleId));
  }

  async configureBilling(changes) {
    await this.page.evaluate((value) => globalThis.devServices.billing.configure(value), changes);
  }

  /** Chooses an option in the dev menu. */
  async chooseDevOption(label) {
    await this.page.getByTestId('dev-menu-handle').click();
    await this.tap(label, 'radio');
    await this.tap('Done');
  }

  async enablePremium() {
    await this.chooseDevOption('In a year');
  }

  async scrollListTo(offset) {
    await this.getList().evaluate((list, top) => (list.scrollTop = top), offset);
  }

  /** Scrolls in steps, because the list measures its rows as they mount. */
  async scrollListUntil(locator) {
    await expect(async () => {
      await this.scrollListTo(1_000_000);
      await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass({ timeout: SCROLL_TIMEOUT_MS });
  }

  async swipeLeft(locator) {
    const { x, y, width } = await locator.boundingBox();
    await this.page.mouse.move(x + width - 30, y + 30);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 180, y + 30, { steps: 12 });
    await this.page.mouse.up();
  }
}
