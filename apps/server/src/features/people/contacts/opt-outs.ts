import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { OptOutReason } from '../../../db/tables';

interface Tie {
  userId: string;
  parishId: string;
}

/** From now on, being among the parish's contacts brings this person no mail. */
export async function optOut({ db }: Context, tie: Tie, reason: OptOutReason): Promise<void> {
  await db
    .insertInto('optOuts')
    .values({ ...tie, reason })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function optIn({ db }: Context, { userId, parishId }: Tie): Promise<void> {
  await db
    .deleteFrom('optOuts')
    .where((eb) => eb.and({ userId, parishId }))
    .execute();
}

export async function unsubscribeContacts({ db }: Context, parishId: string, emails: string[]) {
  await sql`
    insert into opt_outs (user_id, parish_id, reason)
    select user_id, parish_id, 'unsubscribed' from contacts
    where parish_id = ${parishId} and email = any(${emails})
    on conflict do nothing
  `.execute(db);
}
