// An edition's push and its email are each delivered as a message that is in no inbox.
import { randomUUID } from 'node:crypto';
import type { Bulletin } from '@parish/contract';
import type { Context } from '../../../context';
import { checkAllowances } from '../../messaging/allowances/check-allowances';
import { queueDeliveries } from '../../messaging/delivery/queue-deliveries';
import { countReach } from '../../messaging/reach/count-reach';
import type { Author } from '../../parishes/activity/record-activity';
import { recordBulletinActivity } from './change-bulletin';

/** `dueAt` is when it should have gone. Delivery holds what is long overdue. */
export async function pushEdition(
  transaction: Context,
  author: Author,
  bulletin: Bulletin,
  dueAt: Date,
): Promise<void> {
  if (bulletin.announced || !transaction.pushSender) return;

  await queueNotice(transaction, author, bulletin, { channel: 'push', dueAt });
}

/** With nobody to email, the edition's one email is kept for later. */
export async function emailEdition(
  transaction: Context,
  author: Author,
  bulletin: Bulletin,
  dueAt: Date,
): Promise<void> {
  if (bulletin.emailId) return;

  const reach = await countReach(transaction, { parishId: bulletin.parishId, groupId: null });
  if (reach.email === 0) return;

  await checkMayEmail(transaction, bulletin);
  await queueNotice(transaction, author, bulletin, { channel: 'email', dueAt });
  await recordBulletinActivity(transaction, author, bulletin, 'emailed the bulletin');
}

export async function checkMayEmail(transaction: Context, { parishId }: Bulletin): Promise<void> {
  await checkAllowances(transaction, [{ parishId, groupId: null }]);
}

async function queueNotice(
  transaction: Context,
  { userId: sentBy }: Author,
  { id: bulletinId, parishId, title }: Bulletin,
  { channel, dueAt: sentAt }: { channel: 'push' | 'email'; dueAt: Date },
) {
  const id = randomUUID();
  const kind = channel === 'push' ? 'bulletin_push' : 'bulletin_email';

  const message = await transaction.db
    .insertInto('messages')
    .values({ id, sendingId: id, kind, bulletinId, parishId, title, body: '', sentBy, sentAt })
    .returning(['id', 'kind', 'parishId', 'groupId'])
    .executeTakeFirstOrThrow();

  await queueDeliveries(transaction, message, channel);
}
