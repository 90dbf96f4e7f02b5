import type { Context } from '../../../context';
import { markEmailDead } from '../../people/lists/dead-addresses';
import { holdIfManyAreDead } from '../delivery/holds';
import type { MailReport } from './mail-report';

/** Reports repeat and come out of order. A bounce can follow a delivery, so the bounce stands. */
export async function recordMailReport(context: Context, report: MailReport): Promise<void> {
  const { event, at, reference: messageId } = report;
  const email = report.to.toLowerCase();

  if (event === 'hard-bounce') await markEmailDead(context, email, 'bounced', at);
  if (event === 'complaint') await markEmailDead(context, email, 'complained', at);
  if (!messageId) return;

  const delivery = updateDelivery(context, messageId, email, at);

  if (event === 'delivery') {
    await delivery.set({ state: 'delivered', reason: null }).execute();
  }
  if (event === 'soft-bounce') {
    await delivery.set({ state: 'failed', failure: 'refused', reason: 'Soft bounce' }).execute();
  }
  if (event === 'hard-bounce') {
    await delivery
      .set({ state: 'failed', failure: 'dead_address', reason: 'Hard bounce' })
      .execute();
    await holdIfManyAreDead(context, messageId);
  }
}

function updateDelivery({ db }: Context, messageId: string, email: string, at: Date) {
  const user = db.selectFrom('users').select('id').where('email', '=', email);

  // A report from before staff sent the message again is about the earlier mail.
  const sentAgainSince = db
    .selectFrom('messages')
    .select('id')
    .where('id', '=', messageId)
    .where('resumedAt', '>', at);

  return db
    .updateTable('deliveries')
    .set({ claimedBy: null })
    .where((eb) => eb.and({ messageId, channel: 'email' }))
    .where('userId', '=', user)
    .where('state', '!=', 'failed')
    .where((eb) => eb.not(eb.exists(sentAgainSince)));
}
