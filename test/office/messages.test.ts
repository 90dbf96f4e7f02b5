import { press, typeKeys } from './support/by-keyboard';
import { loseNextReply, send, writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('a message sent by keyboard is reported as sent', async ({ given, parish, openDesk }) => {
  await given.crowd(parish, 3);
  const page = await openDesk('messages');

  await press(page.getByRole('link', { name: 'New message' }));
  await typeKeys(page.getByLabel('Title'), 'Snow day');
  await typeKeys(page.getByLabel('Message', { exact: true }), 'Stay home.');
  await press(button(page, 'Send'));
  await press(button(page, 'Send now'));

  await expect(page.getByRole('row', { name: 'Email 3 0 0' })).toBeVisible();
});

test('the previews follow what is typed', async ({ openDesk }) => {
  const page = await openDesk('messages/new');

  await writeMessage(page);

  await expect(page.getByRole('region', { name: 'Text' })).toContainText('St. Brendan: Snow day');
});

test('the reach follows the chosen group', async ({ given, parish, openDesk }) => {
  await given.crowd(parish, 3);
  await given.membership(await given.member(parish), await given.group(parish, { name: 'Choir' }));
  const page = await openDesk('messages/new');

  await page.getByLabel('Send to').selectOption('Choir');

  await expect(page.getByText('This goes to 1 person')).toBeVisible();
});

test('a message cannot be sent to an archived group', async ({
  given,
  parish,
  admin,
  openDesk,
}) => {
  const choir = await given.group(parish, { name: 'Choir' });
  await admin.api.editGroup(choir.id, { ...choir, archived: true });

  const page = await openDesk(`messages/new?group=${choir.id}`);

  await expect(page.getByRole('alert').getByText('Choose who gets this message')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('sending again after a lost reply makes no second message', async ({
  parish,
  admin,
  openDesk,
}) => {
  const page = await openDesk('messages/new');
  await loseNextReply(page);
  await writeMessage(page);
  await send(page);
  await expect(page.getByRole('alert')).toContainText('nobody gets it twice');

  await send(page);

  await expect(page.getByRole('heading', { name: 'Snow day' })).toBeVisible();
  expect((await admin.api.listSentMessages(parish.id)).messages).toHaveLength(1);
});

test('someone who thinks better of leaving keeps what they wrote', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await page.getByRole('link', { name: 'Groups' }).click();
  await button(page, 'Keep editing').click();

  await expect(page.getByLabel('Title')).toHaveValue('Snow day');
});

test('discarding a message goes on to the page that was chosen', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await page.getByRole('link', { name: 'Groups' }).click();
  await button(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Groups' })).toBeVisible();
});

test('the list says who sent each message', async ({ given, parish, admin, openDesk }) => {
  await given.message(parish, { title: 'Snow day', sentBy: admin.id });

  const page = await openDesk('messages');

  await expect(page.getByRole('row', { name: 'Snow day' })).toContainText('Ana Ruiz');
});

test('the composer starts from the words that another page offers', async ({ openDesk }) => {
  const page = await openDesk('messages/new?title=No+Mass&body=The+roads+are+closed.');

  await expect(page.getByLabel('Title')).toHaveValue('No Mass');
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('The roads are closed.');
});
