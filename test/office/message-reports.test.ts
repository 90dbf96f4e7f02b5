import { randomUUID } from 'node:crypto';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

const newEmail = () => `${randomUUID()}@example.org`;

test('a dead address is corrected from the report, and then gets the message', async ({
  server,
  given,
  parish,
  admin,
  openDesk,
}) => {
  const email = newEmail();
  await admin.api.addContact(parish.id, {
    id: randomUUID(),
    name: 'Tom Weber',
    email,
    phone: null,
  });
  server.outbox.reportGone(email);
  const message = await given.message(parish);
  await server.worker.finish();
  const page = await openDesk(`messages/${message.id}`);

  await button(page, `Edit ${email}`).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(newEmail());
  await button(page, 'Save').click();
  await button(page, 'Send to those it missed').click();
  await button(page, 'Send now').click();

  await expect(page.getByRole('row', { name: 'Email 1 0 0' })).toBeVisible();
});

test('a held message leads from the list to its answer', async ({
  server,
  given,
  parish,
  openDesk,
}) => {
  await given.member(parish);
  await server.worker.pause();
  await given.hold(await given.message(parish));
  await server.worker.finish();
  const page = await openDesk('messages');

  await page.getByRole('link', { name: 'Send or drop it' }).click();
  await button(page, 'Send to the rest').click();

  await expect(page.getByRole('row', { name: 'Email 1 0 0' })).toBeVisible();
});

test('a leader learns that the group’s copies went with the whole parish’s', async ({
  given,
  parish,
  admin,
  signedInPage,
}) => {
  const choir = await given.group(parish);
  const alsoTo = [{ parishId: parish.id, groupId: choir.id }];
  await admin.api.sendMessage(parish.id, {
    id: randomUUID(),
    title: 'Snow',
    body: 'Stay home.',
    alsoTo,
  });

  const page = await signedInPage(await given.leader([choir]), `/parishes/${parish.id}/messages`);

  await expect(page.getByRole('row', { name: 'Snow' })).toContainText('with its other audiences');
});

test('the composer says that a message is over the allowance', async ({
  given,
  parish,
  openDesk,
}) => {
  await given.crowd(parish, 3);
  await (await given.publisher()).api.setAllowance(parish.id, { contacts: 2, texts: 0 });

  const page = await openDesk('messages/new');

  await expect(page.getByRole('alert', { name: 'Too many people to email' })).toContainText(
    'Ask the publisher',
  );
});

test('the publisher raises a parish’s allowance', async ({ given, parish, signedInPage }) => {
  const publisher = await given.publisher();
  const page = await signedInPage(publisher, `/publisher/parishes/${parish.id}`);

  await page.getByLabel('People to mail').fill('45000');
  await button(page, 'Set allowance').click();

  await expect(page.getByText('The allowance is set')).toBeVisible();
  expect((await publisher.api.getAllowance(parish.id)).allowed.contacts).toBe(45_000);
});
