import { press, typeInto } from '../support/by-keyboard';
import { expect, test } from '../support/office-test';

async function save(page, label, text) {
  await typeInto(page, label, text);
  await page.keyboard.press('Enter');
}

test("a new parish's ZIP in another state is questioned", async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/new');
  await typeInto(page, 'Name', 'St. Kateri');
  await typeInto(page, 'Street', '40 Mesquite Road');
  await typeInto(page, 'City', 'Tucson');
  await typeInto(page, 'State', 'Arizona');

  await save(page, 'ZIP', '58701');

  await expect(page.getByRole('dialog')).toContainText('ZIP 58701 is in North Dakota, not Arizona');
});

test('a town that is far from the ZIP is questioned', async ({ given, signedInPage }) => {
  const publisher = await given.publisher();
  const inWaco = { region: 'TX', postalCode: '76701', ...(await publisher.api.getPlace('76701')) };
  const { id } = await given.parish({ ...inWaco, city: 'Waco' });
  const page = await signedInPage(publisher, `/publisher/parishes/${id}`);

  await save(page, 'City', 'El Paso');

  await expect(page.getByRole('dialog')).toContainText('miles from El Paso');
});

test('an address that is questioned can be saved anyway', async ({ given, signedInPage }) => {
  const { id } = await given.parish();
  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);
  await save(page, 'ZIP', '76701');

  await press(page.getByRole('button', { name: 'Save anyway' }));

  await expect(page.getByText('Details saved')).toBeVisible();
});

test('an address that is to be corrected is not saved', async ({ server, given, signedInPage }) => {
  const { id, postalCode } = await given.parish();
  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);
  await save(page, 'ZIP', '76701');

  await press(page.getByRole('button', { name: 'Correct it' }));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  expect(await server.guest.getParish(id)).toMatchObject({ postalCode });
});

test('the form shows the time zone that follows a corrected ZIP', async ({
  given,
  signedInPage,
}) => {
  const publisher = await given.publisher();
  const inWaco = { region: 'TX', postalCode: '76701', ...(await publisher.api.getPlace('76701')) };
  const { id } = await given.parish({ ...inWaco, city: 'El Paso' });
  const page = await signedInPage(publisher, `/publisher/parishes/${id}`);

  await save(page, 'ZIP', '79901');

  await expect(page.getByLabel('Time zone')).toHaveValue('America/Denver');
});
