import { isDeepStrictEqual } from 'node:util';
import { editOfArtwork, type ArtworkEdit, type EditableArtwork } from '@parish/contract/office';
import pg from 'pg';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { pictureColumns, toPicture } from '../images/pictures';
import { changeLibrary, saveArtwork, selectArt, toArtwork } from './library';

const foreignKeyViolation = '23503';

export async function getArtwork({ db }: Context, id: string): Promise<EditableArtwork> {
  const { kind, version, ...row } = await selectArt(db)
    .select(['kind', 'version'])
    .where('artworks.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This is not in the library'));

  return { ...toArtwork(row), kind, version };
}

export function editArtwork(
  context: Context,
  id: string,
  edit: ArtworkEdit,
): Promise<EditableArtwork> {
  const { kind, title, artist, credit, season } = edit;
  const subject = edit.subject === '' ? null : edit.subject;

  return changeLibrary(context, async (transaction) => {
    const picture = await libraryPictureOf(transaction.db, edit);

    await checkNoClash(transaction, id, edit);
    await saveArtwork(transaction, { id, kind, title, artist, credit, season, subject, picture });
    return getArtwork(transaction, id);
  });
}

async function libraryPictureOf(db: Database, { imageId, focalX, focalY }: ArtworkEdit) {
  const image = await db
    .selectFrom('images')
    .select(pictureColumns)
    .where('id', '=', imageId)
    .where('parishId', 'is', null)
    .executeTakeFirst();
  if (!image) throw new Refusal('bad_input', 'The picture must be one uploaded to the library');

  return toPicture({ ...image, focalX, focalY });
}

async function checkNoClash(transaction: Context, id: string, edit: ArtworkEdit) {
  const stored = await transaction.db
    .selectFrom('artworks')
    .select('version')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!stored || stored.version === edit.version) return;

  // A retry after a lost reply is not a conflict.
  const latest = editOfArtwork(await getArtwork(transaction, id));
  if (isDeepStrictEqual({ ...edit, version: latest.version }, latest)) return;

  throw new Refusal('edited_meanwhile', 'Someone else has just changed this picture');
}

/** The picture's file stays, because a bulletin may show it among its blocks. */
export async function removeArtwork(context: Context, id: string): Promise<void> {
  try {
    await changeLibrary(context, async ({ db }) => {
      await keepOutOfLaterLoads(db, id);
      await db.deleteFrom('artworks').where('id', '=', id).execute();
    });
  } catch (error) {
    const isCover = error instanceof pg.DatabaseError && error.code === foreignKeyViolation;
    if (!isCover) throw error;

    throw new Refusal('conflict', 'This is the cover of a bulletin, so it can only be replaced');
  }
}

/** A load leaves out a missing artwork only if it has a record of it, and 0.1.0 kept no records. */
async function keepOutOfLaterLoads(db: Database, id: string): Promise<void> {
  const artwork = await selectArt(db).where('artworks.id', '=', id).executeTakeFirst();
  if (!artwork) return;

  const { title, artist, credit, season, subject, imageId, focalX, focalY } = artwork;
  await db
    .insertInto('loadedArtworks')
    .values({ id, title, artist, credit, season, subject, imageId, focalX, focalY })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
