import { describe, expect, test } from 'vitest';
import { newEmail } from '../accounts/codes';
import { startListsServer } from './lists-server';

const { given, givenOffice, newPhone, deliver, askToAdd } = await startListsServer();

async function givenAccount() {
  const member = await given.member(await given.parish(), { phone: newPhone() });
  await given.device(member);
  return member;
}

async function givenDeletedAccount() {
  const user = await givenAccount();
  await user.api.deleteMe();
  return user;
}

async function previewOf(email) {
  const { importRow } = await givenOffice();
  const { added, unchanged, skipped } = await importRow(email, '', { dryRun: true });

  return { added, unchanged, skipped };
}

/** The marks and counts that a new parish sees, once it lists the address and writes to it. */
async function seenOf(addresses) {
  const { api, parish, group, enter, putInGroup } = await givenOffice();
  await putInGroup(await enter(addresses));
  const message = await deliver(parish);

  return {
    unsubscribed: (await api.listContacts(parish.id)).contacts[0].unsubscribed,
    parishReach: await api.getReach(parish.id),
    groupReach: await api.getReach(parish.id, { groupId: group.id }),
    deliveries: (await api.getSentMessage(parish.id, message.id)).deliveries,
  };
}

describe.each([
  ['has an account', givenAccount],
  ['once had an account', givenDeletedAccount],
])('an address that %s', (_, givenOwner) => {
  test('is previewed like any other', async () => {
    const { email } = await givenOwner();

    expect(await previewOf(email)).toEqual(await previewOf(newEmail()));
  });

  test.each([
    ['email', newEmail],
    ['phone', newPhone],
  ])('is counted like any other %s', async (kind, newAddress) => {
    const owner = await givenOwner();

    expect(await seenOf({ [kind]: owner[kind] })).toEqual(await seenOf({ [kind]: newAddress() }));
  });
});

test('a no that was said before the parish had the address is not shown on the contact', async () => {
  const { api, parish, unsubscribe, importRow } = await givenOffice();
  const { email } = await given.member(parish);
  await unsubscribe(email);

  await importRow(email);

  expect((await api.listContacts(parish.id)).contacts).toMatchObject([{ unsubscribed: false }]);
});

test('the new address of a contact who unsubscribed is previewed like any other', async () => {
  const [{ importRow, unsubscribe }, user] = [await givenOffice(), await given.user()];
  await importRow(user.email);
  await unsubscribe(user.email);
  const { email } = await user.api.verifyAddress(await askToAdd(user, { email: newEmail() }));

  expect(await importRow(email, '', { dryRun: true })).toMatchObject({ added: 1, skipped: [] });
});
