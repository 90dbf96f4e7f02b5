// A STOP is stored by phone number, so it does not apply to its owner's next number.
import { sql } from 'kysely';
import type { Context } from '../../../context';

export async function stopTexting({ db, clock }: Context, phone: string): Promise<void> {
  const owner = db
    .selectFrom('users')
    .select(['phone', 'id', sql.val(clock.now()).as('now')])
    .where('phone', '=', phone)
    .forKeyShare();

  await db
    .insertInto('stoppedNumbers')
    .columns(['phone', 'userId', 'stoppedAt'])
    .expression(owner)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function resumeTexting({ db }: Context, phone: string): Promise<void> {
  await db.deleteFrom('stoppedNumbers').where('phone', '=', phone).execute();
}
