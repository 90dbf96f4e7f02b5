import { randomUUID } from 'node:crypto';
import { leaveGroup } from '@parish/server/features/people/choices/leave-group';
import { addContacts } from '@parish/server/features/people/lists/contact-rows';
import { loseNextReply } from './support/composer';
import { button, test } from './support/desk-test';
import { expect } from './support/office-test';

function luis(email = 'luis@example.org') {
  return { id: randomUUID(), name: 'Luis Vega', email, phone: null };
}

test('saving a new contact again after a lost reply adds one', async ({ openDesk }) => {
  const page = await openDesk('contacts');
  await button(page, 'Add a contact').click();
  await page.getByLabel('Mobile number').fill('217 555 0142');

  await loseNextReply(page, '**/v1/parishes/*/contacts');
  await button(page, 'Save').click();
  await page.getByText('could not be reached').waitFor();
  await button(page, 'Save').click();

  await expect(page.getByRole('rowheader')).toContainText('(217) 555-0142');
});

test('a clash with another contact is shown at its field', async ({ parish, admin, openDesk }) => {
  await admin.api.addContact(parish.id, luis());
  const page = await openDesk('contacts');
  const email = page.getByRole('dialog').getByLabel('Email');

  await button(page, 'Add a contact').click();
  await email.fill('luis@example.org');
  await button(page, 'Save').click();

  await expect(email).toHaveAccessibleDescription(
    'Email already belongs to another contact, Luis Vega',
  );
});

test('two people’s corrections to a contact are both kept', async ({ parish, admin, openDesk }) => {
  const contact = await admin.api.addContact(parish.id, luis());
  const page = await openDesk('contacts');
  await button(page, 'Edit luis@example.org').click();
  await page.getByLabel('Mobile number').fill('217 555 0142');
  await admin.api.editContact(parish.id, contact.id, { ...contact, email: 'lv@example.org' });

  await button(page, 'Save').click();
  await page.getByText('Someone else has just changed this').waitFor();
  await button(page, 'Save').click();

  await expect(page.getByRole('rowheader')).toContainText(/lv@example.org.*555-0142/);
});

test('all the pages of a list can be put in a group', async ({
  server,
  given,
  parish,
  openDesk,
}) => {
  await given.group(parish, { name: 'Choir' });
  await given.group(parish, { name: 'Parents' });
  const contacts = Array.from({ length: 120 }, (_, index) => luis(`luis${index}@example.org`));
  await addContacts(server.context, parish.id, contacts, 'imported');
  const page = await openDesk('contacts');

  await page.getByLabel('Select this page').check();
  await button(page, 'Select all 120').click();
  await page.getByLabel('Group', { exact: true }).selectOption('Parents');
  await button(page, 'Add to group').click();
  await button(page, 'Add').click();

  await expect(page.getByText('Added 120 contacts to Parents.')).toBeVisible();
});

test('a group’s page names whoever was not added because they had left', async ({
  server,
  given,
  parish,
  admin,
  openDesk,
}) => {
  const group = await given.group(parish, { name: 'Choir' });
  const leaver = await given.user();
  await given.membership(leaver, group);
  await leaveGroup(server.context, leaver.id, group.id);
  await admin.api.addContact(parish.id, luis(leaver.email));
  const page = await openDesk(`groups/${group.id}`);

  await page.getByRole('link', { name: 'Choose from contacts' }).click();
  await page.getByLabel('Select Luis Vega').check();
  await button(page, 'Add to group').click();

  await expect(page.getByRole('dialog', { name: '1 contact not added' })).toContainText(
    'Luis Vega',
  );
});
