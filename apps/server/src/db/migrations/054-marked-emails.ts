import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The address under which the parish knows of the no. The account may have another by now.
    alter table parish_choices add marked_email text;

    -- Someone who never signed in was once a contact. The parish may never have had a member's address.
    update parish_choices set marked_email = coalesce(
      (
        select min(email) from contacts
        where (user_id, parish_id) = (parish_choices.user_id, parish_choices.parish_id)
      ),
      (select email from users where id = parish_choices.user_id and not has_signed_in)
    )
    where mark is not null;

    update parish_choices set mark = null where mark is not null and marked_email is null;
    alter table parish_choices add check ((mark is null) = (marked_email is null));
  `.execute(db);
}
