// A STOP is stored by phone number, so it does not apply to its owner's next number.
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { reserveUsers } from '../lists/reserve-users';

/** Also for a number that we have never met, which Twilio will block all the same. */
export function stopTexting(context: Context, phone: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await reserveUsers(transaction, 'phone', [phone]);

    const owner = db
      .selectFrom('users')
      .select(['phone', 'id', sql.val(clock.now()).as('now')])
      .where('phone', '=', phone);

    await db
      .insertInto('stoppedNumbers')
      .columns(['phone', 'userId', 'stoppedAt'])
      .expression(owner)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function resumeTexting({ db }: Context, phone: string): Promise<void> {
  await db.deleteFrom('stoppedNumbers').where('phone', '=', phone).execute();
}

export async function isStopped({ db }: Context, phone: string): Promise<boolean> {
  const stop = await db
    .selectFrom('stoppedNumbers')
    .select('phone')
    .where('phone', '=', phone)
    .executeTakeFirst();

  return stop !== undefined;
}
