import { migrate } from '@parish/server/db/migrate';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createReleasedDatabase, readReleasedRows } from '../../support/upgraded-server';

// The first comes with the server, and the second held only the versions of cached replies.
const tablesOfNoUser = ['zip_codes', 'bulletin_lists'];

// special-days.test.ts and choices.test.ts follow these to their new places.
const movedTables = ['confirmed_days', 'deleted_addresses', 'opt_outs'];

// PostgreSQL worked these out from other columns.
const derivedColumns = {
  parishes: ['search_words'],
  events: ['usual_days'],
  occurrence_changes: ['parish_id'],
};

// The tests of choices, the directory, staff and special days follow these to their new places.
const movedColumns = {
  favorites: ['push', 'email', 'sms'],
  memberships: ['push', 'email', 'sms'],
  parishes: ['directory_id', 'directory_key', 'staff_edited'],
  grants: ['appointed_email'],
  occurrence_changes: ['cancelled', 'cancelled_days'],
};

// An upgrade corrects the zone of a parish near a border, which directory.test.ts checks too.
// It gives a split series a new version, which pieces.test.ts checks.
const correctedColumns = { events: ['version'], parishes: ['timezone', 'version'] };

// These gain a field, which occasions.test.ts checks.
const extendedColumns = { imported_events: ['source', 'before_hold'] };

const { db, drop } = await createReleasedDatabase(await readReleasedRows());
afterAll(drop);

async function rowsOf(table) {
  const leftOut = [derivedColumns, movedColumns, correctedColumns, extendedColumns].flatMap(
    (columns) => columns[table] ?? [],
  );
  const { rows } = await sql`
    select to_jsonb(stored) - ${leftOut}::text[] as fields from ${sql.table(table)} as stored
  `.execute(db);

  return rows.map(({ fields }) => fields);
}

const tables = (await db.introspection.getTables())
  .filter(
    ({ schema, name }) =>
      schema === 'public' && ![...tablesOfNoUser, ...movedTables].includes(name),
  )
  .map(({ name }) => name);
const released = await Promise.all(tables.map(async (table) => [table, await rowsOf(table)]));

await migrate(db);

test('the release’s database has rows in every table', () => {
  expect(released.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test.each(released)('an upgrade keeps every row of %s', async (table, rows) => {
  const wholeRows = rows.map((row) => expect.objectContaining(row));

  expect(await rowsOf(table)).toEqual(expect.arrayContaining(wholeRows));
});
