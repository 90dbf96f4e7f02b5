import { joinParish } from '@parish/server/features/people/choices/join-parish';
import { expect, test } from 'vitest';
import { newEmail } from '../accounts/codes';
import { startContactsServer } from './contacts-server';

const { given, givenOffice, context, emailsTo, signInAs } = await startContactsServer();

async function givenAddedByLeader() {
  const [office, email] = [await givenOffice(), newEmail()];
  const { api: leader } = await given.leader([office.group]);
  await leader.addGroupMember(office.group.id, { name: 'Tom', email });

  return { ...office, email };
}

test('someone whom a leader adds gets none of the whole parish’s mail', async () => {
  const { reachedBy } = await givenAddedByLeader();

  expect(await reachedBy()).toEqual([]);
});

test('staff see the address that a leader added', async () => {
  const { email, list } = await givenAddedByLeader();

  expect(await list()).toMatchObject([{ email, source: 'group' }]);
});

test('signing in does not start the whole parish’s mail', async () => {
  const { email, reachedBy } = await givenAddedByLeader();

  await signInAs({ email });

  expect(await reachedBy()).toEqual([]);
});

test('the page of choices can start the whole parish’s mail', async () => {
  const { group, email, reachedBy } = await givenAddedByLeader();
  await reachedBy(group);
  const [link] = /\S+\/choices\/\S+/.exec(emailsTo(email)[0].text);

  await fetch(link, { method: 'POST', body: new URLSearchParams({ on: 'email:parish' }) });

  expect(await reachedBy()).toEqual([email]);
});

test('an admin starts the whole parish’s mail by entering the address', async () => {
  const { email, add, reachedBy } = await givenAddedByLeader();

  await add({ email });

  expect(await reachedBy()).toEqual([email]);
});

test('an admin starts the whole parish’s mail by importing the address', async () => {
  const { email, importRow, reachedBy } = await givenAddedByLeader();

  await importRow(email);

  expect(await reachedBy()).toEqual([email]);
});

test('someone who then joins the parish is listed as having joined', async () => {
  const { parish, email, list } = await givenAddedByLeader();
  const tom = { name: 'Tom', language: 'en', source: 'join-page' };

  await joinParish(context, parish.id, { ...tom, kind: 'email', address: email });

  expect(await list()).toMatchObject([{ source: 'join-page' }]);
});

test('a contact keeps the whole parish’s mail when added to a group', async () => {
  const { api, group, add, reachedBy } = await givenOffice();
  const { email } = await add();

  await api.addGroupMember(group.id, { name: 'Ana', email });

  expect(await reachedBy()).toEqual([email]);
});
