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

/** The next request to this address reaches the server, but its reply never comes back. */
export async function loseNextReply(page: Page, address = '**/v1/parishes/*/messages') {
  await page.route(address, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
