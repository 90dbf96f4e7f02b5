import { loseNextReply, send, writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

test('a message also goes to a group that was added', async ({ given, parish, openDesk }) => {
  const singer = await given.user();
  await given.membership(singer, await given.group(parish, { name: 'Choir' }));
  const page = await openDesk('messages/new');

  await page.getByRole('combobox', { name: 'Also to' }).click();
  await page.getByRole('listbox').getByRole('option', { name: 'Choir' }).click();
  await writeMessage(page);
  await send(page);

  await expect(page.getByRole('heading', { name: 'Snow day', level: 1 })).toBeVisible();
  expect((await singer.api.listInbox()).messages).toHaveLength(1);
});

test('a group that was added after a lost reply is not reported as sent to', async ({
  given,
  parish,
  openDesk,
}) => {
  await given.group(parish, { name: 'Choir' });
  const page = await openDesk('messages/new');
  await loseNextReply(page);
  await writeMessage(page);
  await send(page);
  await page.getByText('The server did not answer').waitFor();

  await page.getByRole('combobox', { name: 'Also to' }).click();
  await page.getByRole('listbox').getByRole('option', { name: 'Choir' }).click();
  await send(page);

  await expect(page.getByText('This message went out before your last changes')).toBeVisible();
});

test('the composer asks an admin for the parish’s email, and keeps what they wrote', async ({
  openDesk,
}) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await page.getByLabel('Email for replies').fill('office@example.org');
  await button(page, 'Use this address').click();

  await expect(page.getByText('Replies go to office@example.org.')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Snow day');
});
