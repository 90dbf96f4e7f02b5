import { expect, test } from '../support/office-test';

test('the publisher gives a prayer another occasion', async ({ given, signedInPage }) => {
  const publisher = await given.publisher();
  const page = await signedInPage(publisher, '/publisher/prayers/saint-jude/en');

  await page.getByRole('checkbox', { name: 'For the sick and dying' }).check();
  await page.getByRole('button', { name: 'Save prayer' }).click();
  await page.getByText('Saved the prayer').waitFor();

  const { prayers } = await publisher.api.listEditablePrayers({ language: 'en' });
  const { occasions } = prayers.find(({ id }) => id === 'saint-jude');
  expect(occasions).toEqual(['need', 'sick', 'saints']);
});
