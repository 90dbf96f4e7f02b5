import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { press, typeKeys } from './support/by-keyboard';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('an editor is appointed by keyboard', async ({ openDesk }) => {
  const page = await openDesk('staff');

  await typeKeys(page.getByLabel('Email'), 'tom@example.org\n');

  await expect(page.getByRole('row', { name: 'tom@example.org Editor' })).toBeVisible();
});

test('a removed editor leaves the list', async ({ given, parish, openDesk }) => {
  const editor = await given.staff(parish, 'editor');
  const page = await openDesk('staff');
  const row = page.getByRole('row', { name: editor.email });

  await button(row, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();

  await expect(row).toBeHidden();
});

test('the last admin cannot step down', async ({ openDesk }) => {
  const page = await openDesk('staff');

  await button(page, 'Make editor').click();
  await button(page.getByRole('dialog'), 'Make editor').click();

  await expect(page.getByRole('alert')).toHaveText('Appoint another admin first');
});

test('the activity page says who did what', async ({ parish, admin, openDesk }) => {
  await admin.api.createGroup(parish.id, { name: 'Choir' });
  const page = await openDesk('groups');

  await press(page.getByRole('link', { name: 'Activity' }));

  await expect(page.getByText('Ana Ruiz created the group “Choir”')).toBeVisible();
});

test('the export is downloaded by keyboard', async ({ openDesk }) => {
  const page = await openDesk('export');
  const download = page.waitForEvent('download');

  await press(button(page, 'Download the export'));

  const zip = await readFile(await (await download).path());
  expect(Object.keys(unzipSync(zip))).toContain('contacts.csv');
});
