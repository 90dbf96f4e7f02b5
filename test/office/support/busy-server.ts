import type { Page } from '@playwright/test';

const json = { error: { code: 'busy', message: 'The server is busy. Try again in a moment.' } };

/** Every request to this address is refused as `busy`. */
export async function turnAway(page: Page, url: RegExp) {
  await page.route(url, (route) => route.fulfill({ status: 503, json }));
}

/** The next request to this address is refused as `busy`. */
export async function turnAwayOnce(page: Page, url: RegExp) {
  await page.route(url, (route) => route.fulfill({ status: 503, json }), { times: 1 });
}
