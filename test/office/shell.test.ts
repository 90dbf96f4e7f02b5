import { codesFrom } from '../server/accounts/codes';
import { typeKeys } from './support/by-keyboard';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('a code typed at the keyboard opens the page that was asked for', async ({
  page,
  server,
  parish,
  admin,
}) => {
  await page.goto(`/office/parishes/${parish.id}/groups`);

  await typeKeys(page.getByLabel('Email'), `${admin.email}\n`);
  await expect(page.getByLabel('Code')).toBeFocused();
  await page.keyboard.type(`${codesFrom(server).lastCodeTo(admin)}\n`);

  await expect(page.getByRole('heading', { name: 'Groups' })).toBeVisible();
});

test('a code with a hyphen in it signs in', async ({ page, server, admin }) => {
  await page.goto('/office');
  await page.getByLabel('Email').fill(admin.email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('Code').waitFor();
  const code = codesFrom(server).lastCodeTo(admin);

  await page.getByLabel('Code').fill(`${code.slice(0, 3)}-${code.slice(3)}`);
  await button(page, 'Sign in').click();

  await expect(page.getByRole('navigation')).toContainText('St. Brendan');
});

test('a sign-in says that it is the office’s, and not the app’s', async ({
  page,
  server,
  admin,
}) => {
  await page.goto((await codesFrom(server).askForLink(admin.email)).link);
  await page.getByRole('link', { name: 'open the office' }).click();
  const request = page.waitForRequest(/\/v1\/auth\/sessions/);

  await button(page, 'Sign in').click();

  expect((await request).url()).toContain('client=office');
});

test('the emailed link leads into the office', async ({ page, server, admin }) => {
  const { link } = await codesFrom(server).askForLink(admin.email);

  await page.goto(link);
  await page.getByRole('link', { name: 'open the office' }).click();
  await button(page, 'Sign in').click();

  await expect(page.getByRole('navigation')).toContainText('St. Brendan');
});

test('a parish with no city goes by its name alone', async ({ server, parish, openDesk }) => {
  const { db } = server.context;
  await db.updateTable('parishes').set({ city: '' }).where('id', '=', parish.id).execute();

  const page = await openDesk('groups');

  await expect(page.getByRole('navigation').getByText('St. Brendan')).toHaveText('St. Brendan');
});

test('a missing email address is marked', async ({ page }) => {
  await page.goto('/office');

  await button(page, 'Email me a code').click();

  await expect(page.getByLabel('Email')).toHaveAttribute('aria-invalid', 'true');
});

test('signing out ends the session on the server too', async ({ openDesk, admin }) => {
  const page = await openDesk('groups');

  await button(page, 'Sign out').click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  await expect(admin.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('signing out everywhere else ends the other sessions', async ({ server, openDesk, admin }) => {
  const atHome = await codesFrom(server).signInAs({ email: admin.email });
  const page = await openDesk('groups');

  await button(page, 'Sign out everywhere else').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.getByText('Signed out everywhere else').waitFor();

  await expect(atHome.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('after a sign-out, the next person starts at their own desk', async ({
  server,
  given,
  admin,
  signedInPage,
}) => {
  const page = await signedInPage(await given.publisher(), '/publisher/parishes');
  await button(page, 'Sign out').click();

  await page.getByLabel('Email').fill(admin.email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('Code').waitFor();
  await page.keyboard.type(`${codesFrom(server).lastCodeTo(admin)}\n`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Bulletins');
});

test("an editor is not offered an admin's page", async ({ given, parish, signedInPage }) => {
  const page = await signedInPage(await given.staff(parish, 'editor'));

  await page.getByRole('link', { name: 'Groups' }).waitFor();

  await expect(page.getByRole('link', { name: 'Staff' })).toBeHidden();
});

test("an editor cannot open an admin's page", async ({ given, parish, signedInPage }) => {
  const editor = await given.staff(parish, 'editor');

  const page = await signedInPage(editor, `/parishes/${parish.id}/staff`);

  await expect(page.getByRole('heading', { name: 'Not permitted' })).toBeVisible();
});

test("an admin cannot open the publisher's pages", async ({ admin, signedInPage }) => {
  const page = await signedInPage(admin, '/publisher/prayers');

  await expect(page.getByRole('heading', { name: 'Not permitted' })).toBeVisible();
});

test('someone without a grant is told whom to ask', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.user());

  await expect(page.getByText('Ask your parish’s admin')).toBeVisible();
});

test('the secretary of two parishes switches between them', async ({ given, admin, openDesk }) => {
  const other = await given.parish({ name: 'St. Zita' });
  const publisher = await given.publisher();
  await publisher.api.appointStaff(other.id, { email: admin.email, role: 'editor' });
  await given.group(other, { name: 'Altar Society' });
  const page = await openDesk('groups');

  await page.getByLabel('Working for').selectOption('St. Zita, Springfield');
  await page.getByRole('link', { name: 'Groups' }).click();

  await expect(page.getByRole('link', { name: 'Altar Society' })).toBeVisible();
});
