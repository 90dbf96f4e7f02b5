import { expect, test } from 'vitest';
import { readContactList } from '../../support/contact-lists';
import { csv } from '../../support/spreadsheets';
import { startContactsServer } from '../contacts/contacts-server';

const { givenOffice, newPhone } = await startContactsServer();

test('a parent imported by number gets her group’s texts once she texts to join', async () => {
  const [{ api, parish, group, ...office }, phone] = [await givenOffice(), newPhone()];
  await api.importContacts(parish.id, csv('Email,Mobile,Groups', `,${phone},${group.name}`));

  await office.agreeToTexts(phone);

  expect(await office.reachedBy(group)).toEqual([phone]);
});

test('importing a number starts no texts', async () => {
  const { api, parish, reachedBy } = await givenOffice();

  await api.importContacts(parish.id, csv('Email,Mobile', `,${newPhone()}`));

  expect(await reachedBy()).toEqual([]);
});

test('importing a number again changes nothing', async () => {
  const { api, parish } = await givenOffice();
  const file = csv('Email,Mobile,Groups', `,${newPhone()},Parents`);
  await api.importContacts(parish.id, file);

  expect(await api.importContacts(parish.id, file)).toMatchObject({ added: 0, unchanged: 1 });
});

test('a number alone is skipped if a contact with an email has it', async () => {
  const { api, parish, add } = await givenOffice();
  const { phone } = await add({ phone: newPhone() });

  const report = await api.importContacts(parish.id, csv('Email,Mobile', `,${phone}`));

  expect(report).toMatchObject({ added: 0, skipped: [{ row: 2 }] });
});

test('a contact with only a number is removed when a file shows her as deceased', async () => {
  const { api, parish, add, list } = await givenOffice();
  const { phone } = await add({ email: null, phone: newPhone() });

  await api.importContacts(parish.id, csv('Email,Mobile,Deceased', `,${phone},Yes`));

  expect(await list()).toEqual([]);
});

test('a number alone gives its groups to a later row that has it with an email', async () => {
  const { contacts } = await readContactList(
    csv('Email,Mobile,Groups', ',312-555-0142,Choir', 'ana@example.org,312-555-0142,Lectors'),
  );

  expect(contacts).toMatchObject([{ email: 'ana@example.org', groups: ['Lectors', 'Choir'] }]);
});

test('a faulty email beside a number costs only its cell', async () => {
  const list = await readContactList(csv('Email,Mobile', 'ana@,312-555-0142'));

  expect(list).toMatchObject({
    contacts: [{ email: null, phone: '+13125550142' }],
    leftOut: [{ row: 2, column: 'Email' }],
  });
});

test.each([
  ['Mobile', []],
  ['Reach at', [{ index: 1, readAs: 'mobile', answers: [] }]],
])('a no leaves out a row that has only a number under "%s"', async (heading, corrections) => {
  const file = csv(`Email,${heading},Do Not Contact`, ',312-555-0142,x');

  const { skipped } = await readContactList(file, corrections);

  expect(skipped).toEqual([{ row: 2, reason: 'Unsubscribed' }]);
});
