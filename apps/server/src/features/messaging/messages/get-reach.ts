import type { Channel, Reach } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { availableChannels } from '../channels/available-channels';
import { selectAudience, type Audience } from '../delivery/audience';
import { checkAudience } from './check-audience';

export async function getReach(context: Context, audience: Audience): Promise<Reach> {
  await checkAudience(context, audience);

  function reachedBy(channel: Channel) {
    const isAvailable = availableChannels(context)[channel];
    return sql<number>`count(*) filter (where ${isAvailable} and ${sql.ref(channel)})::int`;
  }

  return context.db
    .selectFrom(selectAudience(context.db, audience).as('audience'))
    .select([
      sql<number>`count(*)::int`.as('people'),
      reachedBy('push').as('push'),
      reachedBy('email').as('email'),
      reachedBy('sms').as('sms'),
    ])
    .executeTakeFirstOrThrow();
}
