import { isPublishedAs, type Bulletin, type Publishing } from '@parish/contract';
import type { Context } from '../../../context';
import { beginSending } from '../../messaging/delivery/begin-sending';
import { withdrawEmail } from '../../messaging/delivery/stop';
import type { Author } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { checkDueTime } from '../../schedule/events/due-times';
import {
  changeBulletin,
  checkVersion,
  recordBulletinActivity,
  writeNextVersion,
} from './change-bulletin';
import { checkComplete } from './check-edition';
import { checkMayEmail, emailEdition, pushEdition } from './send-notices';

export const unscheduled = { publishAt: null, emailWhenDue: false, scheduledBy: null };

/**
 * Publishes an edition, sets its time, or emails one that is already public. It goes public and its
 * notices are queued together, or not at all. `dueAt` is for an edition whose time has passed.
 */
export function publishBulletin(
  context: Context,
  author: Author,
  id: string,
  publishing: Publishing = {},
  dueAt = context.clock.now(),
): Promise<Bulletin> {
  return changeBulletin(context, id, async (transaction, bulletin) => {
    const { version, publishAt, email = bulletin.schedule?.email ?? false } = publishing;

    // A retry after a lost reply is not a conflict.
    if (isPublishedAs(bulletin, { publishAt, email })) return bulletin;

    if (version !== undefined) checkVersion(bulletin, version);
    if (bulletin.status === 'draft') checkComplete(bulletin);
    await beginSending(transaction, [bulletin.parishId]);

    if (publishAt) return schedule(transaction, author, bulletin, { publishAt, email });

    if (bulletin.status === 'draft') await goPublic(transaction, author, bulletin, dueAt);
    if (email) await emailEdition(transaction, author, bulletin, dueAt);

    return writeNextVersion(transaction, bulletin, {});
  });
}

/** Makes a published or scheduled edition a plain draft. */
export function withdrawBulletin(context: Context, author: Author, id: string): Promise<Bulletin> {
  return changeBulletin(context, id, async (transaction, bulletin) => {
    const { status, parishId, emailId } = bulletin;
    if (status === 'draft' && !bulletin.schedule) return bulletin;

    if (emailId) await withdrawEmail(transaction, { id: emailId, parishId });

    const action = status === 'draft' ? 'unscheduled the bulletin' : 'withdrew the bulletin';
    await recordBulletinActivity(transaction, author, bulletin, action);

    return writeNextVersion(transaction, bulletin, { ...unscheduled, publishedAt: null });
  });
}

async function goPublic(transaction: Context, author: Author, bulletin: Bulletin, dueAt: Date) {
  await transaction.db
    .updateTable('bulletins')
    .set({ ...unscheduled, publishedAt: transaction.clock.now(), announced: true })
    .where('id', '=', bulletin.id)
    .execute();

  await pushEdition(transaction, author, bulletin, dueAt);
  await recordBulletinActivity(transaction, author, bulletin, 'published the bulletin');
}

async function schedule(
  transaction: Context,
  author: Author,
  bulletin: Bulletin,
  { publishAt, email }: NonNullable<Bulletin['schedule']>,
) {
  const { timezone } = await getParish(transaction, bulletin.parishId);
  checkDueTime(transaction.clock, publishAt, timezone);

  if (email && !bulletin.emailId) await checkMayEmail(transaction, bulletin);
  await recordBulletinActivity(transaction, author, bulletin, 'scheduled the bulletin');

  return writeNextVersion(transaction, bulletin, {
    publishAt,
    emailWhenDue: email,
    scheduledBy: author.userId,
  });
}
