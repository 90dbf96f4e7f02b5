import { expect, test } from 'vitest';
import { newEmail } from '../accounts/codes';
import { startContactsServer } from './contacts-server';

const { given, givenOffice, deliver, outbox, worker, signInAs } = await startContactsServer();

/** A contact whose address was refused as unknown once, and would be accepted now. */
async function givenDeadContact() {
  const office = await givenOffice();
  const contact = await office.add();
  outbox.reportGone(contact.email);
  await deliver(office.parish);
  outbox.accept(contact.email);

  return { ...office, contact };
}

test('an address that was refused as unknown is not mailed again', async () => {
  const { reachedBy } = await givenDeadContact();

  expect(await reachedBy()).toEqual([]);
});

test('an address whose invitation was refused as unknown is shown as dead', async () => {
  const { add, list, parish } = await givenOffice();
  const { email } = await add();
  const publisher = await given.publisher();
  outbox.reportGone(email);

  await publisher.api.appointStaff(parish.id, { email, role: 'editor' });
  await worker.finish();

  expect(await list()).toMatchObject([{ emailDeadCause: 'unknown' }]);
});

test('staff can list the contacts whose email has stopped, with why', async () => {
  const { add, list, contact } = await givenDeadContact();
  await add();

  expect(await list({ only: 'dead-email' })).toMatchObject([
    { id: contact.id, emailDeadCause: 'unknown' },
  ]);
});

test('an address that was refused for another reason is tried at the next send', async () => {
  const { add, parish, reachedBy } = await givenOffice();
  const { email } = await add();
  outbox.refuse(email);
  await deliver(parish);

  outbox.accept(email);

  expect(await reachedBy()).toEqual([email]);
});

test('a dead address is still shown as dead after it is removed and added again', async () => {
  const { api, parish, add, contact } = await givenDeadContact();
  await api.removeContact(parish.id, contact.id);
  await worker.keepHouse();

  expect(await add({ email: contact.email })).toMatchObject({ emailDeadCause: 'unknown' });
});

test('a corrected address is mailed', async () => {
  const { edit, contact, reachedBy } = await givenDeadContact();

  const { email } = await edit(contact, { email: newEmail() });

  expect(await reachedBy()).toEqual([email]);
});

test('signing in with a dead address brings its mail back', async () => {
  const { contact, reachedBy } = await givenDeadContact();

  await signInAs({ email: contact.email });

  expect(await reachedBy()).toEqual([contact.email]);
});
