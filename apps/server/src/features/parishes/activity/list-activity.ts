import { sql } from 'kysely';
import type { Context } from '../../../context';

const pageSize = 50;

// Someone without a name is known by the address under which this parish appointed them.
const author = sql<string>`coalesce(
  users.display_name,
  (select users.email from grants
    where user_id = users.id and parish_id = parishes.id and address_kind = 'email'),
  (select subject from activity as staffing
    where person_id = users.id and parish_id = parishes.id order by id desc limit 1),
  case when users.is_publisher then 'The publisher' else parishes.name end
)`;

/** Newest first. */
export async function listActivity({ db }: Context, parishId: string, cursor?: string) {
  let query = db
    .selectFrom('activity')
    .innerJoin('parishes', 'parishes.id', 'activity.parishId')
    .leftJoin('users', 'users.id', 'authorId')
    .select(['activity.id', 'at', 'action', 'subject', author.as('author')])
    .where('activity.parishId', '=', parishId)
    .orderBy('activity.id', 'desc')
    .limit(pageSize + 1);
  if (cursor) query = query.where('activity.id', '<=', cursor);

  const rows = await query.execute();
  return {
    activity: rows.slice(0, pageSize).map((row) => ({ ...row, at: row.at.toISOString() })),
    nextCursor: rows[pageSize]?.id ?? null,
  };
}
