import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

/** What a guest gets at the address that the office offers. */
async function contentAt(page, name) {
  const link = page.getByRole('group', { name }).getByRole('link');

  return (await fetch(await link.getAttribute('href'))).text();
}

test('the public page’s link gives the parish’s page', async ({ parish, openDesk }) => {
  const page = await openDesk('details');

  expect(await contentAt(page, 'Public page')).toContain(`<h1>${parish.name}</h1>`);
});

test('the feed’s link gives the parish’s calendar', async ({ given, parish, openDesk }) => {
  await given.event(parish, { title: 'Family Mass' });

  const page = await openDesk('details');

  expect(await contentAt(page, 'Calendar feed')).toContain('SUMMARY:Family Mass');
});

test('a published bulletin has a link to its page', async ({ given, parish, openDesk }) => {
  const { id } = await given.bulletin(parish, { title: 'Epiphany' });

  const page = await openDesk(`bulletins/${id}`);

  expect(await contentAt(page, 'Public page')).toContain('<h1>Epiphany</h1>');
});

test('a draft has no link to share', async ({ given, parish, openDesk }) => {
  const { id } = await given.draftBulletin(parish);

  const page = await openDesk(`bulletins/${id}`);
  await page.getByRole('heading', { name: 'Draft bulletin' }).waitFor();

  await expect(button(page, 'Copy link')).toBeHidden();
});

test('"Copy link" copies the whole address', async ({ server, parish, openDesk }) => {
  const page = await openDesk('details');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await button(page.getByRole('group', { name: 'Public page' }), 'Copy link').click();

  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe(`${server.url}/parishes/${parish.id}`);
});
