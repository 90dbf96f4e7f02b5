import { button, test as deskTest } from './support/desk-test';
import { expect } from './support/office-test';

const test = deskTest.extend({
  choir: async ({ given, parish }, use) =>
    use(await given.group(parish, { name: 'Choir', description: 'Sings at the 10:30 Mass' })),

  openAsLeader: async ({ given, signedInPage, parish, choir }, use) => {
    const leader = await given.leader([choir], { displayName: 'Clare Dunn' });

    await use((path) => signedInPage(leader, `/parishes/${parish.id}/${path}`));
  },
});

test('an admin appoints a leader', async ({ choir, openDesk }) => {
  const page = await openDesk(`groups/${choir.id}`);

  await button(page, 'Appoint a leader').click();
  await page.getByLabel('Email').fill('choir@example.org');
  await button(page, 'Appoint').click();

  await expect(page.getByRole('region', { name: 'Leaders' })).toContainText('choir@example.org');
});

test('staff make a group private', async ({ choir, openDesk }) => {
  const page = await openDesk(`groups/${choir.id}`);

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Private' }).check();
  await button(page, 'Save').click();

  await expect(page.getByText('A private group has only those whom you add')).toBeVisible();
});

test('an admin removes a leader', async ({ given, choir, openDesk }) => {
  await given.leader([choir]);
  const page = await openDesk(`groups/${choir.id}`);

  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();

  await expect(page.getByRole('region', { name: 'Leaders' })).toContainText('None yet');
});

test('a leader’s desk has only messages and groups', async ({ openAsLeader }) => {
  const page = await openAsLeader('bulletins');

  await expect(page.getByRole('heading', { name: 'Not permitted' })).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Desk' }).getByRole('link')).toHaveText([
    'Messages',
    'Groups',
  ]);
});

test('a leader adds someone to the roster', async ({ choir, openAsLeader }) => {
  const page = await openAsLeader(`groups/${choir.id}`);

  await button(page, 'Add someone').click();
  await page.getByLabel('Name').fill('Tom Walsh');
  await page.getByLabel('Email').fill('tom.walsh@example.org');
  await button(page, 'Add').click();

  await expect(page.getByRole('region', { name: 'Members' })).toContainText('Tom Walsh');
});

test('a leader’s composer offers only her group', async ({ given, parish, openAsLeader }) => {
  await given.group(parish, { name: 'Lectors' });

  const page = await openAsLeader('messages/new');

  await expect(page.getByLabel('Send to').getByRole('option')).toHaveText(['Choir']);
});
