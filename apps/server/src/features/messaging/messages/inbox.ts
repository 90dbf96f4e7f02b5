import type { Inbox, InboxQuery } from '@parish/contract';
import { type InferResult, sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { rowCount } from '../../../db/expressions';
import { rowsPerPage, toPage } from '../../../db/paging';
import { Refusal } from '../../../refusal';
import { selectMessages } from '../delivery/select-messages';

export async function listInbox(
  { db }: Context,
  userId: string,
  { parishId, groupId, cursor }: InboxQuery,
): Promise<Inbox> {
  let query = selectInbox(db, userId).orderBy('inbox.messageNumber', 'desc').limit(rowsPerPage);

  if (parishId) query = query.where(wasSentTo('parishId', parishId));
  if (groupId) query = query.where(wasSentTo('groupId', groupId));
  if (cursor) query = query.where('inbox.messageNumber', '<', Number(cursor));

  const { rows, nextCursor } = toPage(await query.execute());
  return { messages: rows.map(toInboxMessage), nextCursor };
}

/** A message to several audiences is found under each, but not under a group that its reader is not in. */
function wasSentTo(column: 'parishId' | 'groupId', id: string) {
  return sql<boolean>`exists (
    select from messages sent
    where sent.sending_id = messages.sending_id and ${sql.ref(`sent.${column}`)} = ${id} and (
      sent.id = messages.id or sent.group_id is null or sent.group_id in (
        select group_id from memberships where user_id = inbox.user_id and status = 'member'
      )
    )
  )`;
}

export async function getInboxMessage({ db }: Context, userId: string, messageId: string) {
  const row = await selectInbox(db, userId).where('messages.id', '=', messageId).executeTakeFirst();
  if (!row) throw new Refusal('not_found', 'There is no such message');

  return toInboxMessage(row);
}

/** Keeps the time of the first reading. */
export async function markRead(context: Context, userId: string, messageId: string) {
  await context.db
    .updateTable('inbox')
    .set({ readAt: context.clock.now() })
    .where('userId', '=', userId)
    .where('messageId', '=', messageId)
    .where('readAt', 'is', null)
    .execute();

  return getInboxMessage(context, userId, messageId);
}

export function countUnread({ db }: Context, userId: string) {
  return db
    .selectFrom('inbox')
    .innerJoin('messages', 'messages.id', 'inbox.messageId')
    .select(['parishId', 'groupId', rowCount.as('unread')])
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .groupBy(['parishId', 'groupId'])
    .orderBy('parishId')
    .orderBy('groupId')
    .execute();
}

function selectInbox(db: Database, userId: string) {
  return selectMessages(db)
    .innerJoin('inbox', 'inbox.messageId', 'messages.id')
    .select('inbox.readAt')
    .where('inbox.userId', '=', userId);
}

function toInboxMessage(row: InferResult<ReturnType<typeof selectInbox>>[number]) {
  return { ...row, sentAt: row.sentAt.toISOString(), readAt: row.readAt?.toISOString() ?? null };
}
