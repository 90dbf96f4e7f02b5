import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../support/test-server';

export { expect };

interface Fixtures {
  given: TestServer['given'];
  /** Opens a path under /office, such as `/publisher/prayers`, as this user. */
  signedInPage: (user: { token: string }, path?: string) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const officeFolder = `${process.env.OFFICE_RUN_FOLDER}/office`;
      const server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000' }, {}, officeFolder);

      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  given: ({ server }, use) => use(server.given),

  signedInPage: ({ page }, use) =>
    use(async ({ token }, path = '/') => {
      const signIn = await page.addInitScript(
        (value) => localStorage.setItem('parish-office.token', value),
        token,
      );
      await page.goto(`/office${path}`);

      // Otherwise each reload would sign the user in again.
      await signIn.dispose();
      return page;
    }),

  // With SCREENSHOTS set to a folder, each test leaves a picture of where it ended.
  page: async ({ page, server }, use, { title }) => {
    await page.clock.setSystemTime(server.clock.now());
    await use(page);

    if (process.env.SCREENSHOTS) {
      const path = `${process.env.SCREENSHOTS}/${title.replaceAll(/\W+/g, '-')}.png`;
      await page.screenshot({ path, fullPage: true });
    }
  },
});

/** What axe rates serious or critical on the page as it stands. */
export async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Presses Tab until the control has the focus, and fails if the keyboard cannot reach it. */
export async function tabTo(control: Locator) {
  const element = await control.elementHandle();

  for (let presses = 0; presses < 100; presses++) {
    if (await element.evaluate((node) => node === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}
