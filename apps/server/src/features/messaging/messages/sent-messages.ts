// A message to several audiences is a row for each. Staff see the rows within their scope as one.
import {
  type Channel,
  channels,
  type PageQuery,
  type SentMessage,
  type Tally,
} from '@parish/contract';
import { sql, type InferResult } from 'kysely';
import { inScope, type Scope } from '../../../auth/scope';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { rowsPerPage, toPage } from '../../../db/paging';
import { selectChannelFaults } from '../../../pacing/channel-faults';
import { Refusal } from '../../../refusal';
import { authorName } from '../../parishes/activity/author-name';
import { selectMessages } from '../delivery/select-messages';
import { tally } from './tallies';

type SentRow = InferResult<ReturnType<typeof selectSent>>[number];

// Staff speak for the parish, but a leader's message must never pass for the parish's own.
const sentBy = sql<string>`case
  when by_leader then coalesce(${authorName}, 'A deleted account')
  else coalesce(users.display_name, parishes.name)
end`;

const partIds = sql.ref<string[]>('parts.ids');

const textsDelivered = sql<number>`(
  select count(*)::int from deliveries
  where message_id = any(${partIds}) and channel = 'sms' and state = 'delivered'
)`;

const audienceCount = sql<number>`(
  select count(*)::int from messages part where part.sending_id = messages.sending_id
)`;

const otherParishes = sql<string[]>`array(
  select other.name from parishes other
  where other.id in (select parish_id from messages part where part.sending_id = messages.sending_id)
    and other.id != messages.parish_id
  order by other.name
)`;

export async function listSentMessages(
  context: Context,
  scope: Scope,
  parishId: string,
  { cursor }: PageQuery,
) {
  let query = selectSent(context.db, scope, parishId)
    .whereRef('messages.number', '=', 'parts.firstNumber')
    .orderBy('messages.number', 'desc')
    .limit(rowsPerPage);

  if (cursor) query = query.where('messages.number', '<', Number(cursor));

  const { rows, nextCursor } = toPage(await query.execute());
  const waiting = await listWaitingChannels(context);

  return { messages: rows.map((row) => toSentMessage(row, waiting)), nextCursor };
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
  context: Context,
  scope: Scope,
  parishId: string,
  messageId: string,
) {
  const row = await selectSent(context.db, scope, parishId)
    .where('messages.id', '=', messageId)
    .executeTakeFirst();

  return row && toSentMessage(row, await listWaitingChannels(context));
}

function selectSent(db: Database, scope: Scope, parishId: string) {
  return selectMessages(db)
    .leftJoin('users', 'users.id', 'messages.sentBy')
    .innerJoinLateral(selectParts(db, scope, parishId).as('parts'), (join) => join.onTrue())
    .select(['messages.byLeader', 'parts.alsoTo', 'parts.heldFor', 'parts.stopped'])
    .select([
      sentBy.as('sentBy'),
      sql<boolean>`messages.kind = 'bulletin_email'`.as('isBulletin'),
      audienceCount.as('audienceCount'),
      otherParishes.as('otherParishes'),
      countInInbox('messageId').as('recipients'),
      countInInbox('readAt').as('read'),
      tally(partIds, 'push').as('push'),
      tally(partIds, 'email').as('email'),
      tally(partIds, 'sms').as('sms'),
      textsDelivered.as('textsDelivered'),
    ])
    .where('messages.parishId', '=', parishId)
    .where(inScope(scope, 'messages.groupId'))
    .where('messages.kind', '!=', 'bulletin_push');
}

/** For a query of `messages`: one row that sums up the rows of the same sending. */
function selectParts(db: Database, scope: Scope, parishId: string) {
  const alsoTo = sql<SentMessage['alsoTo']>`coalesce(
    json_agg(json_build_object('groupId', groups.id, 'groupName', groups.name) order by part.number)
      filter (where part.id != messages.id),
    '[]'
  )`;

  return db
    .selectFrom('messages as part')
    .leftJoin('groups', 'groups.id', 'part.groupId')
    .select(({ fn }) => [
      sql<string[]>`array_agg(part.id)`.as('ids'),
      fn.min('part.number').as('firstNumber'),
      fn.max('part.holdCause').as('heldFor'),
      sql<boolean>`bool_or(part.stopped_at is not null)`.as('stopped'),
      alsoTo.as('alsoTo'),
    ])
    .where('part.sendingId', '=', sql.ref<string>('messages.sendingId'))
    .where('part.parishId', '=', parishId)
    .where(inScope(scope, 'groups.id'));
}

function countInInbox(column: 'messageId' | 'readAt') {
  return sql<number>`(
    select count(${sql.ref(column)})::int from inbox
    where message_id = any(${partIds}) and not is_backfilled and (has_app or read_at is not null)
  )`;
}

/** A channel that is only slowed is still sending. */
async function listWaitingChannels(context: Context): Promise<Channel[]> {
  const faults = await selectChannelFaults(context).where('cause', '!=', 'throttled').execute();

  return faults.map(({ channel }) => channel);
}

function toSentMessage({ push, email, sms, ...message }: SentRow, waiting: Channel[]): SentMessage {
  const deliveries = { push, email, sms };
  const unfinished = channels.filter((channel) => deliveries[channel].pending > 0);

  return {
    ...message,
    sentAt: message.sentAt.toISOString(),
    status: statusOf([push, email, sms]),
    waitingFor: message.heldFor ? [] : unfinished.filter((channel) => waiting.includes(channel)),
    deliveries,
  };
}

function statusOf(tallies: Tally[]): SentMessage['status'] {
  const total = (state: keyof Tally) => tallies.reduce((sum, counts) => sum + counts[state], 0);

  if (total('pending') > 0) return 'queued';
  return total('failed') > total('delivered') ? 'failed' : 'sent';
}
