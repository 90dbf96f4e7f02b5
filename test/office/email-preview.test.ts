import { writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('the composer shows the email as it will be sent', async ({ openDesk }) => {
  const page = await openDesk('messages/new');

  await writeMessage(page);

  const email = page.getByTitle('The email').contentFrame();
  await expect(email.getByRole('heading', { name: 'Snow day' })).toBeVisible();
});

test('an admin chooses the colour of the parish’s emails', async ({ admin, parish, openDesk }) => {
  const page = await openDesk('details');

  await page.getByRole('radio', { name: 'Teal' }).click();
  await button(page, 'Save details').click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await admin.api.getParishDetails(parish.id)).toMatchObject({ colour: 'teal' });
});
