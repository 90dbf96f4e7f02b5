import type { Channel, Tally } from '@parish/contract';
import { type Expression, sql } from 'kysely';

/** For a query of `deliveries`. One that was pending when its account was deleted never went. */
export const isMissed = sql<boolean>`(
  deliveries.state = 'failed' or (deliveries.state = 'pending' and deliveries.user_id is null)
)`;

export const isToGo = sql<boolean>`(deliveries.state = 'pending' and deliveries.user_id is not null)`;

/** What became of these messages' deliveries, on one channel or on all. */
export function tally(messageIds: Expression<string[]>, channel?: Channel) {
  const isOnChannel = channel ? sql`channel = ${channel}` : sql`true`;

  return sql<Tally>`(
    select json_build_object(
      'pending', count(*) filter (where ${isToGo}),
      'delivered', count(*) filter (where state in ('accepted', 'delivered')),
      'failed', count(*) filter (where ${isMissed})
    )
    from deliveries
    where message_id = any(${messageIds}) and ${isOnChannel}
  )`;
}
