import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The address under which the parish knows of the no. The account may have another by now.
    alter table parish_choices add marked_email text;

    update parish_choices set marked_email = coalesce(
      (
        select min(email) from contacts
        where (user_id, parish_id) = (parish_choices.user_id, parish_choices.parish_id)
      ),
      (select email from users where id = parish_choices.user_id and not email_changed)
    )
    where mark is not null;

    update parish_choices set mark = null where mark is not null and marked_email is null;
    alter table parish_choices add check ((mark is null) = (marked_email is null));
  `.execute(db);
}
