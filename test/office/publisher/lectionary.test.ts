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

test('the publisher removes a passage by keyboard', async ({ given, signedInPage }) => {
  await given.licensedReading('Mt 2:13-18', 'Out of Egypt');
  const page = await signedInPage(await given.publisher(), '/publisher/lectionary/2027-12-28');

  await press(page.getByRole('button', { name: 'Remove Mt 2:13-18' }));
  await press(page.getByRole('button', { name: 'Remove', exact: true }));

  await expect(page.getByRole('row', { name: 'Mt 2:13-18' })).toContainText('Lacking');
});

test('the publisher downloads the sheet of what is lacking', async ({ given, signedInPage }) => {
  const page = await signedInPage(
    await given.publisher(),
    '/publisher/lectionary/import?language=es',
  );
  await page.getByLabel('From').fill('2040-12-01');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download the sheet' }).click();

  expect((await download).suggestedFilename()).toBe(
    'Lacking lectionary text, Spanish, from 2040-12-01.xlsx',
  );
});
