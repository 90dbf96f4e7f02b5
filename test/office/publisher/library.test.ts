import { editOfArtwork } from '@parish/contract/office';
import { chooseFile, press, typeInto } from '../support/by-keyboard';
import { expect, test } from '../support/office-test';

test('the publisher adds a prayer with a painting by keyboard', async ({ given, signedInPage }) => {
  await given.artwork({ title: 'The Sower' });
  const page = await signedInPage(await given.publisher(), '/publisher/prayers');

  await press(page.getByRole('link', { name: 'Add a prayer' }));
  await typeInto(page, 'Title', 'For the Harvest');
  await typeInto(page, 'Text', 'Bless our fields, Lord. Amen.');
  await press(page.getByRole('button', { name: 'Choose a painting' }));
  await page.getByRole('searchbox').pressSequentially('sower');
  await press(page.getByRole('button', { name: 'The Sower' }));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await press(page.getByRole('button', { name: 'Save prayer' }));

  await expect(page.getByRole('row', { name: 'For the Harvest' })).toContainText('The Sower');
});

test('a translation is written beside its original', async ({ given, signedInPage }) => {
  await given.prayer({ title: 'For Travellers', text: 'Bring us safely home.' });
  const page = await signedInPage(await given.publisher(), '/publisher/prayers');

  await page.getByRole('link', { name: 'Add a translation of For Travellers' }).click();

  await expect(page.getByRole('region', { name: 'In English' })).toContainText('safely home');
});

test('the publisher adds a painting by keyboard', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/art');

  await press(page.getByRole('link', { name: 'Add a painting' }));
  await chooseFile(page, 'angelus.jpg', await given.photo());
  await page.getByRole('slider').first().waitFor();
  await typeInto(page, 'Title', 'The Angelus');
  await typeInto(page, 'Artist', 'Jean-François Millet');
  await typeInto(page, 'Credit', 'The Angelus, Millet. Public domain.');
  await press(page.getByRole('button', { name: 'Save painting' }));

  await expect(page.getByRole('link', { name: 'The Angelus' })).toBeVisible();
});

test('a painting cannot be saved without its credit', async ({ given, signedInPage }) => {
  const { id } = await given.artwork();
  const page = await signedInPage(await given.publisher(), `/publisher/art/paintings/${id}`);

  await page.getByLabel('Credit').clear();
  await page.getByRole('button', { name: 'Save painting' }).click();

  await expect(page.getByText('Credit must not be empty')).toBeVisible();
});

test("a clash over a painting keeps a colleague's picture and one's own title", async ({
  given,
  signedInPage,
}) => {
  const { id } = await given.artwork();
  const { api } = await given.publisher();
  const page = await signedInPage(await given.publisher(), `/publisher/art/paintings/${id}`);
  await page.getByLabel('Title').fill('The Visitation');
  const picture = await api.uploadLibraryPicture(new Blob([await given.photo()]));
  await api.saveArtwork(id, { ...editOfArtwork(await api.getArtwork(id)), imageId: picture.id });

  await page.getByRole('button', { name: 'Save painting' }).click();
  await expect(page.getByRole('alert')).toContainText('Someone else');
  await page.getByRole('button', { name: 'Save painting' }).click();

  await page.getByText('Saved the painting').waitFor();
  expect(await api.getArtwork(id)).toMatchObject({ title: 'The Visitation', picture });
});

test('the publisher removes a photo by keyboard', async ({ given, signedInPage }) => {
  const { id } = await given.artwork({ kind: 'photo', title: 'Dawn' });
  await given.artwork({ kind: 'photo', title: 'Dusk' });
  const page = await signedInPage(await given.publisher(), `/publisher/art/photos/${id}`);

  await press(page.getByRole('button', { name: 'Remove photo' }));
  await press(page.getByRole('dialog').getByRole('button', { name: 'Remove' }));

  await expect(page.getByRole('link', { name: /Dawn|Dusk/ })).toHaveText([/Dusk/]);
});
