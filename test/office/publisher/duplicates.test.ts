import { press, typeInto } from '../support/by-keyboard';
import { expect, seriousFindings, test } from '../support/office-test';

test.beforeEach(({ given }) => given.noParishes());

async function givenTwins(given) {
  return [await given.parish({ name: 'St. Brendan' }), await given.parish({ name: 'Holy Magi' })];
}

async function typeParish(page, name) {
  await typeInto(page, 'Name', name);
  await typeInto(page, 'Street', '3 Fig Way');
  await typeInto(page, 'City', 'Springfield');
  await typeInto(page, 'State', 'IL');
  await typeInto(page, 'ZIP', '62704');
  await page.keyboard.press('Enter');
}

test('the publisher merges a pair by keyboard', async ({ server, given, signedInPage }) => {
  const [duplicate, kept] = await givenTwins(given);
  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');

  await press(page.getByRole('button', { name: 'Keep this one: Holy Magi' }));
  await press(page.getByRole('dialog').getByRole('button', { name: 'Merge' }));

  await expect(page.getByText('No likely duplicates')).toBeVisible();
  expect(await server.guest.getParish(duplicate.id)).toMatchObject({ id: kept.id });
});

test('a pair says which Masses only one of them has', async ({ given, signedInPage }) => {
  const [one, other] = await givenTwins(given);
  await given.event(one, { start: '2027-01-10T09:00' });
  await given.event(other, { start: '2027-01-10T09:00' });
  await given.event(other, { start: '2027-01-10T11:00' });

  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');

  await expect(page.getByText('2, with 1 in common. Only here: Sun 11:00 AM')).toBeVisible();
});

test('Masses are just listed where the other has none', async ({ given, signedInPage }) => {
  const [one] = await givenTwins(given);
  await given.event(one, { start: '2027-01-10T09:00' });

  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');

  await expect(page.getByRole('cell', { name: 'Sun 9:00 AM', exact: true })).toBeVisible();
});

test('a parish with staff can only be the one kept', async ({ given, signedInPage }) => {
  const [staffed] = await givenTwins(given);
  await given.staff(staffed);

  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');

  await expect(page.getByText('St. Brendan has staff of its own')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Keep this one' })).toHaveAccessibleName(/Brendan/);
});

test('"Not the same" still holds when the page is reopened', async ({ given, signedInPage }) => {
  await givenTwins(given);
  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');

  await press(page.getByRole('button', { name: 'Not the same' }));
  await page.getByText('will stay two parishes').waitFor();
  await page.reload();

  await expect(page.getByText('No likely duplicates')).toBeVisible();
});

test('"Not the same" can be undone', async ({ given, signedInPage }) => {
  await givenTwins(given);
  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');
  await press(page.getByRole('button', { name: 'Not the same' }));
  await page.getByText('No likely duplicates').waitFor();

  await press(page.getByRole('button', { name: 'Undo' }));

  await expect(page.getByRole('link', { name: 'Holy Magi' })).toBeVisible();
});

test('axe finds nothing serious in a pair', async ({ given, signedInPage }) => {
  await givenTwins(given);
  const page = await signedInPage(await given.publisher(), '/publisher/duplicates');
  await page.getByRole('table').waitFor();

  expect(await seriousFindings(page)).toEqual([]);
});

test('adding a parish warns of its twin, with a link to it', async ({ given, signedInPage }) => {
  const { id } = await given.parish({ name: 'St. Brendan' });
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/new');

  await typeParish(page, 'Saint Brendan’s');

  await expect(page.getByRole('alert').getByRole('link', { name: 'St. Brendan' })).toHaveAttribute(
    'href',
    `/office/publisher/parishes/${id}`,
  );
});

test('a parish can be added despite its twin', async ({ given, signedInPage }) => {
  await given.parish({ name: 'St. Brendan' });
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/new');
  await typeParish(page, 'Saint Brendan’s');

  await press(page.getByRole('button', { name: 'Add anyway' }));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Saint Brendan’s');
});

test('a name changed after the warning is checked again', async ({ given, signedInPage }) => {
  await givenTwins(given);
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/new');
  await typeParish(page, 'Saint Brendan’s');
  await page.getByRole('button', { name: 'Add anyway' }).waitFor();

  await page.getByLabel('Name').fill('Holy Magi Church');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert').getByRole('link')).toHaveText('Holy Magi');
});
