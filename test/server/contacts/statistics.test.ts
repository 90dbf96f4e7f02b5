import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { csv } from '../../support/spreadsheets';
import { startContactsServer } from './contacts-server';

const { givenOffice, context } = await startContactsServer();

async function givenImportedList(groupName = '') {
  const office = await givenOffice();
  const rows = Array.from({ length: 500 }, (_, index) => `ana${index}@example.org,${groupName}`);
  await office.api.importContacts(office.parish.id, csv('Email,Groups', ...rows));

  return office;
}

async function rowsUnknownToPlanner(table) {
  const { rows } = await sql`
    select (select count(*) from ${sql.table(table)}) - reltuples as uncounted
    from pg_class where oid = ${table}::regclass
  `.execute(context.db);

  return rows[0].uncounted;
}

test('PostgreSQL’s planner knows at once of many imported contacts', async () => {
  await givenImportedList();

  expect(await rowsUnknownToPlanner('contacts')).toBe(0);
});

test('it knows of a large group that an import filled', async () => {
  await givenImportedList('Choir');

  expect(await rowsUnknownToPlanner('memberships')).toBe(0);
});

test('it knows of many contacts that staff put in a group', async () => {
  const { api, group } = await givenImportedList();

  await api.addContactsToGroup(group.id, { search: { q: '' } });

  expect(await rowsUnknownToPlanner('memberships')).toBe(0);
});
