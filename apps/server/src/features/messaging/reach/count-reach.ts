import type { Channel, Reach } from '@parish/contract';
import { sql } from 'kysely';
import { checkScope, type Scope } from '../../../auth/scope';
import type { Context } from '../../../context';
import { availableChannels } from '../channels/available-channels';
import { type Audience, checkAudience, selectAudience } from '../delivery/audience';

export async function getReach(context: Context, scope: Scope, audience: Audience): Promise<Reach> {
  checkScope(scope, audience.groupId);
  await checkAudience(context, audience);

  return countReach(context, audience);
}

/** How many a message would reach now on each channel, and how many people in any way. */
export function countReach(context: Context, audience: Audience): Promise<Reach> {
  const { db } = context;

  // A contact's email and mobile number are two users, who are counted as one person.
  const emailBesideNumber = sql`(
    select min(user_id) filter (where parish_id = ${audience.parishId} and email is not null)
    from contacts where phone = audience.phone
  )`;
  const person = sql`case when email then user_id else coalesce(${emailBesideNumber}, user_id) end`;
  const isReached = sql`push or email or sms or reads_inbox`;

  function reachedBy(channel: Channel) {
    const isAvailable = availableChannels(context)[channel];
    return sql<number>`count(*) filter (where ${isAvailable} and ${sql.ref(channel)})::int`;
  }

  return db
    .selectFrom(selectAudience(db, audience).as('audience'))
    .select([
      sql<number>`count(distinct ${person}) filter (where ${isReached})::int`.as('people'),
      reachedBy('push').as('push'),
      reachedBy('email').as('email'),
      reachedBy('sms').as('sms'),
    ])
    .executeTakeFirstOrThrow();
}
