import { csv } from '../support/spreadsheets';
import { chooseFile, press, typeKeys } from './support/by-keyboard';
import { test } from './support/desk-test';
import { expect } from './support/office-test';

const people =
  "Name,Email,Status\nAna Peña,ana@example.org,\nSeán O'Connor,sean@example.org,\nLuis Vega,luis@example.org,Deceased";

test('a preview of contacts says why a row is skipped', async ({ openDesk }) => {
  const page = await openDesk('contacts/import');

  await chooseFile(page, 'people.csv', people);

  await expect(page.getByRole('row', { name: '4 Deceased' })).toBeVisible();
});

test('the last of thousands of skipped rows is on the last page', async ({ openDesk }) => {
  const page = await openDesk('contacts/import');
  await chooseFile(page, 'people.csv', `Name,Email\n${'Ana,none\n'.repeat(2_050)}`);

  await page.getByRole('button', { name: 'Page 21' }).click();

  await expect(page.getByRole('row').last()).toContainText('2051');
});

test('a preview of a newer list says who stays and who goes', async ({
  parish,
  admin,
  openDesk,
}) => {
  await admin.api.importContacts(parish.id, csv(people.replace('Deceased', '')));
  const page = await openDesk('contacts/import');

  await chooseFile(page, 'people.csv', people);

  await expect(page.getByText('0 to add, 0 to update, 1 to remove, 2 unchanged')).toBeVisible();
});

test('an admin imports contacts by keyboard', async ({ openDesk }) => {
  const page = await openDesk('contacts');

  await press(page.getByRole('link', { name: 'Import contacts' }));
  await chooseFile(page, 'people.csv', people);
  await press(page.getByRole('button', { name: 'Import', exact: true }));
  await page.getByText('2 added').waitFor();
  await page.goBack();

  await expect(page.getByRole('row', { name: 'Ana Peña' })).toBeVisible();
});

test('an admin finds and removes a contact by keyboard', async ({ parish, admin, openDesk }) => {
  await admin.api.importContacts(parish.id, csv(people));
  const page = await openDesk('contacts');

  await typeKeys(page.getByRole('searchbox'), 'pena');
  await page.getByText('1 contact').waitFor();
  await press(page.getByRole('button', { name: 'Remove ana@example.org' }));
  await press(page.getByRole('dialog').getByRole('button', { name: 'Remove' }));

  await expect(page.getByText('Nothing found')).toBeVisible();
});
