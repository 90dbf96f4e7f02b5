import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Which parish a merged one has become, since phones and links still carry its id.
    create table merged_parishes (
      former_id text primary key,
      parish_id text not null references parishes on delete cascade
    );
    create index on merged_parishes (parish_id);

    -- Pairs that look alike, but that the publisher says are two. Each is here both ways round.
    create table distinct_parishes (
      parish_id text not null references parishes on delete cascade,
      other_id text not null references parishes on delete cascade,
      primary key (parish_id, other_id)
    );
    create index on distinct_parishes (other_id);
  `.execute(db);
}
