import { test } from './support/desk-test';
import { expect } from './support/office-test';

async function fetchScript(request, headers = {}) {
  const page = await (await request.get('/office')).text();

  return request.get(/src="(.+?\.js)"/.exec(page)[1], { headers });
}

test('the office may load nothing from another site', async ({ request }) => {
  const response = await request.get('/office/publisher');

  expect(response.headers()['content-security-policy']).toContain("default-src 'self';");
});

test('the office does nothing that its policy blocks', async ({
  page,
  given,
  parish,
  openDesk,
}) => {
  // Zod would try `eval` at a schema's third use.
  for (const name of ['Altar Society', 'Choir', 'Lectors']) await given.group(parish, { name });
  await page.addInitScript(() => {
    window.blocked = [];
    addEventListener('securitypolicyviolation', (event) => window.blocked.push(event.blockedURI));
  });

  await openDesk('groups');
  await page.getByRole('link', { name: 'Lectors' }).click();

  expect(await page.evaluate(() => window.blocked)).toEqual([]);
});

for (const encoding of ['br', 'gzip']) {
  test(`a script is sent as ${encoding} to a browser that takes it`, async ({ request }) => {
    const response = await fetchScript(request, { 'accept-encoding': encoding });

    expect(response.headers()['content-encoding']).toBe(encoding);
  });
}

test('a browser may keep a script for good', async ({ request }) => {
  const response = await fetchScript(request);

  expect(response.headers()['cache-control']).toContain('immutable');
});

test('a browser asks again for the page that names the scripts', async ({ request }) => {
  const response = await request.get('/office');

  expect(response.headers()['cache-control']).toContain('max-age=0');
});

test('a tab whose script an upgrade has replaced offers to reload', async ({
  given,
  parish,
  signedInPage,
}) => {
  const publisher = await given.publisher();
  await publisher.api.appointStaff(parish.id, { email: publisher.email, role: 'admin' });
  const page = await signedInPage(publisher, `/parishes/${parish.id}/groups`);
  await page.route('**/office/assets/*.js', (route) => route.fulfill({ status: 404 }));

  await page.getByLabel('Working for').selectOption('Publisher');

  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
});
