import type { Page } from '@playwright/test';
import { button } from './desk-test';

export async function writeMessage(page: Page) {
  await page.getByLabel('Title').fill('Snow day');
  await page.getByLabel('Message', { exact: true }).fill('The office is closed today.');
}

export async function send(page: Page) {
  await button(page, 'Send').click();
  await button(page, 'Send now').click();
}

/** The next message reaches the server, but its reply never comes back. */
export async function loseNextReply(page: Page) {
  await page.route(
    '**/v1/parishes/*/messages',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
}
