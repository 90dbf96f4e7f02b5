import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { rowCount } from '../../../db/expressions';
import type { AddressKind } from '../../../db/tables';
import { Refusal } from '../../../refusal';

const minutesInADay = 24 * 60;
const codesInTenMinutes = 5;
const wrongCodesInADay = 20;

/** Five each for 500 people on the church's Wi-Fi. */
const mailsPerNetworkInADay = 2_500;

/** Under half, since one caller may have both an IPv4 and an IPv6 network. */
const networkShareOfTexts = 0.4;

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

export async function checkNetworkShare(
  context: Context,
  networkHash: string,
  kind: AddressKind,
): Promise<void> {
  const allowed = {
    email: mailsPerNetworkInADay,
    phone: Math.ceil(context.settings.SMS_CODES_PER_DAY * networkShareOfTexts),
  };

  await takeAdvisoryLock(context.db, networkHash);

  const { count } = await totalsOfLast(context, minutesInADay)
    .where('networkHash', '=', networkHash)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();

  if (count >= allowed[kind]) {
    context.log.warn({ kind }, 'a network has used its share of the day’s codes');
    throw new Refusal(
      'too_many_codes_on_network',
      'Too many codes were asked for on this network today. Use another network, or try again tomorrow',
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
