import { readFile } from 'node:fs/promises';
import { createScratchDatabase, dropScratchDatabase } from '@parish/dev-server/databases';
import { connectDatabase } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { migrations } from '@parish/server/db/migrations/index';
import { createLog } from '@parish/server/log';
import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const olderRows = await readFile(new URL('older-rows.sql', import.meta.url), 'utf8');
const tables = olderRows.match(/(?<=insert into )\w+/g);

const DATABASE_URL = await createScratchDatabase('upgrade');
const db = await connectDatabase(DATABASE_URL, createLog('error', process.stderr));

/** Search words are left out: PostgreSQL works them out from the other columns. */
async function rowsOf(table) {
  const rows = await db.selectFrom(table).selectAll().execute();

  return rows.map((row) => ({ ...row, searchWords: undefined }));
}

const provider = { getMigrations: async () => migrations };
await new Migrator({ db, provider }).migrateTo('017-held-again');
await sql.raw(olderRows).execute(db);
const stored = await Promise.all(tables.map(async (table) => [table, await rowsOf(table)]));

await migrate(db);
const { guest, stop } = await startTestServer({ DATABASE_URL });

afterAll(async () => {
  await stop();
  await db.destroy();
  await dropScratchDatabase(DATABASE_URL);
});

// directory.test.ts follows these to their new places.
const movedColumns = ['directoryId', 'directoryKey', 'staffEdited'];
const withoutMoved = (row) =>
  Object.fromEntries(Object.entries(row).filter(([column]) => !movedColumns.includes(column)));

test.each(stored)('an upgrade keeps %s whole', async (table, rows) => {
  expect(await rowsOf(table)).toMatchObject(rows.map(withoutMoved));
});

test('a Mass that was moved before an upgrade is found nearby after it', async () => {
  const { occurrences } = await guest.findNearby({ lat: 39.77, lng: -89.68, days: 1 });

  expect(occurrences).toMatchObject([{ start: '2027-01-07T19:00:00-06:00' }]);
});

test('a church that was added before an upgrade is searched after it', async () => {
  const { parishes } = await guest.searchParishes({ q: 'santa cruz chatam' });

  expect(parishes).toMatchObject([{ id: 'parish', church: { name: 'Holy Cross' } }]);
});
