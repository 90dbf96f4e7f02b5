import type { Audience } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/**
 * The addresses to which replies go, in a query that has joined `parishes` and `groups`. A group's
 * address is never given without the parish's, so that no leader has a private line to anyone.
 */
export const replyTo = sql<string[]>`case
  when parishes.email is null then array[]::text[]
  when groups.email <> parishes.email then array[groups.email, parishes.email]
  else array[parishes.email]
end`;

export async function findReplyTo(db: Database, { parishId, groupId }: Audience) {
  const found = await db
    .selectFrom('parishes')
    .leftJoin('groups', (join) => join.on('groups.id', '=', groupId))
    .select(replyTo.as('replyTo'))
    .where('parishes.id', '=', parishId)
    .executeTakeFirst();

  return found?.replyTo ?? [];
}
