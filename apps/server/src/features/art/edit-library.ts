import type { ArtworkEdit } from '@parish/contract/office';
import pg from 'pg';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { pictureColumns, toPicture } from '../images/pictures';
import { saveArtwork } from './library';

const foreignKeyViolation = '23503';

export async function editArtwork(
  context: Context,
  id: string,
  { imageId, focalX, focalY, subject, ...facts }: ArtworkEdit,
): Promise<void> {
  const image = await context.db
    .selectFrom('images')
    .select(pictureColumns)
    .where('id', '=', imageId)
    .where('parishId', 'is', null)
    .executeTakeFirst();
  if (!image) throw new Refusal('bad_input', 'imageId must be a picture uploaded to the library');

  const picture = toPicture({ ...image, focalX, focalY });
  await saveArtwork(context, { ...facts, id, subject: subject === '' ? null : subject, picture });
}

/** The picture's file stays, because a bulletin may show it among its blocks. */
export async function removeArtwork({ db }: Context, id: string): Promise<void> {
  try {
    await db.deleteFrom('artworks').where('id', '=', id).execute();
  } catch (error) {
    const isCover = error instanceof pg.DatabaseError && error.code === foreignKeyViolation;
    if (!isCover) throw error;

    throw new Refusal('conflict', 'This is the cover of a bulletin, so it can only be replaced');
  }
}
