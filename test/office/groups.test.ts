import { press, typeKeys } from './support/by-keyboard';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

async function givenRequest(given, parish) {
  const group = await given.group(parish, {
    name: 'Choir',
    description: 'Sings at the 10:30 Mass',
    byApproval: true,
  });
  await given.membership(await given.user({ displayName: 'Tom Walsh' }), group, {
    status: 'requested',
  });
  return group;
}

test('a group is created by keyboard', async ({ openDesk }) => {
  const page = await openDesk('groups');

  await press(button(page, 'New group'));
  await typeKeys(page.getByLabel('Name'), 'Lectors\n');

  await expect(page.getByRole('link', { name: 'Lectors' })).toBeVisible();
});

test('a dialog that is saved hands the focus back', async ({ openDesk }) => {
  const page = await openDesk('groups');

  await press(button(page, 'New group'));
  await typeKeys(page.getByLabel('Name'), 'Lectors\n');

  await expect(button(page, 'New group')).toBeFocused();
});

test('a name that is taken is refused in the form', async ({ given, parish, openDesk }) => {
  await given.group(parish, { name: 'Choir' });
  const page = await openDesk('groups');

  await button(page, 'New group').click();
  await page.getByLabel('Name').fill('Choir');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('already has a group with this name');
});

test('the list shows where people are waiting', async ({ given, parish, openDesk }) => {
  await givenRequest(given, parish);

  const page = await openDesk('groups');

  await expect(page.getByRole('row', { name: 'Choir' })).toContainText('1 waiting');
});

test('a request approved by keyboard makes a member', async ({ given, parish, openDesk }) => {
  const group = await givenRequest(given, parish);
  const page = await openDesk(`groups/${group.id}`);

  await press(button(page, 'Approve'));

  await expect(page.getByRole('region', { name: 'Members' })).toContainText('Tom Walsh');
});

test('a declined request is gone', async ({ given, parish, openDesk }) => {
  const group = await givenRequest(given, parish);
  const page = await openDesk(`groups/${group.id}`);

  await button(page, 'Decline').click();
  await button(page.getByRole('dialog'), 'Decline').click();

  await expect(page.getByText('Tom Walsh')).toHaveCount(0);
});

test("a large group's last members are shown on request", async ({ given, parish, openDesk }) => {
  const group = await given.group(parish);
  await given.groupMembers(group, 101);
  const page = await openDesk(`groups/${group.id}`);

  await button(page, 'Show more').click();

  await expect(page.getByText('Member 101')).toBeVisible();
});

test('a group can be archived', async ({ given, parish, openDesk }) => {
  const group = await given.group(parish);
  const page = await openDesk(`groups/${group.id}`);

  await button(page, 'Edit').click();
  await page.getByLabel('Archived').check();
  await button(page, 'Save').click();

  await expect(page.getByText('This group is archived')).toBeVisible();
});

test('opening a group says that those who wait are let in', async ({ given, parish, openDesk }) => {
  const group = await givenRequest(given, parish);
  const page = await openDesk(`groups/${group.id}`);

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: /^Open/ }).check();

  await expect(page.getByRole('alert')).toContainText('waiting for approval (1 now)');
});
