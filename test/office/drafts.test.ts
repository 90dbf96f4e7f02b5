import { codesFrom } from '../server/accounts/codes';
import { loseNextReply, send, writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

const titleOn = (page) => page.getByLabel('Title');

test('a message survives a reload', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await page.reload();

  await expect(titleOn(page)).toHaveValue('Snow day');
});

test('a message survives the end of a session', async ({ server, admin, openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);
  await expect(page.getByRole('region', { name: 'Text' })).toContainText('closed today');
  await admin.api.signOut();
  await send(page);
  await button(page, 'Email me a code').waitFor();

  await page.getByRole('textbox', { name: 'Email' }).fill(admin.email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('Code').waitFor();
  await page.keyboard.type(`${codesFrom(server).lastCodeTo(admin)}\n`);

  await expect(titleOn(page)).toHaveValue('Snow day');
});

test('sending again after a lost reply and a reload makes no second message', async ({
  parish,
  admin,
  openDesk,
}) => {
  const page = await openDesk('messages/new?title=Snow+day&body=Stay+home.');
  await loseNextReply(page);
  await send(page);
  await page.getByRole('alert').waitFor();

  await page.reload();
  await send(page);

  await page.getByRole('heading', { name: 'Snow day' }).waitFor();
  expect((await admin.api.listSentMessages(parish.id)).messages).toHaveLength(1);
});

test('a sent message does not come back as a draft', async ({ parish, openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);
  await send(page);
  await page.getByRole('region', { name: 'Delivery' }).waitFor();

  await page.goto(`/office/parishes/${parish.id}/messages/new`);

  await expect(titleOn(page)).toBeEmpty();
});

test('a discarded message does not come back', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await page.getByRole('main').getByRole('link', { name: 'Messages' }).click();
  await button(page, 'Discard').click();
  await page.getByRole('link', { name: 'New message' }).click();

  await expect(titleOn(page)).toBeEmpty();
});

test('signing out leaves no draft in the tab', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await button(page, 'Sign out').click();
  await button(page, 'Discard').click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Snow day');
});

test('a form that redraws while signing out leaves no draft in the tab', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);
  await page.route('**/v1/auth/sessions/current', async (route) => {
    await titleOn(page).fill('Snow day again');
    await route.continue();
  });

  await button(page, 'Sign out').click();
  await button(page, 'Discard').click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Snow day');
});

test('a colleague in the same tab is not shown the draft', async ({
  given,
  parish,
  openDesk,
  signedInPage,
}) => {
  await writeMessage(await openDesk('messages/new'));

  const page = await signedInPage(await given.staff(parish), `/parishes/${parish.id}/messages/new`);

  await expect(titleOn(page)).toBeEmpty();
});

test('a new event survives a reload, unfinished as it is', async ({ openDesk }) => {
  const page = await openDesk('events/new');
  await page.getByLabel('Notes').fill('Bring a dish.');

  await page.reload();

  await expect(page.getByLabel('Notes')).toHaveValue('Bring a dish.');
});

test("a restored edit does not overwrite a colleague's change", async ({
  given,
  parish,
  admin,
  openDesk,
}) => {
  const event = await given.event(parish);
  const page = await openDesk(`events/${event.id}?scope=all`);
  await titleOn(page).fill('Family Mass');
  await admin.api.editEvent(event.id, { ...event, location: 'Chapel' });

  await page.reload();
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Someone else changed this event');
});

test('an untouched event is read afresh on a reload', async ({
  given,
  parish,
  admin,
  openDesk,
}) => {
  const event = await given.event(parish);
  const page = await openDesk(`events/${event.id}?scope=all`);
  await titleOn(page).waitFor();
  await admin.api.editEvent(event.id, { ...event, title: 'Family Mass' });

  await page.reload();

  await expect(titleOn(page)).toHaveValue('Family Mass');
});

test('a prayer survives a reload', async ({ given, signedInPage }) => {
  const page = await signedInPage(await given.publisher(), '/publisher/prayers/new');
  await page.getByLabel('Text').fill('Bless our fields.');

  await page.reload();

  await expect(page.getByLabel('Text')).toHaveValue('Bless our fields.');
});

test('saving again after a lost reply and a reload makes no second prayer', async ({
  given,
  signedInPage,
}) => {
  const publisher = await given.publisher();
  const page = await signedInPage(publisher, '/publisher/prayers/new');
  await titleOn(page).fill('For Rain');
  await page.getByLabel('Text').fill('Water our fields.');
  await loseNextReply(page, '**/v1/publisher/prayers');
  await button(page, 'Save prayer').click();
  await page.getByRole('alert').waitFor();

  await page.reload();
  await button(page, 'Save prayer').click();

  await page.getByText('Saved the prayer').waitFor();
  const { prayers } = await publisher.api.listEditablePrayers({ language: 'en' });
  expect(prayers.filter(({ title }) => title === 'For Rain')).toHaveLength(1);
});

test("a restored devotional outlasts a clash with a colleague's", async ({
  given,
  signedInPage,
}) => {
  const page = await signedInPage(await given.publisher(), '/publisher/devotionals/2029-05-05');
  await page.getByLabel('Scripture').fill('One thing is needed.');
  await page.getByLabel('Reflection').fill('Sit down for a minute.');
  await given.devotional('2029-05-05');

  await page.reload();
  await button(page, 'Save devotional').click();
  await page.getByText('Someone else has just changed').waitFor();

  await expect(page.getByLabel('Reflection')).toHaveValue('Sit down for a minute.');
});
