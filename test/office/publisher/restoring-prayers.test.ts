import { expect, test } from '../support/office-test';

test('the publisher restores a removed prayer', async ({ given, signedInPage }) => {
  const publisher = await given.publisher();
  const { id } = await given.prayer({ title: 'For Our Bell Ringers' });
  await publisher.api.removePrayer({ id, language: 'en' });
  const page = await signedInPage(publisher, '/publisher/prayers');

  await page.getByRole('tab', { name: 'Removed' }).click();
  await page.getByRole('button', { name: 'Restore For Our Bell Ringers' }).click();
  await page.getByRole('tab', { name: 'In the app' }).click();

  await expect(page.getByRole('link', { name: 'For Our Bell Ringers', exact: true })).toBeVisible();
});

test('the publisher returns a prayer to its traditional wording', async ({
  given,
  signedInPage,
}) => {
  const publisher = await given.publisher();
  const edit = { title: 'Mi fe', text: 'Creo.', artworkId: null, version: 0 };
  const { original } = await publisher.api.editPrayer({ id: 'act-of-faith', language: 'es' }, edit);
  const page = await signedInPage(publisher, '/publisher/prayers/act-of-faith/es');

  await page.getByRole('button', { name: 'Use the traditional wording' }).click();
  await page.getByRole('button', { name: 'Save prayer' }).click();
  await page.getByText('Saved the prayer').waitFor();

  const { prayers } = await publisher.api.listEditablePrayers({ language: 'es' });
  expect(prayers.find(({ id }) => id === 'act-of-faith')).toMatchObject(original);
});
