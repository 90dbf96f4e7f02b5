import { sql } from 'kysely';
import type { Database } from '../../../db/database';

const pageSize = 20;

/** One row more than a page shows whether another page follows. */
export const rowsPerPage = pageSize + 1;

/** What members and staff alike are told of a message. */
export function selectMessages(db: Database) {
  return db
    .selectFrom('messages')
    .innerJoin('parishes', 'parishes.id', 'messages.parishId')
    .leftJoin('groups', 'groups.id', 'messages.groupId')
    .select([
      'messages.id',
      'messages.number',
      'messages.parishId',
      'parishes.name as parishName',
      'messages.groupId',
      'groups.name as groupName',
      'messages.title',
      'messages.body',
      instantOf<string>('messages.sentAt').as('sentAt'),
    ]);
}

/** As a reply words it. Making a `Date` of each row's, only to print it, slows the inbox. */
export function instantOf<Text extends string | null>(column: 'messages.sentAt' | 'inbox.readAt') {
  return sql<Text>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function toPage<Row extends { number: number }>(found: Row[]) {
  const rows = found.slice(0, pageSize);
  const last = rows.at(-1);

  return { rows, nextCursor: last && found.length > pageSize ? String(last.number) : null };
}
