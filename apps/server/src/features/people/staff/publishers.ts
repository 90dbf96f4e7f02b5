import { refuseReviewer } from '../../../auth/reviewer';
import { endAllSessions } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { reserveAccount } from '../accounts/reserve-account';
import { handOver } from './hand-over';

export function addPublisher(context: Context, email: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    refuseReviewer(email);

    const { db } = transaction;
    const id = await reserveAccount(transaction, email);

    const { isFormerPublisher } = await db
      .selectFrom('users')
      .select('isFormerPublisher')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (isFormerPublisher) await handOver(transaction, id, email);

    await db
      .updateTable('users')
      .set({ isPublisher: true, isFormerPublisher: false })
      .where('id', '=', id)
      .execute();
  });
}

export function removePublisher(context: Context, email: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const removed = await transaction.db
      .updateTable('users')
      .set({ isPublisher: false, isFormerPublisher: true })
      .where('email', '=', email)
      .where('isPublisher', '=', true)
      .returning('id')
      .executeTakeFirst();

    if (!removed) throw new Refusal('not_found', `${email} is not a publisher editor`);

    await endAllSessions(transaction, removed.id);
  });
}
