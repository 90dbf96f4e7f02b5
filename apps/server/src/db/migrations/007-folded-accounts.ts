import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Whose a folded account has become, since links that were mailed to it still carry its id.
    create table folded_accounts (
      former_id text primary key,
      user_id text not null references users on delete cascade
    );
    create index on folded_accounts (user_id);
  `.execute(db);
}
