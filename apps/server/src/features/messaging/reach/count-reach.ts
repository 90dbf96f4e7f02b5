import type { Reach } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { selectAudience } from '../delivery/audience';

/** How many a message to the whole parish would reach now, on each channel and on any. */
export function countReach({ db }: Context, parishId: string): Promise<Reach> {
  // A contact's email and mobile number are two users, who are counted as one person.
  const numbers = db
    .selectFrom('contacts')
    .innerJoin('users', 'users.phone', 'contacts.phone')
    .select(({ fn }) => ['users.id', fn.min('contacts.userId').as('emailUserId')])
    .where('parishId', '=', parishId)
    .where('contacts.email', 'is not', null)
    .groupBy('users.id');
  const person = sql`case when email then user_id else coalesce(email_user_id, user_id) end`;

  return db
    .selectFrom(selectAudience(db, { parishId, groupId: null }).as('audience'))
    .leftJoin(numbers.as('numbers'), 'numbers.id', 'audience.userId')
    .select([
      sql<number>`(count(distinct ${person}) filter (where push or email or sms))::int`.as(
        'people',
      ),
      sql<number>`(count(*) filter (where push))::int`.as('push'),
      sql<number>`(count(*) filter (where email))::int`.as('email'),
      sql<number>`(count(*) filter (where sms))::int`.as('sms'),
    ])
    .executeTakeFirstOrThrow();
}
