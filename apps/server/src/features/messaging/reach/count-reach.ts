import {
  type Addressing,
  type Audience,
  type Channel,
  channels,
  type Reach,
} from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { availableChannels } from '../channels/available-channels';
import { checkAudiences, selectAudience, type Sender } from '../delivery/audience';

export async function getReach(
  context: Context,
  sender: Sender,
  parishId: string,
  { groupId = null, alsoTo }: Addressing,
): Promise<Reach> {
  await checkAudiences(context, sender, parishId, { groupId, alsoTo });

  return countReach(context, { parishId, groupId }, alsoTo);
}

/** How many a message would reach now on each channel, and how many people in any way. */
export function countReach(
  context: Context,
  audience: Audience,
  alsoTo: Audience[] = [],
): Promise<Reach> {
  const { db } = context;
  const parishIds = [audience, ...alsoTo].map(({ parishId }) => parishId);

  let everyone = selectAudience(db, audience);
  for (const further of alsoTo) everyone = everyone.unionAll(selectAudience(db, further));

  // A contact's email and mobile number are two users, who are counted as one person.
  const emailBesideNumber = sql`(
    select min(user_id) filter (where parish_id = ${anyOf(parishIds)} and email is not null)
    from contacts where phone = audience.phone
  )`;
  const person = sql`case when email then user_id else coalesce(${emailBesideNumber}, user_id) end`;
  const isReached = sql`push or email or sms or reads_inbox`;

  const inAnyAudience = (column: Channel | 'readsInbox') =>
    sql<boolean>`bool_or(${sql.ref(column)})`.as(column);
  const users = db
    .selectFrom(everyone.as('everyone'))
    .select(['userId', 'phone', inAnyAudience('readsInbox'), ...channels.map(inAnyAudience)])
    .groupBy(['userId', 'phone']);

  function reachedBy(channel: Channel) {
    const isAvailable = availableChannels(context)[channel];
    return sql<number>`count(*) filter (where ${isAvailable} and ${sql.ref(channel)})::int`;
  }

  return db
    .selectFrom(users.as('audience'))
    .select([
      sql<number>`count(distinct ${person}) filter (where ${isReached})::int`.as('people'),
      reachedBy('push').as('push'),
      reachedBy('email').as('email'),
      reachedBy('sms').as('sms'),
    ])
    .executeTakeFirstOrThrow();
}
