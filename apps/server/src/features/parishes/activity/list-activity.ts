import { sql } from 'kysely';
import type { Context } from '../../../context';
import { authorName } from './author-name';

const pageSize = 50;

const author = sql<string>`coalesce(
  ${authorName},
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
