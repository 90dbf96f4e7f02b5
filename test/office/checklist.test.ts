import { press } from './support/by-keyboard';
import { button, test as deskTest } from './support/desk-test';
import { expect, seriousFindings } from './support/office-test';

const test = deskTest.extend({
  admin: async ({ given, parish }, use) => {
    const claimant = await given.user();
    await (await given.publisher()).api.approveClaim((await given.claim(parish, claimant)).id);
    await use(claimant);
  },
});

const title = (page) => page.getByRole('heading', { level: 1 });

const markOf = (page, hasText) => page.getByRole('listitem').filter({ hasText }).getByRole('img');

test("a claimed parish's desk opens on its checklist", async ({ openDesk }) => {
  await expect(title(await openDesk(''))).toHaveText('Getting started');
});

test('an editor of a claimed parish is not sent to the checklist', async ({
  given,
  parish,
  admin,
  signedInPage,
}) => {
  const editor = await given.user();
  await admin.api.appointStaff(parish.id, { email: editor.email, role: 'editor' });

  await expect(title(await signedInPage(editor))).toHaveText('Bulletins');
});

test('saying that the details are right ticks their step', async ({ openDesk }) => {
  const page = await openDesk('start');

  await press(button(page, 'These are right'));

  await expect(markOf(page, 'details')).toHaveAccessibleName('Done');
});

test("copying the parish's link ticks its step", async ({ openDesk }) => {
  const page = await openDesk('start');

  await button(page, 'Copy link').click();

  await expect(markOf(page, 'Share')).toHaveAccessibleName('Done');
});

test('a step that was taken on another page is ticked on returning', async ({ openDesk }) => {
  const page = await openDesk('start');
  await page.getByRole('link', { name: 'Invite someone' }).click();
  await page.getByLabel('Email').fill('tom@example.org');
  await button(page, 'Appoint').click();
  await page.getByRole('row', { name: 'tom@example.org' }).waitFor();

  await page.getByRole('link', { name: 'Getting started' }).click();

  await expect(markOf(page, 'colleague')).toHaveAccessibleName('Done');
});

test('once the checklist is put away, the desk opens on its bulletins', async ({ openDesk }) => {
  const page = await openDesk('start');

  await button(page, 'Put this list away').click();

  await expect(title(page)).toHaveText('Bulletins');
  await expect(title(await openDesk(''))).toHaveText('Bulletins');
});

test('axe finds nothing serious in the checklist', async ({ given, parish, openDesk }) => {
  await given.bulletin(parish);
  await given.timeReport(parish);

  const page = await openDesk('start');
  await button(page, 'These are right').waitFor();

  expect(await seriousFindings(page)).toEqual([]);
});
