import { hasContent } from '@parish/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { listDeletions, recordDeletion } from '../../../gateways/deletion-records';
import { Refusal } from '../../../refusal';
import { deleteImage } from '../../library/images/store-image';
import { isInFlyer, removeFromDraftFlyers } from '../../messaging/flyers/flyer-uses';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { isParishPhoto, removeIfPhoto } from '../../parishes/details/photo';
import { changeBulletin, recordBulletinActivity, writeNextVersion } from './change-bulletin';
import { findPagePicturesShowing, type TakenDown, withoutPicture } from './cutouts';
import { showsImage } from './list-uploads';
import { withdrawBulletin } from './publish-bulletin';

/** A picture's id and when it was taken down. A stray file, such as .DS_Store, does not match. */
const recordName = /^([\da-f]{32})\.(\d+)$/;

/** Takes an upload out of all that shows it, and deletes it. So go the pages that it is on. */
export function takeDownPicture(
  context: Context,
  author: Author,
  parishId: string,
  imageId: string,
): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const { db } = transaction;

    // A save locks its parish or edition, then its pictures. The same order here avoids a deadlock.
    await removeIfPhoto(db, parishId, imageId);
    await lockEditions(db, parishId);
    const [upload] = await lockUploads(db, parishId, [imageId]);
    if (!upload) return checkIsGone(db, imageId);

    const pageIds = await findPagePicturesShowing(db, parishId, [imageId]);
    await lockUploads(db, parishId, pageIds);
    const ids = [...pageIds, imageId];

    for (const edition of await findEditionsShowing(db, ids)) {
      await removeFromEdition(transaction, author, edition.id, { imageId, pageIds });
    }
    await recordActivity(transaction, author, { parishId, action: 'took down a picture' });

    for (const id of ids) {
      await removeFromDraftFlyers(db, parishId, id);
      await deleteForGood(transaction, id);
    }
  });
}

/** Deletes those of these uploads that nothing shows. */
export async function takeDownUnlessShown(
  transaction: Context,
  parishId: string,
  ids: string[],
): Promise<void> {
  const { db } = transaction;

  for (const { id } of await lockUploads(db, parishId, ids)) {
    const editions = await findEditionsShowing(db, [id]);
    const isShown =
      editions.length > 0 || (await isInFlyer(db, id)) || (await isParishPhoto(db, id));

    if (!isShown) await deleteForGood(transaction, id);
  }
}

/** Takes down the pictures that a restored backup brought back, and resolves to their number. */
export async function repeatTakeDowns(context: Context): Promise<number> {
  let count = 0;

  for (const record of await listDeletions(context.imageStore, 'pictures')) {
    const [, id, deletedAt] = recordName.exec(record) ?? [];
    if (!id) continue;

    const upload = await context.db
      .selectFrom('images')
      .select(['parishId', 'createdAt'])
      .where('id', '=', id)
      .$narrowType<{ parishId: NotNull }>()
      .executeTakeFirst();

    if (!upload) {
      // An archive that is older than the database brings back the files alone.
      await context.imageStore.deleteFolder(id);
    } else if (upload.createdAt.getTime() <= Number(deletedAt)) {
      await takeDownPicture(context, { userId: null }, upload.parishId, id);
      count++;
    }
  }

  return count;
}

/** The record has the time, since the same file gets the same id if staff upload it again. */
async function deleteForGood(transaction: Context, id: string): Promise<void> {
  const { imageStore, clock } = transaction;

  await recordDeletion(imageStore, 'pictures', `${id}.${clock.now().getTime()}`);
  await deleteImage(transaction, id);
}

function removeFromEdition(
  context: Context,
  author: Author,
  bulletinId: string,
  takenDown: TakenDown,
) {
  return changeBulletin(context, bulletinId, async (transaction, bulletin) => {
    const { blocks, pages } = withoutPicture(bulletin, takenDown);

    await writeNextVersion(transaction, bulletin, {
      blocks: JSON.stringify(blocks),
      pages: JSON.stringify(pages),
    });
    await recordBulletinActivity(
      transaction,
      author,
      bulletin,
      'took a picture out of the bulletin',
    );

    if (!blocks.some(hasContent)) await withdrawBulletin(transaction, author, bulletinId);
  });
}

/** A retry after a lost reply finds no picture, which is not a fault. Someone else's picture is. */
async function checkIsGone(db: Database, id: string): Promise<void> {
  const image = await db.selectFrom('images').select('id').where('id', '=', id).executeTakeFirst();

  if (image) throw new Refusal('not_permitted', 'A parish can take down only its own uploads');
}

function findEditionsShowing(db: Database, imageIds: string[]) {
  return db
    .selectFrom('images')
    .innerJoin('bulletins', 'bulletins.parishId', 'images.parishId')
    .select('bulletins.id')
    .distinct()
    .where('images.id', '=', anyOf(imageIds))
    .where(showsImage)
    .execute();
}

function lockEditions(db: Database, parishId: string) {
  return db
    .selectFrom('bulletins')
    .select('id')
    .where('parishId', '=', parishId)
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Waits for the saves under way that name these uploads, and makes later ones wait. */
function lockUploads(db: Database, parishId: string, ids: string[]) {
  return db
    .selectFrom('images')
    .select('id')
    .where('parishId', '=', parishId)
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}
