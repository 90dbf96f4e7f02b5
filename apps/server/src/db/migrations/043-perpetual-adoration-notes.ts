import { type Kysely, sql } from 'kysely';

/** The directory import used to write Perpetual Adoration as a note, which near me cannot find. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    with noted as (
      delete from standing_notes
      where category = 'adoration' and lower(text) = 'perpetual adoration'
      returning parish_id
    )
    insert into events (id, parish_id, title, category, local_start, local_end, rrule, listed, updated_at)
    select gen_random_uuid(), id, 'Adoration', 'adoration', '2020-01-01', '2020-01-02', 'FREQ=DAILY',
      times_confirmed_at is null, now()
    from parishes where id in (select parish_id from noted)
  `.execute(db);
}
