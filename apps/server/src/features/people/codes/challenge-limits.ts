import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { rowCount } from '../../../db/expressions';
import { Refusal } from '../../../refusal';

const minutesInADay = 24 * 60;
const codesInTenMinutes = 5;
const wrongCodesInADay = 20;

export async function checkCodesAsked(context: Context, addressHash: string): Promise<void> {
  const { count } = await totalsOfLast(context, 10)
    .where('addressHash', '=', addressHash)
    .executeTakeFirstOrThrow();

  if (count >= codesInTenMinutes) {
    throw new Refusal('too_often', 'Too many codes were asked for. Try again in ten minutes');
  }
}

/** Counts across challenges, so that asking again does not buy unlimited guesses. */
export async function checkWrongCodes(context: Context, addressHash: string): Promise<void> {
  const { wrongCodes } = await totalsOfLast(context, minutesInADay)
    .where('addressHash', '=', addressHash)
    .executeTakeFirstOrThrow();

  if (wrongCodes >= wrongCodesInADay) {
    throw new Refusal(
      'too_many_wrong_codes',
      'Too many wrong codes were tried, so codes are locked for up to 24 hours. The link in a sign-in email still works',
    );
  }
}

export async function checkSmsCeiling(context: Context): Promise<void> {
  await takeAdvisoryLock(context.db, 'sms codes');

  const { count } = await totalsOfLast(context, minutesInADay)
    .where('kind', '=', 'phone')
    .executeTakeFirstOrThrow();

  if (count >= context.settings.SMS_CODES_PER_DAY) {
    context.log.warn('SMS_CODES_PER_DAY has been reached');
    throw new Refusal(
      'no_more_texts_today',
      'We can send no more codes by text today. Use email, or try again tomorrow',
    );
  }
}

export async function forgetOldChallenges(context: Context): Promise<void> {
  await context.db
    .deleteFrom('challenges')
    .where('createdAt', '<=', minutesAgo(context.clock, minutesInADay))
    .execute();
}

function totalsOfLast(context: Context, minutes: number) {
  return context.db
    .selectFrom('challenges')
    .select(rowCount.as('count'))
    .select(sql<number>`coalesce(sum(wrong_codes), 0)::integer`.as('wrongCodes'))
    .where('createdAt', '>', minutesAgo(context.clock, minutes));
}
