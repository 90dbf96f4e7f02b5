import { send, writeMessage } from './support/composer';
import { button, test } from './support/desk-test';
import { expect, seriousFindings } from './support/office-test';

test('a message is scheduled by the parish’s clock', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await page.getByLabel('Send later').check();
  await page.getByLabel('Date').fill('2027-01-10');
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await button(page, 'Schedule').click();
  await button(page.getByRole('dialog'), 'Schedule').click();

  await expect(page.getByRole('row', { name: 'Snow day' })).toContainText(/Sun, Jan 10, 7:30\sAM/);
});

test('scheduling for a time that has passed leads to the date', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);
  await page.getByLabel('Send later').check();
  await page.getByLabel('Date').fill('2027-01-01');

  await button(page, 'Schedule').click();

  await expect(page.getByLabel('Date')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText('That time has passed.');
});

test('a cancelled message is listed as a draft', async ({ given, parish, admin, openDesk }) => {
  await given.scheduledMessage(parish, admin);
  const page = await openDesk('messages');

  await page.getByRole('link', { name: 'Fish fry' }).click();
  await button(page, 'Cancel sending').click();

  await expect(page.getByRole('row', { name: 'Fish fry' })).toContainText('Draft');
});

test('where both rewrote a draft, the second sees both texts', async ({
  given,
  parish,
  openDesk,
}) => {
  const ben = await given.staff(parish, 'editor', { displayName: 'Ben Okafor' });
  const draft = await given.messageDraft(parish, ben);
  const page = await openDesk(`messages/drafts/${draft.id}`);
  await page.getByLabel('Message', { exact: true }).fill('Friday at six.');
  await ben.api.saveMessageDraft(parish.id, draft.id, { ...draft, body: 'Friday at five.' });

  await button(page, 'Save draft').click();

  await expect(page.getByLabel('What Ben Okafor wrote')).toHaveValue('Friday at five.');
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('Friday at six.');
});

test('changes to a draft that a colleague has sent are kept, and not sent unasked', async ({
  given,
  parish,
  admin,
  openDesk,
}) => {
  const draft = await given.messageDraft(parish, admin);
  const page = await openDesk(`messages/drafts/${draft.id}`);
  await page.getByLabel('Title').fill('Soup supper');
  await admin.api.submitMessage(parish.id, { ...draft, draftVersion: draft.version });

  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await send(page);

  await expect(page.getByText('This message went out before your last changes')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Soup supper');
});

test('the composer says where a test went', async ({ openDesk }) => {
  const page = await openDesk('messages/new');
  await writeMessage(page);

  await button(page, 'Send me a test').click();

  await expect(page.getByText('A test went to you alone, by email.')).toBeVisible();
});

test('axe finds nothing serious in a scheduled message', async ({
  given,
  parish,
  admin,
  openDesk,
}) => {
  const { id } = await given.scheduledMessage(parish, admin);
  const page = await openDesk(`messages/drafts/${id}`);
  await expect(button(page, 'Save changes')).toBeEnabled();

  expect(await seriousFindings(page)).toEqual([]);
});
