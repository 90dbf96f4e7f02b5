import { randomUUID } from 'node:crypto';
import type { Bulletin } from '@parish/contract';
import type { Context } from '../../../context';
import { queueDeliveries } from '../../messaging/delivery/queue-deliveries';
import { beginSending } from '../../messaging/delivery/begin-sending';
import type { Author } from '../../parishes/activity/record-activity';
import {
  changeBulletin,
  checkVersion,
  recordBulletinActivity,
  writeNextVersion,
} from './change-bulletin';
import { checkComplete } from './check-edition';

/** The edition goes public and its push is queued together, or not at all. */
export function publishBulletin(
  context: Context,
  author: Author,
  id: string,
  version?: number,
): Promise<Bulletin> {
  return changeBulletin(context, id, async (transaction, bulletin) => {
    if (bulletin.status === 'published') return bulletin;

    if (version !== undefined) checkVersion(bulletin, version);
    checkComplete(bulletin);
    await beginSending(transaction, [bulletin.parishId]);

    if (!bulletin.announced) await announce(transaction, bulletin);
    await recordBulletinActivity(transaction, author, bulletin, 'published the bulletin');

    const publishedAt = context.clock.now();
    return writeNextVersion(transaction, bulletin, { publishedAt, announced: true });
  });
}

export function withdrawBulletin(context: Context, author: Author, id: string): Promise<Bulletin> {
  return changeBulletin(context, id, async (transaction, bulletin) => {
    if (bulletin.status === 'draft') return bulletin;

    await recordBulletinActivity(transaction, author, bulletin, 'withdrew the bulletin');
    return writeNextVersion(transaction, bulletin, { publishedAt: null });
  });
}

async function announce(context: Context, { id: bulletinId, parishId, title }: Bulletin) {
  if (!context.pushSender) return;

  const sentAt = context.clock.now();
  const id = randomUUID();
  const message = await context.db
    .insertInto('messages')
    .values({ id, sendingId: id, bulletinId, parishId, title, body: '', sentAt })
    .returning(['id', 'parishId', 'groupId'])
    .executeTakeFirstOrThrow();

  await queueDeliveries(context, message, 'push');
}
