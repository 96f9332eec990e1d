import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

const START_TIME = '2027-01-11T09:41:00+01:00';
const LOAD_TIMEOUT_MS = 150_000;

/** Drives the browser preview. Every locator ignores the screens that are covered. */
export class Preview {
  constructor(readonly page: Page) {}

  /** Opens the app at START_TIME. `state` overrides fields of dev/previewStore.ts. */
  async open(state = {}) {
    const clockOffsetMs = Date.parse(START_TIME) - Date.now();
    await this.page.addInitScript(
      (json) => localStorage.getItem('preview') ?? localStorage.setItem('preview', json),
      JSON.stringify({ version: 0, state: { clockOffsetMs, ...state } }),
    );
    // Without Metro's sockets, an edit to a source file does not reload the page during a test.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.goto('/', { timeout: LOAD_TIMEOUT_MS });
    await this.waitForApp();
  }

  openSample(state = {}) {
    return this.open({ pendingCommand: { type: 'sample' }, ...state });
  }

  waitForApp() {
    return this.page.getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  /** A string matches the whole accessible name. */
  getByRole(role: Role, name?: string | RegExp) {
    return this.page.locator('#preview-phone').getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  press(name: string | RegExp, role: Role = 'button') {
    return this.getByRole(role, name).first().click();
  }

  fill(label: string, text: string) {
    return this.getByRole('textbox', label).fill(text);
  }

  async pickDateTime(label: string, text: string) {
    await this.press(new RegExp(`^${label}: `));
    await this.getByRole('dialog', label).locator('input').fill(text);
    await this.press('Done');
  }

  async useControlPanel(action: (panel: Locator) => Promise<unknown>) {
    const panel = this.page.locator('.preview-panel');
    await panel.evaluate((element) => element.setAttribute('open', ''));
    await action(panel);
    await panel.evaluate((element) => element.removeAttribute('open'));
  }

  pressControl(name: string) {
    return this.useControlPanel((panel) =>
      panel.getByRole('button', { name, exact: true }).click(),
    );
  }

  selectControl(label: 'Permission' | 'Fault', value: string) {
    return this.useControlPanel((panel) => panel.getByLabel(label).selectOption(value));
  }

  async startSession(...scaleLabels: string[]) {
    await this.press('Measure now');
    for (const label of scaleLabels) await this.press(label, 'checkbox');
    await this.press('Start');
  }
}

export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provideFixture(new Preview(page));
    expect(errors.filter((message) => !message.startsWith('Injected fault'))).toEqual([]);
  },
});
