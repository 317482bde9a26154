import { test as base, expect } from '@playwright/test';

/** A Thursday evening, in the browser's time zone. */
const DEFAULT_NOW = '2027-01-07T18:00';

/** The page object for the browser preview: the app and the panel beside it. */
class Preview {
  constructor(page) {
    this.page = page;
    this.app = page.locator('#phone');
    this.panel = page.locator('#panel');
    this.sheet = this.app.getByRole('dialog');
    this.toast = this.app.getByRole('status');
  }

  /** Opens a fresh install. Without a purchase it is read-only after 3 days. */
  async openFreshInstall({ now = DEFAULT_NOW, isPurchased = true } = {}) {
    await this.page.addInitScript(localTime => {
      if (localStorage.getItem('dev.clock') === null) {
        const state = { offsetMs: new Date(localTime).getTime() - Date.now() };
        localStorage.setItem(
          'dev.clock',
          JSON.stringify({ state, version: 0 }),
        );
      }
    }, now);
    await this.page.goto('/');
    await this.waitUntilIdle();
    if (isPurchased) {
      await this.page.evaluate(() =>
        window.coatpeg.services.billing.grantPurchase('lifetime'),
      );
      await this.reopenApp();
    }
  }

  /** Opens Week with the sample family (Sam, Mia, Theo, Alex) and no items. */
  async openWithFamily(options) {
    await this.openFreshInstall(options);
    await this.page.evaluate(async () =>
      window.coatpeg.addSampleFamily(await window.coatpeg.getCore()),
    );
    await expect(this.getTab('Week')).toBeVisible();
  }

  /** Creates an item through the core. `child` is a child's name. */
  async seedItem({ child = 'Sam', recurrences, ...fields }) {
    await this.page.evaluate(
      async input => {
        const core = await window.coatpeg.getCore();
        const { id } = core.store
          .getState()
          .children.find(({ name }) => name === input.child);
        await core.items.createItem(
          window.coatpeg.buildItemFields({ childId: id, ...input.fields }),
          input.recurrences,
        );
      },
      { child, recurrences, fields },
    );
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    await this.page.waitForFunction(() => window.coatpeg);
    await this.page.evaluate(async () =>
      (await window.coatpeg.getCore()).waitUntilIdle(),
    );
  }

  /** `localTime` is formatted `YYYY-MM-DDTHH:MM`. */
  async setClock(localTime) {
    await this.page.evaluate(
      value => window.coatpeg.services.clock.setTime(new Date(value)),
      localTime,
    );
    await this.waitUntilIdle();
  }

  /** Returns the app to the foreground. */
  async reopenApp() {
    await this.page.evaluate(() => window.coatpeg.services.emitForeground());
    await this.waitUntilIdle();
  }

  async restartApp() {
    await this.waitUntilIdle();
    await this.page.reload();
    await this.waitUntilIdle();
  }

  /** A string `name` must match exactly. */
  getButton(name) {
    return this.app.getByRole('button', { name, exact: true });
  }

  getTextField(name) {
    return this.app.getByRole('textbox', { name, exact: true });
  }

  /** Skips the screens that stay mounted below the current one. */
  getText(text) {
    return this.app
      .getByText(text)
      .and(this.app.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getTab(name) {
    return this.app.getByRole('tab', { name });
  }

  getPanelSection(name) {
    return this.panel.getByRole('region', { name, exact: true });
  }

  /** Completes an open date or time picker. */
  async fillPicker(value) {
    await this.sheet.locator('input').fill(value);
    await this.sheet.getByRole('button', { name: 'Done' }).click();
  }
}

/** Adds the `preview` fixture, which fails a test on any uncaught page error. */
export const test = base.extend({
  preview: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provideFixture(new Preview(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
