import { joinParish } from '@parish/server/features/people/choices/join-parish';
import { expect, test } from 'vitest';
import { newEmail } from '../accounts/codes';
import { storedText } from '../accounts/stored-text';
import { startListsServer } from './lists-server';

const { given, givenOffice, context, newPhone, signInAs, askToAdd } = await startListsServer();

async function givenContactInGroup(addresses = { email: newEmail(), phone: newPhone() }) {
  const office = await givenOffice();
  const contact = await office.enter(addresses);
  await office.putInGroup(contact);

  return { ...office, ...addresses, contact };
}

test('a contact whom staff put in a group gets its email, and no text', async () => {
  const { group, email, reachedBy } = await givenContactInGroup();

  expect(await reachedBy(group)).toEqual([email]);
});

test('a flip phone gets the texts of its group once it has agreed to the parish’s', async () => {
  const { group, phone, agreeToTexts, reachedBy } = await givenContactInGroup({
    phone: newPhone(),
  });

  await agreeToTexts(phone);

  expect(await reachedBy(group)).toEqual([phone]);
});

test('someone who came every way gets one copy on each channel', async () => {
  const { group, email, phone, ...office } = await givenContactInGroup();
  await office.importRow(email);
  await office.agreeToTexts(phone);
  await signInAs({ email });
  await signInAs({ phone });

  expect(await office.reachedBy()).toEqual([email, phone]);
  expect(await office.reachedBy(group)).toEqual([email, phone]);
});

test('a contact with an email and a number is on the roster once', async () => {
  const { api, group, phone, agreeToTexts } = await givenContactInGroup();
  await agreeToTexts(phone);

  expect((await api.listGroupMembers(group.id)).members).toHaveLength(1);
});

test('removing a contact from a group ends its texts too', async () => {
  const { api, group, phone, agreeToTexts, reachedBy } = await givenContactInGroup();
  await agreeToTexts(phone);
  const { members } = await api.listGroupMembers(group.id);

  await api.removeGroupMember(group.id, members[0].userId);

  expect(await reachedBy(group)).toEqual([]);
});

test('a removed contact gets no more of its group’s mail', async () => {
  const { api, parish, group, contact, reachedBy } = await givenContactInGroup();

  await api.removeContact(parish.id, contact.id);

  expect(await reachedBy(group)).toEqual([]);
});

test.each(['email', 'phone'])(
  'a first sign-in by %s keeps the parish and the group',
  async (kind) => {
    const { parish, group, contact } = await givenContactInGroup();

    const { api } = await signInAs({ [kind]: contact[kind] });

    expect(await api.listFavorites()).toMatchObject({ parishes: [{ id: parish.id }] });
    expect(await api.listMemberships()).toMatchObject({ memberships: [{ groupId: group.id }] });
  },
);

test('a number that staff entered does not sign in to the email’s account', async () => {
  const { email, phone } = await givenContactInGroup();

  const [byEmail, byPhone] = [await signInAs({ email }), await signInAs({ phone })];

  expect((await byPhone.api.getMe()).id).not.toBe((await byEmail.api.getMe()).id);
});

test.each([
  ['email', 'phone'],
  ['phone', 'email'],
])('someone who signs in by %s and adds her %s keeps both in her group', async (first, second) => {
  const { group, contact, agreeToTexts, reachedBy } = await givenContactInGroup();
  await agreeToTexts(contact.phone);
  const user = await signInAs({ [first]: contact[first] });

  await user.api.verifyAddress(await askToAdd(user, { [second]: contact[second] }));

  expect(await reachedBy(group)).toEqual([contact.email, contact.phone]);
});

test('leaving a group by phone ends its email too', async () => {
  const { group, phone, reachedBy } = await givenContactInGroup();
  const { api } = await signInAs({ phone });

  await api.leaveGroup(group.id);

  expect(await reachedBy(group)).toEqual([]);
});

test('a corrected email gets the group’s mail in place of the wrong one', async () => {
  const { group, contact, correct, reachedBy } = await givenContactInGroup();
  const email = newEmail();

  await correct(contact, { email });

  expect(await reachedBy(group)).toEqual([email]);
});

test('an agreement to texts does not pass to a corrected number', async () => {
  const { group, contact, email, phone, ...office } = await givenContactInGroup();
  await office.agreeToTexts(phone);

  await office.correct(contact, { email, phone: newPhone() });

  expect(await office.reachedBy(group)).toEqual([email]);
});

test('a texter whose email staff add keeps her texts', async () => {
  const { group, contact, phone, ...office } = await givenContactInGroup({ phone: newPhone() });
  const email = newEmail();
  await office.agreeToTexts(phone);

  await office.correct(contact, { email, phone });

  expect(await office.reachedBy(group)).toEqual([email, phone]);
});

test('entering a number does not mail the email of its account', async () => {
  const { phone } = await given.user({ phone: newPhone() });

  const { group, reachedBy } = await givenContactInGroup({ phone });

  expect([...(await reachedBy()), ...(await reachedBy(group))]).toEqual([]);
});

test('deleting an account erases its number from the parish’s contacts', async () => {
  const { phone } = await givenContactInGroup();
  const { api } = await signInAs({ phone });

  await api.deleteMe();

  expect(await storedText(context)).not.toContain(phone);
});

test('a new number does not end a group’s mail to someone who refused only the parish’s', async () => {
  const { group, contact, email, ...office } = await givenContactInGroup();
  await office.unsubscribe(email);

  await office.correct(contact, { email, phone: newPhone() });

  expect(await office.reachedBy(group)).toEqual([email]);
});

test('deleting an account does not take a spouse who shares its number off the list', async () => {
  const { group, email, phone, enter, reachedBy } = await givenContactInGroup();
  const husband = await given.user();
  await husband.api.verifyAddress(await askToAdd(husband, { phone }));
  await enter({ email: husband.email, phone });

  await husband.api.deleteMe();

  expect([...(await reachedBy()), ...(await reachedBy(group))]).toEqual([email, email]);
});

test('a husband who joins with the address that his wife gave up gets the parish’s mail, and not her group’s', async () => {
  const { parish, group, email: shared, reachedBy } = await givenContactInGroup();
  const wife = await signInAs({ email: shared });
  const { email: hers } = await wife.api.verifyAddress(await askToAdd(wife, { email: newEmail() }));
  const husband = { name: 'Luis Ruiz', language: 'en', source: 'join-page' };

  await joinParish(context, parish.id, { ...husband, kind: 'email', address: shared });

  expect((await reachedBy()).sort()).toEqual([shared, hers].sort());
  expect(await reachedBy(group)).toEqual([hers]);
});
