import { endAllSessions } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { reserveAccount } from '../accounts/reserve-account';

export async function addPublisher(context: Context, email: string): Promise<void> {
  const id = await reserveAccount(context, email);

  await context.db.updateTable('users').set({ isPublisher: true }).where('id', '=', id).execute();
}

export function removePublisher(context: Context, email: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const removed = await transaction.db
      .updateTable('users')
      .set({ isPublisher: false })
      .where('email', '=', email)
      .where('isPublisher', '=', true)
      .returning('id')
      .executeTakeFirst();

    if (!removed) throw new Refusal('not_found', `${email} is not a publisher editor`);

    await endAllSessions(transaction, removed.id);
  });
}
