import type { Channel, PageQuery, SentMessage } from '@parish/contract';
import { sql, type InferResult } from 'kysely';
import { inScope, type Scope } from '../../../auth/scope';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { rowsPerPage, toPage } from '../../../db/paging';
import { Refusal } from '../../../refusal';
import { authorName } from '../../parishes/activity/author-name';
import { selectMessages } from '../delivery/select-messages';

type Tally = SentMessage['deliveries'][Channel];

// Staff speak for the parish, but a leader's message must never pass for the parish's own.
const sentBy = sql<string>`case
  when by_leader then coalesce(${authorName}, 'A deleted account')
  else coalesce(users.display_name, parishes.name)
end`;

export async function listSentMessages(
  { db }: Context,
  scope: Scope,
  parishId: string,
  { cursor }: PageQuery,
) {
  let query = selectSent(db, scope, parishId).orderBy('messages.number', 'desc').limit(rowsPerPage);

  if (cursor) query = query.where('messages.number', '<', Number(cursor));

  const { rows, nextCursor } = toPage(await query.execute());
  return { messages: rows.map(toSentMessage), nextCursor };
}

export async function getSentMessage(
  context: Context,
  scope: Scope,
  parishId: string,
  messageId: string,
) {
  const message = await findSentMessage(context, scope, parishId, messageId);
  if (!message) throw new Refusal('not_found', 'There is no such message');

  return message;
}

export async function findSentMessage(
  { db }: Context,
  scope: Scope,
  parishId: string,
  messageId: string,
) {
  const row = await selectSent(db, scope, parishId)
    .where('messages.id', '=', messageId)
    .executeTakeFirst();

  return row && toSentMessage(row);
}

function selectSent(db: Database, scope: Scope, parishId: string) {
  return selectMessages(db)
    .leftJoin('users', 'users.id', 'messages.sentBy')
    .select([
      sentBy.as('sentBy'),
      'messages.byLeader',
      countInInbox('messageId').as('recipients'),
      countInInbox('readAt').as('read'),
      tally('push').as('push'),
      tally('email').as('email'),
      tally('sms').as('sms'),
    ])
    .where('messages.parishId', '=', parishId)
    .where(inScope(scope, 'messages.groupId'))
    .where('messages.bulletinId', 'is', null);
}

function countInInbox(column: 'messageId' | 'readAt') {
  return sql<number>`(
    select count(${sql.ref(column)})::int from inbox
    where message_id = messages.id and not is_backfilled
  )`;
}

// Providers do not always send a final status, so "accepted" counts as delivered. A delivery that
// was pending when its account was deleted counts as failed.
function tally(channel: Channel) {
  return sql<Tally>`(
    select json_build_object(
      'pending', count(*) filter (where state = 'pending' and user_id is not null),
      'delivered', count(*) filter (where state in ('accepted', 'delivered')),
      'failed', count(*) filter (where state = 'failed' or (state = 'pending' and user_id is null))
    )
    from deliveries
    where message_id = messages.id and channel = ${channel}
  )`;
}

function toSentMessage(row: InferResult<ReturnType<typeof selectSent>>[number]): SentMessage {
  const { push, email, sms, ...message } = row;

  return {
    ...message,
    sentAt: message.sentAt.toISOString(),
    status: statusOf([push, email, sms]),
    deliveries: { push, email, sms },
  };
}

function statusOf(tallies: Tally[]): SentMessage['status'] {
  const hasAny = (state: keyof Tally) => tallies.some((counts) => counts[state] > 0);

  if (hasAny('pending')) return 'queued';
  return hasAny('failed') && !hasAny('delivered') ? 'failed' : 'sent';
}
