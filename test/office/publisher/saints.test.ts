import { expect, test } from '../support/office-test';

test('the publisher finds a saint and corrects the text', async ({ given, signedInPage }) => {
  const publisher = await given.publisher();
  const page = await signedInPage(publisher, '/publisher/saints');

  await page.getByRole('searchbox').fill('san patricio');
  await page.getByRole('link', { name: 'Saint Patrick' }).click();
  await page.getByLabel('Text in English').fill('He brought the faith to Ireland.');
  await page.getByRole('button', { name: 'Save text' }).click();
  await page.getByText('Saved the text').waitFor();

  expect(await publisher.api.getSaint('patrick_of_ireland_bishop')).toMatchObject({
    en: 'He brought the faith to Ireland.',
  });
});

test('the publisher restores a corrected text', async ({ given, signedInPage }) => {
  const publisher = await given.publisher();
  const { api } = publisher;
  const before = await api.getSaint('monica_of_hippo');
  await api.correctSaint(before.id, { ...before, es: 'Oró por su hijo.' });
  const page = await signedInPage(publisher, `/publisher/saints/${before.id}`);

  await page.getByRole('button', { name: 'Restore the Spanish' }).click();
  await page.getByRole('button', { name: 'Save text' }).click();
  await page.getByText('Saved the text').waitFor();

  expect(await api.getSaint(before.id)).toMatchObject({ es: before.original.es });
});
