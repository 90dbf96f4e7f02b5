import { isDeepStrictEqual } from 'node:util';
import { sql, type NotNull } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { queueConfirmation } from '../single-texts/confirmation';

/** A number that gets the texts of one group or, without a group, of a whole parish. */
interface SmsSubscription {
  phone: string;
  parishId: string;
  groupId: string | null;
}

export function listSmsSubscriptions({ db }: Context, userId: string): Promise<SmsSubscription[]> {
  const user = db.selectFrom('users').where('users.id', '=', userId).where('phone', 'is not', null);

  const toParishes = user
    .innerJoin('parishChoices', 'parishChoices.userId', 'users.id')
    .select(['phone', 'parishId', sql<string | null>`null`.as('groupId')])
    .where('sms', '=', true);

  const toGroups = user
    .innerJoin('groupChoices', 'groupChoices.userId', 'users.id')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['phone', 'parishId', 'groupId'])
    .where('sms', '=', true);

  return toParishes.unionAll(toGroups).$narrowType<{ phone: NotNull }>().execute();
}

/** Records each subscription that has ended or begun since `before`, and confirms those begun. */
export async function recordSmsConsents(
  context: Context,
  userId: string,
  before: SmsSubscription[],
): Promise<void> {
  const after = await listSmsSubscriptions(context, userId);
  const ended = without(before, after);
  const begun = without(after, before);

  await confirmOnceADay(context, userId, begun);

  for (const list of ended) await record(context, userId, list, false);
  for (const list of begun) await record(context, userId, list, true);
}

/** One `changeAccount` may run inside another, and both then see the same change. */
async function record(
  { db, clock }: Context,
  userId: string,
  list: SmsSubscription,
  consented: boolean,
) {
  const latest = await db
    .selectFrom('smsConsents')
    .select('consented')
    .where((eb) => eb.and({ userId, ...list }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latest?.consented === consented) return;

  await db
    .insertInto('smsConsents')
    .values({ userId, ...list, consented, recordedAt: clock.now() })
    .execute();
}

/** One confirmation covers a parish and its groups, however often their switches are flipped. */
async function confirmOnceADay(context: Context, userId: string, begun: SmsSubscription[]) {
  const onePerParish = new Map(begun.map((list) => [list.parishId, list]));

  for (const { phone, parishId } of onePerParish.values()) {
    const earlierConsent = await context.db
      .selectFrom('smsConsents')
      .select('id')
      .where((eb) => eb.and({ userId, phone, parishId, consented: true }))
      .where('recordedAt', '>', minutesAgo(context.clock, 24 * 60))
      .executeTakeFirst();

    if (!earlierConsent) await queueConfirmation(context, phone, parishId);
  }
}

function without(subscriptions: SmsSubscription[], others: SmsSubscription[]): SmsSubscription[] {
  return subscriptions.filter((one) => !others.some((other) => isDeepStrictEqual(one, other)));
}
