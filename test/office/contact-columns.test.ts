import { chooseFile } from './support/by-keyboard';
import { button, test } from './support/desk-test';
import { expect, seriousFindings } from './support/office-test';

const unclear = [
  'Name,Email,Email Preference',
  'Ana Peña,ana@example.org,Email Allowed',
  'Bo Lee,bo@example.org,Emergencies',
].join('\n');

const singers = 'Name,Email,Schola\nAna Peña,ana@example.org,x\nBo Lee,bo@example.org,';

test('a refusal that is not understood is asked about, with no way to import', async ({
  openDesk,
}) => {
  const page = await openDesk('contacts/import');

  await chooseFile(page, 'people.csv', unclear);

  await expect(page.getByRole('alert')).toContainText('What is meant by “Emergencies”?');
  await expect(button(page, 'Import')).toBeHidden();
  expect(await seriousFindings(page)).toEqual([]);
});

test('the import follows the answer to a question', async ({ openDesk }) => {
  const page = await openDesk('contacts/import');
  await chooseFile(page, 'people.csv', unclear);

  await page
    .getByLabel('Emergencies under Email Preference means')
    .selectOption('They said no: never email');
  await button(page, 'Update the preview').click();
  await button(page, 'Import').click();

  await expect(page.getByText('1 added, 0 updated, 1 skipped')).toBeVisible();
});

test('a correction cannot be imported until it has been previewed', async ({ openDesk }) => {
  const page = await openDesk('contacts/import');
  await chooseFile(page, 'people.csv', singers);

  await page.getByLabel('Read Schola as').selectOption('Ticked if in this group');

  await expect(button(page, 'Import')).toBeHidden();
});

test('a correction outlasts a preview that fails', async ({ openDesk }) => {
  const page = await openDesk('contacts/import');
  await chooseFile(page, 'people.csv', singers);
  await page.getByLabel('Read Schola as').selectOption('Ticked if in this group');
  await page.route('**/contacts/import?*', (route) => route.abort(), { times: 1 });
  await button(page, 'Update the preview').click();
  await page.getByText('The server could not be reached').waitFor();

  await button(page, 'Update the preview').click();

  await expect(page.getByRole('row', { name: 'Schola New, and private 1' })).toBeVisible();
});
