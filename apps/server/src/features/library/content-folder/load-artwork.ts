import { isDeepStrictEqual } from 'node:util';
import type { Picture } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import type { LoadedArtworks } from '../../../db/tables';
import { getArtwork } from '../art/edit-library';
import { hasArtwork, type NewArtwork, saveArtwork } from '../art/library';

const textFields = ['title', 'artist', 'credit', 'season', 'subject'] as const;
const editableFields = [...textFields, 'picture'] as const;

/**
 * Saves a content folder's artwork, except what the publisher has changed or removed since the last
 * load. Resolves to a remark if anything was held back. Call it within `changeLibrary`.
 */
export async function loadArtwork(transaction: Context, incoming: NewArtwork) {
  const { db } = transaction;
  const lastLoaded = await db
    .selectFrom('loadedArtworks')
    .selectAll()
    .where('id', '=', incoming.id)
    .executeTakeFirst();
  await recordLoad(db, incoming);

  if (await hasArtwork(db, incoming.id)) return updateArtwork(transaction, incoming, lastLoaded);

  const wasRemoved = lastLoaded !== undefined || (await takeRemovedPicture(db, incoming.picture));
  if (wasRemoved) return 'left out, as it was removed in the office';

  await saveArtwork(transaction, incoming);
  return undefined;
}

async function updateArtwork(
  transaction: Context,
  incoming: NewArtwork,
  lastLoaded: LoadedArtworks | undefined,
) {
  const current = await getArtwork(transaction, incoming.id);

  // 0.1.0 recorded no loads. If it saved an artwork more than once, any difference may be an edit.
  const unedited = lastLoaded ?? recordOf(current.version === 1 ? current : incoming);
  const edited = textFields.filter((field) => current[field] !== unedited[field]);
  const merged: NewArtwork = {
    ...incoming,
    ...Object.fromEntries(edited.map((field) => [field, current[field]])),
    kind: current.kind,
    picture: mergePicture(unedited, current.picture, incoming.picture),
  };

  // A needless save would raise the version, and so refuse an editor who has it open.
  if (differences(merged, current).length > 0) await saveArtwork(transaction, merged);

  const kept = differences(merged, incoming);
  return kept.length > 0 ? `kept the office's ${kept.join(', ')}` : undefined;
}

function mergePicture(unedited: LoadedArtworks, current: Picture, incoming: Picture): Picture {
  if (current.id !== unedited.imageId) return current;

  const { focalX, focalY } = current;
  const isMoved = focalX !== unedited.focalX || focalY !== unedited.focalY;

  return isMoved ? { ...incoming, focalX, focalY } : incoming;
}

function differences(one: NewArtwork, other: NewArtwork): string[] {
  return editableFields.filter((field) => !isDeepStrictEqual(one[field], other[field]));
}

function recordOf({ id, title, artist, credit, season, subject, picture }: NewArtwork) {
  const { id: imageId, focalX, focalY } = picture;

  return { id, title, artist, credit, season, subject, imageId, focalX, focalY };
}

async function recordLoad(db: Database, artwork: NewArtwork): Promise<void> {
  const record = recordOf(artwork);

  await db
    .insertInto('loadedArtworks')
    .values(record)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(record))
    .execute();
}

/** An artwork that was removed before loads were recorded is known only by the picture it left. */
async function takeRemovedPicture(db: Database, { id }: Picture): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('removedPictures')
    .where('imageId', '=', id)
    .executeTakeFirst();

  return numDeletedRows > 0;
}
