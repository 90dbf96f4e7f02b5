import { sql } from 'kysely';
import type { Context } from '../../../context';

export async function renameContacts({ db }: Context, contacts: { id: string; name: string }[]) {
  await sql`
    update contacts set name = listed.name
    from unnest(
      ${contacts.map(({ id }) => id)}::text[],
      ${contacts.map(({ name }) => name)}::text[]
    ) as listed (id, name)
    where contacts.id = listed.id
  `.execute(db);
}
