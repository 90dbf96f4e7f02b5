import { chooseFile, press, typeInto } from '../support/by-keyboard';
import { expect, test } from '../support/office-test';

const directory = 'Name,Street,City,State,ZIP\nSt. Zita,1 Elm St,Waco,Texas,76701\nSt. Odo,,,TX,';

test('the publisher adds a parish by keyboard, and its time zone is filled in', async ({
  given,
  signedInPage,
}) => {
  const page = await signedInPage(await given.publisher(), '/publisher/parishes');

  await press(page.getByRole('link', { name: 'Add a parish' }));
  await typeInto(page, 'Name', 'St. Kateri');
  await typeInto(page, 'Street', '40 Mesquite Road');
  await typeInto(page, 'City', 'Tucson');
  await typeInto(page, 'State', 'Arizona');
  await typeInto(page, 'ZIP', '85701');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Time zone')).toHaveValue('America/Phoenix');
});

test('the publisher renames a parish by keyboard', async ({ given, signedInPage }) => {
  const { id } = await given.parish();
  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);

  await typeInto(page, 'Name', 'Holy Family');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Holy Family');
});

test('the details form asks for what the address lacks', async ({ given, signedInPage }) => {
  const { id } = await given.parish({ street: '', postalCode: '' });

  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);

  await expect(page.getByRole('note')).toContainText('Add the street and ZIP');
});

test('the form stops asking once the address is whole', async ({ given, signedInPage }) => {
  const { id } = await given.parish({ street: '' });
  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);

  await typeInto(page, 'Street', '40 Mesquite Road');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('note')).toBeHidden();
});

test("the publisher appoints a parish's first admin by keyboard", async ({
  given,
  signedInPage,
}) => {
  const { id } = await given.parish();
  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);

  await typeInto(page, 'Email', 'secretary@example.org');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('row', { name: 'secretary@example.org' })).toContainText('Admin');
});

test('the publisher closes a parish by keyboard', async ({ given, signedInPage }) => {
  const { id } = await given.parish({ name: 'St. Aidan' });
  const page = await signedInPage(await given.publisher(), `/publisher/parishes/${id}`);

  await press(page.getByRole('button', { name: 'Close parish' }));
  await press(page.getByRole('dialog').getByRole('button', { name: 'Close parish' }));
  await page.getByRole('button', { name: 'Reopen parish' }).waitFor();
  await page.goto('/office/publisher/parishes');
  await page.getByRole('searchbox').fill('aidan');

  await expect(page.getByRole('row', { name: 'St. Aidan' })).toContainText('Closed');
});

test('the publisher imports a directory by keyboard', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/import');

  await chooseFile(page, 'directory.csv', directory);
  await press(page.getByRole('button', { name: 'Import', exact: true }));

  await expect(page.getByText('1 added, 0 updated, 1 skipped')).toBeVisible();
});

test('a preview lists the cells that are left out', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/import');

  await chooseFile(page, 'directory.csv', 'Name,ZIP,Tel\nSt. Bede,76701,ask Joe');

  await expect(page.getByRole('region', { name: 'Cells left out' })).toContainText(
    '"ask Joe" is not a phone number',
  );
});

test('a preview of times counts those that are repeated', async ({ given, signedInPage }) => {
  const row = `${(await given.parish()).id},Sun,9:00 AM`;
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/import-times');

  await chooseFile(page, 'times.csv', `Parish ID,Day,Time\n${row}\n${row}`);

  await expect(page.getByText('Times that another row already gives: 1')).toBeVisible();
});

test('a preview names the columns that are not read', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/import');

  await chooseFile(page, 'directory.csv', 'Name,ZIP,Pastor\nSt. Bede,76701,Fr. Ruiz');

  await expect(page.getByText('Not read: Pastor')).toBeVisible();
});

test('an import shows how far it has come', async ({ server, given, signedInPage }) => {
  const last = await given.parish({ name: 'St. Last' });
  const rows = [
    'St. Odo,1 Elm St,TX,76701,',
    `St. Last,${last.street},IL,${last.postalCode},217-555-0199`,
  ];
  const page = await signedInPage(await given.publisher(), '/publisher/parishes/import');
  await chooseFile(page, 'directory.csv', ['Name,Street,State,ZIP,Phone', ...rows].join('\n'));

  // A parish that was added by hand is imported last, so a lock on it holds the import halfway.
  await server.context.db.transaction().execute(async (db) => {
    await db.selectFrom('parishes').select('id').where('id', '=', last.id).forUpdate().execute();
    await page.getByRole('button', { name: 'Import', exact: true }).click();

    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  });
});
