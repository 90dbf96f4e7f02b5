import { press, typeKeys } from './support/by-keyboard';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('details changed by keyboard reach parishioners', async ({ server, parish, openDesk }) => {
  const page = await openDesk('details');

  await typeKeys(page.getByLabel('Website'), 'example.org\n');

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await server.guest.getParish(parish.id)).toMatchObject({ website: 'https://example.org' });
});

test('a mistake is named beside its field', async ({ openDesk }) => {
  const page = await openDesk('details');

  await page.getByLabel('City').clear();
  await button(page, 'Save details').click();

  await expect(page.getByLabel('City')).toHaveAccessibleDescription('City must not be empty');
});

test("a clash keeps both a colleague's change and one's own", async ({
  server,
  parish,
  admin,
  openDesk,
}) => {
  const page = await openDesk('details');
  await page.getByLabel('Phone').fill('217-555-0100');
  await admin.api.editParish(parish.id, { ...parish, city: 'Chatham', version: 1 });

  await button(page, 'Save details').click();
  await expect(page.getByRole('alert')).toContainText('Someone else');
  await button(page, 'Save details').click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await server.guest.getParish(parish.id)).toMatchObject({
    city: 'Chatham',
    phone: '217-555-0100',
  });
});

test('another church is added by keyboard', async ({ server, parish, openDesk }) => {
  const page = await openDesk('details');
  const dialog = page.getByRole('dialog');

  await press(button(page, 'Add a church'));
  await typeKeys(dialog.getByLabel('Name'), 'St. Isidore');
  await typeKeys(dialog.getByLabel('Street'), '4 Furrow Road');
  await typeKeys(dialog.getByLabel('ZIP'), '62629');
  await typeKeys(dialog.getByLabel('Latitude'), '39.68012345678901');
  await typeKeys(dialog.getByLabel('Longitude'), '-89.70\n');

  await expect(page.getByRole('row', { name: 'St. Isidore' })).toBeVisible();
  expect((await server.guest.getParish(parish.id)).churches).toMatchObject([{ lng: -89.7 }]);
});

test('a church is added from its address alone', async ({ openDesk }) => {
  const page = await openDesk('details');
  const dialog = page.getByRole('dialog');

  await button(page, 'Add a church').click();
  await dialog.getByLabel('Name').fill('St. Isidore');
  await dialog.getByLabel('Street').fill('4 Furrow Road');
  await dialog.getByLabel('ZIP').fill('62629');
  await button(dialog, 'Save').click();

  await expect(page.getByRole('row', { name: 'St. Isidore' })).toBeVisible();
});

test("a clash over a church keeps both a colleague's change and one's own", async ({
  given,
  parish,
  admin,
  openDesk,
}) => {
  const church = await given.church(parish);
  const page = await openDesk('details');
  const dialog = page.getByRole('dialog');
  await button(page, 'Edit').click();
  await dialog.getByLabel('Name').fill('Holy Cross');
  await admin.api.editChurch(church.id, { ...church, street: '9 Mill Street' });

  await button(dialog, 'Save').click();
  await expect(dialog.getByRole('alert')).toContainText('Someone else');
  await button(dialog, 'Save').click();

  await expect(page.getByRole('row', { name: 'Holy Cross' })).toContainText('9 Mill Street');
});

test('a church that has events says why it stays', async ({ given, parish, openDesk }) => {
  const church = await given.church(parish);
  await given.event(parish, { churchId: church.id });
  const page = await openDesk('details');

  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();

  await expect(page.getByRole('alert')).toContainText('Move it first');
});

test('clergy are saved in the order shown', async ({ server, parish, admin, openDesk }) => {
  const deacon = { name: 'Deacon Luis Vega', role: '' };
  await admin.api.editParish(parish.id, { ...parish, clergy: [deacon], version: 1 });
  const page = await openDesk('details');

  await button(page, 'Add a priest or deacon').click();
  const added = page.getByRole('group', { name: 'Priest or deacon 2' });
  await added.getByLabel('Title and name').fill('Rev. Paul Okoye');
  await button(added, 'Move up').click();
  await button(page, 'Save details').click();

  await expect(page.getByText('Details saved')).toBeVisible();
  const { clergy } = await server.guest.getParish(parish.id);
  expect(clergy).toEqual([{ name: 'Rev. Paul Okoye', role: '' }, deacon]);
});

test('a new photograph and priest outlast a clash', async ({ server, parish, admin, openDesk }) => {
  const page = await openDesk('details');
  const buffer = Buffer.from(await server.given.photo());
  const file = { name: 'church.jpg', mimeType: 'image/jpeg', buffer };
  await page.locator('input[type=file]').setInputFiles(file);
  await page.getByRole('slider', { name: 'Keep in view, top to bottom' }).press('End');
  await button(page, 'Add a priest or deacon').click();
  await page.getByLabel('Title and name').fill('Rev. Paul Okoye');
  await admin.api.editParish(parish.id, { ...parish, officeHours: 'Mornings', version: 1 });

  await button(page, 'Save details').click();
  await expect(page.getByRole('alert')).toContainText('Someone else');
  await button(page, 'Save details').click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await server.guest.getParish(parish.id)).toMatchObject({
    photo: { focalY: 1 },
    clergy: [{ name: 'Rev. Paul Okoye' }],
    officeHours: 'Mornings',
  });
});

test('the position and the calendar are out of a secretary’s way', async ({ openDesk }) => {
  const page = await openDesk('details');

  await expect(button(page, /Wrong place on the map/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Latitude' })).toBeHidden();
  await expect(page.getByRole('combobox', { name: 'Liturgical calendar' })).toBeHidden();
});
