import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { LOOK, t } from './look.ts';
import { PHONE_FRAME, scaleText } from './phone-frame.ts';

/** One driver's phone, played by the preview in its own browser context. */
export class BrowserPhone {
  readonly page: Page;
  readonly apiUrl: string;

  #lastTap = { x: 0, y: 0, at: 0 };

  constructor(page: Page, apiUrl: string) {
    this.page = page;
    this.apiUrl = apiUrl;
  }

  async signIn(fullName: string, button: string = t('auth.signIn')) {
    await this.tap(button);
    await this.page.getByRole('link', { name: fullName }).click();
    await this.page.waitForURL((url) => url.origin !== this.apiUrl && url.pathname !== '/welcome');
  }

  /** Taps the control that has this name, or that holds this text. */
  async tap(name: string | RegExp, role = 'button') {
    const named = this.page.getByRole(role, { name, exact: true });
    const holding = this.page
      .getByRole(role)
      .filter({ has: this.page.getByText(name, { exact: true }) });
    const control = named.or(holding);

    // A second tap on the same spot would be taken for a double tap.
    const box = await control.boundingBox();
    const [x, y] = box ? [box.x + box.width / 2, box.y + box.height / 2] : [0, 0];
    const isElsewhere =
      box && y < LOOK.viewport.height && Math.hypot(x - this.#lastTap.x, y - this.#lastTap.y) > 100;
    if (!isElsewhere)
      await this.page.waitForTimeout(Math.max(this.#lastTap.at + 370 - Date.now(), 0));
    await control.click();
    this.#lastTap = { x, y, at: Date.now() };
  }

  async type(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).click();
    await this.page.keyboard.type(text);
  }

  async sees(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Points the camera at a QR code. */
  async scan(code: string, heading: string = t('join.scan')) {
    await this.sees(heading);
    await this.page.evaluate((text) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text', text);
      document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, code);
  }

  /** Cuts off the API alone: the app itself is on the phone, and still opens. */
  async goOffline() {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  }

  async goOnline() {
    await this.page.unrouteAll();
    await this.page.evaluate(() => dispatchEvent(new Event('online')));
  }

  /** Kills the app and opens it again. */
  async restart(path = '/') {
    await this.page.goto(path);
  }

  reportId() {
    return /reports\/([^/?]+)/.exec(this.page.url())[1];
  }

  /** Writes the screen into the tour, made as tall as its content. */
  async photograph(name: string) {
    await this.page.waitForTimeout(400);
    await scaleText(this.page);
    const hidden = await this.page.evaluate(() => {
      const scrollers = [...document.querySelectorAll('div')].filter(
        (element) => getComputedStyle(element).overflowY === 'auto',
      );
      return Math.max(
        0,
        ...scrollers.map((element) => element.scrollHeight - element.clientHeight),
      );
    });
    await this.page.setViewportSize({ ...LOOK.viewport, height: LOOK.viewport.height + hidden });
    await this.page.screenshot({ path: join(LOOK.folder, `${name}.png`), style: PHONE_FRAME });
    await this.page.setViewportSize(LOOK.viewport);
  }

  /** Taps a button that shares a file, and writes that file into the tour. */
  async keepSharedFile(button: string, fileName: string) {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    await (await download).saveAs(join(LOOK.folder, fileName));
  }
}
