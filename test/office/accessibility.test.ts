import { csv } from '../support/spreadsheets';
import { chooseFile } from './support/by-keyboard';
import { writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect, seriousFindings } from './support/office-test';

/** Something for each list to show. */
async function fillDesk({ given, parish, admin }) {
  const group = await admin.api.createGroup(parish.id, { name: 'Choir', byApproval: true });
  await given.membership(await given.user({ displayName: 'Tom Walsh' }), group);
  await given.membership(await given.user(), group, { status: 'requested' });
  await admin.api.importContacts(parish.id, csv('Name,Email', 'Luis Vega,luis@example.org'));

  return { group, message: await given.message(parish, { title: 'Snow day' }) };
}

const pages = [
  { path: 'messages', shows: 'Snow day' },
  { path: 'messages/:message', shows: 'Opened emails are not tracked' },
  { path: 'groups', shows: '1 waiting' },
  { path: 'groups/:group', shows: 'Tom Walsh' },
  { path: 'contacts', shows: 'Luis Vega' },
  { path: 'staff', shows: 'Make editor' },
  { path: 'activity', shows: 'created the group' },
  { path: 'export', shows: 'Download the export' },
];

test.describe('axe finds nothing serious in', () => {
  for (const { path, shows } of pages) {
    test(path, async ({ given, parish, admin, openDesk }) => {
      const { group, message } = await fillDesk({ given, parish, admin });

      const page = await openDesk(path.replace(':group', group.id).replace(':message', message.id));
      await page.getByText(shows).waitFor();

      expect(await seriousFindings(page)).toEqual([]);
    });
  }

  test('sign-in with a mistake', async ({ page }) => {
    await page.goto('/office');

    await button(page, 'Email me a code').click();
    await page.locator('[aria-invalid=true]').waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });

  test('the details with a mistake', async ({ openDesk }) => {
    const page = await openDesk('details');

    await page.getByLabel('City').clear();
    await button(page, 'Save details').click();
    await page.getByText('City must not be empty').waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });

  test('a dialog with a refusal', async ({ given, parish, openDesk }) => {
    await given.group(parish, { name: 'Choir' });
    const page = await openDesk('groups');

    await button(page, 'New group').click();
    await page.getByLabel('Name').fill('Choir');
    await button(page, 'Save').click();
    await page.getByRole('alert').waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });

  test('a toast', async ({ openDesk }) => {
    const page = await openDesk('staff');

    await page.getByLabel('Email').fill('tom@example.org');
    await button(page, 'Appoint').click();
    await page.getByText('is now an editor').waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });

  test('a message and its previews', async ({ openDesk }) => {
    const page = await openDesk('messages/new');

    await writeMessage(page);

    expect(await seriousFindings(page)).toEqual([]);
  });

  test('the preview of an import', async ({ openDesk }) => {
    const page = await openDesk('contacts/import');

    await chooseFile(page, 'people.csv', 'Email,Status\nluis@example.org,Deceased');
    await page.getByRole('region', { name: 'Skipped' }).waitFor();

    expect(await seriousFindings(page)).toEqual([]);
  });
});
