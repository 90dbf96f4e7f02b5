import type { Context } from '../../../context';

/** Texts are offered to someone with a number, who has never agreed, declined or sent STOP. */
export async function isSmsOfferOpen({ db, smsSender }: Context, userId: string) {
  if (!smsSender) return false;

  const consents = db.selectFrom('smsConsents').select('userId').where('userId', '=', userId);
  const stops = db.selectFrom('stoppedNumbers').select('userId').where('userId', '=', userId);

  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('phone', 'is not', null)
    .where('declinedSmsOffer', '=', false)
    .where('id', 'not in', consents)
    .where('id', 'not in', stops)
    .executeTakeFirst();

  return user !== undefined;
}

export async function declineSmsOffer({ db }: Context, userId: string): Promise<void> {
  await db.updateTable('users').set({ declinedSmsOffer: true }).where('id', '=', userId).execute();
}
