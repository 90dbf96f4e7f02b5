import { leaveGroup } from '@parish/server/features/people/choices/leave-group';
import { expect, test } from 'vitest';
import { csv } from '../../support/spreadsheets';
import { newEmail } from '../accounts/codes';
import { startContactsServer } from './contacts-server';

const { given, givenOffice, context, newPhone } = await startContactsServer();

async function givenTexter() {
  const [office, email, phone] = [await givenOffice(), newEmail(), newPhone()];
  const texter = await office.agreeToTexts(phone);
  const [contact] = await office.list();

  return { ...office, email, phone, texter, contact };
}

test('a texter who is then entered with an email is listed once', async () => {
  const { email, phone, add, list } = await givenTexter();

  await add({ email, phone });

  expect(await list()).toMatchObject([{ email, phone, getsTexts: true }]);
});

test('a texter who is then imported with an email and no name keeps her name', async () => {
  const { api, parish, email, phone, contact, edit, list } = await givenTexter();
  await edit(contact, { name: 'Rosa Vega' });

  await api.importContacts(parish.id, csv('Email,Mobile', `${email},${phone}`));

  expect(await list()).toMatchObject([{ name: 'Rosa Vega', email, phone }]);
});

test('a texter is listed once when staff add her number to her email', async () => {
  const { email, phone, add, edit, list } = await givenTexter();

  await edit(await add({ email }), { phone });

  expect(await list()).toMatchObject([{ email, phone }]);
});

test('a texter is listed once when a file adds her number to her email', async () => {
  const { api, parish, email, phone, add, list } = await givenTexter();
  await add({ email });

  await api.importContacts(parish.id, csv('Email,Mobile', `${email},${phone}`));

  expect(await list()).toMatchObject([{ email, phone }]);
});

test('a texter who is entered with an email keeps the group that staff gave her', async () => {
  const { group, email, phone, contact, add, putInGroup, reachedBy } = await givenTexter();
  await putInGroup(contact);

  await add({ email, phone });

  expect(await reachedBy(group)).toEqual([email, phone]);
});

test('a texter who left a group cannot be put back under her email', async () => {
  const { group, email, phone, texter, add, putInGroup, reachedBy } = await givenTexter();
  await given.membership(texter, group);
  await leaveGroup(context, texter.id, group.id);

  await putInGroup(await add({ email, phone }));

  expect(await reachedBy(group)).toEqual([]);
});

test('of a couple who share the number, the one with the texter’s name gets her group', async () => {
  const { api, parish, group, email, phone, contact, ...office } = await givenTexter();
  await office.putInGroup(await office.edit(contact, { name: 'Rosa' }));
  const couple = csv('Name,Email,Mobile', `Luis,${newEmail()},${phone}`, `Rosa,${email},${phone}`);

  await api.importContacts(parish.id, couple);

  expect(await office.list({ groupId: group.id })).toMatchObject([{ email }]);
});

test('a texter who is given an email still shows the group that she joined', async () => {
  const { group, email, texter, contact, edit, list } = await givenTexter();
  await given.membership(texter, group);

  await edit(contact, { email });

  expect(await list({ groupId: group.id })).toMatchObject([{ email, groups: [{ id: group.id }] }]);
});

test('a texter who is given an email can be taken out of the group that she joined', async () => {
  const { api, group, email, texter, contact, edit } = await givenTexter();
  await given.membership(texter, group);
  await edit(contact, { email });

  await api.removeContactsFromGroup(group.id, { contactIds: [contact.id] });

  expect(await api.listGroupMembers(group.id)).toMatchObject({ members: [] });
});

test('a wife is not shown in the group of a husband whose account has their number', async () => {
  const { group, add, list } = await givenOffice();
  const { email, phone, ...husband } = await given.user({ phone: newPhone() });
  await given.membership(husband, group);
  await add({ email, phone });

  await add({ phone });

  expect(await list({ groupId: group.id })).toMatchObject([{ email }]);
});
