import { chooseFile, press, typeInto } from '../support/by-keyboard';
import { expect, test } from '../support/office-test';

test('the publisher sees how much text a coming day lacks', async ({ given, signedInPage }) => {
  await given.licensedReading('Mk 1:14-20', 'Come after me.');

  const page = await signedInPage(await given.publisher(), '/publisher/lectionary?from=2027-01-11');

  await expect(page.getByRole('row', { name: 'Mon, Jan 11' })).toContainText('Lacks 4 of 5');
});

test('the publisher edits one reading by keyboard', async ({ given, signedInPage }) => {
  await given.licensedReading('Is 52:7-10', 'How beutiful');
  const page = await signedInPage(await given.publisher(), '/publisher/lectionary/2027-12-25');

  await press(page.getByRole('button', { name: 'Edit Is 52:7-10' }));
  await typeInto(page, 'Text', 'How beautiful');
  await press(page.getByRole('button', { name: 'Save' }));

  await expect(page.getByRole('row', { name: 'Is 52:7-10' })).toContainText('How beautiful');
});

test('the publisher imports licensed text by keyboard', async ({ given, signedInPage }) => {
  const file =
    'Citation;Language;Text;Translation;Copyright\nHeb 1:1-6;es;Palabras;Prueba;© Prueba';
  const page = await signedInPage(await given.publisher(), '/publisher/lectionary/import');

  await chooseFile(page, 'lectionary.csv', file);
  await press(page.getByRole('button', { name: 'Import', exact: true }));

  await expect(page.getByText('1 added, 0 updated, 0 skipped')).toBeVisible();
});
