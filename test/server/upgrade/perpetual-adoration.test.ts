import { migrate } from '@parish/server/db/migrate';
import { migrations } from '@parish/server/db/migrations/index';
import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { afterAll, expect, test } from 'vitest';
import { createReleasedDatabase, readReleasedRows } from '../../support/upgraded-server';

const { db, drop } = await createReleasedDatabase(await readReleasedRows());
afterAll(drop);

const provider = { getMigrations: () => Promise.resolve(migrations) };
await new Migrator({ db, provider }).migrateTo('038-event-ends');
await sql`
  insert into events (id, parish_id, title, category, local_start, local_end, rrule, updated_at)
  select 'hourly', min(id), 'Holy Hour', 'adoration', '2026-01-01T00:00', '2026-01-01T01:00', 'FREQ=HOURLY', now()
  from parishes;

  insert into standing_notes (parish_id, position, category, text)
  select (select max(id) from parishes), position, 'adoration', text
  from (values (0, 'Perpetual Adoration'), (1, 'Ring for the code')) as notes (position, text);
`.execute(db);
await migrate(db);

test('an upgrade finds Perpetual Adoration in an hourly event and in a directory’s note', async () => {
  const events = await db
    .selectFrom('events')
    .select('title')
    .where('perpetual', '=', true)
    .orderBy('title')
    .execute();

  expect(events).toEqual([{ title: 'Adoration' }, { title: 'Holy Hour' }]);
});

test('an upgrade keeps the other notes', async () => {
  const notes = await db.selectFrom('standingNotes').select('text').execute();

  expect(notes).toEqual([{ text: 'Ring for the code' }]);
});
