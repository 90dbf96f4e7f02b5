import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { inTransaction } from '../../../db/in-transaction';
import { deleteImage } from '../../library/images/store-image';
import { isInFlyer } from '../../messaging/flyers/flyer-uses';
import { isParishPhoto } from '../../parishes/details/photo';
import { showsImage } from './list-uploads';

// An unsaved draft on a phone may refer to an upload. After this long, its session has expired.
const daysKept = 400;
const uploadsPerRun = 2_000;

/** Restarts the retention period of each upload that an edit removes from an edition. */
export async function noteRemovedUploads(
  { db, clock }: Context,
  parishId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;

  await db
    .updateTable('images')
    .set({ lastUsedAt: clock.now() })
    .where('id', 'in', ids)
    .where('parishId', '=', parishId)
    .execute();
}

export async function deleteUnusedUploads(context: Context): Promise<void> {
  for (let count = 0; count < uploadsPerRun; count++) {
    const wasDue = await inTransaction(context, reviewOldestUpload);
    if (!wasDue) return;
  }
}

/** The row lock keeps a concurrent save or upload from referring to a deleted file. */
async function reviewOldestUpload(transaction: Context): Promise<boolean> {
  const { db, clock } = transaction;

  const upload = await db
    .selectFrom('images')
    .select('id')
    .where('parishId', 'is not', null)
    .where('lastUsedAt', '<', minutesAgo(clock, daysKept * 24 * 60))
    .orderBy('lastUsedAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!upload) return false;

  const { id } = upload;
  const isInUse =
    (await mayBeInEdition(db, id)) || (await isInFlyer(db, id)) || (await isParishPhoto(db, id));

  if (isInUse) {
    await db.updateTable('images').set({ lastUsedAt: clock.now() }).where('id', '=', id).execute();
  } else {
    await deleteImage(transaction, id);
  }
  return true;
}

/** An edition shows it, or it could be in the unsaved work on a draft that is still open. */
async function mayBeInEdition(db: Database, id: string): Promise<boolean> {
  const isOlderDraft = sql<boolean>`(published_at is null and bulletins.created_at <= last_used_at)`;

  const edition = await db
    .selectFrom('images')
    .innerJoin('bulletins', 'bulletins.parishId', 'images.parishId')
    .select('bulletins.id')
    .where('images.id', '=', id)
    .where((where) => where.or([showsImage, isOlderDraft]))
    .limit(1)
    .executeTakeFirst();

  return edition !== undefined;
}
