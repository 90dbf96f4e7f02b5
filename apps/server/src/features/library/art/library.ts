import { type ArtKind, type Artwork, limits, type Picture } from '@parish/contract';
import { type InferResult, sql } from 'kysely';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import type { Database } from '../../../db/database';
import { countRows } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { toPicture } from '../images/pictures';

export interface NewArtwork extends Omit<Artwork, 'imageUrl' | 'picture'> {
  kind: ArtKind;
  /** A stored library picture, with the focal point that it should have. */
  picture: Picture;
}

export function selectArt(db: Database) {
  return db
    .selectFrom('artworks')
    .innerJoin('images', 'images.id', 'artworks.imageId')
    .select(['artworks.id', 'artworks.title', 'artist', 'season', 'subject', 'credit'])
    .select(['imageId', 'width', 'height', 'thumbhash', 'focalX', 'focalY']);
}

export function toArtwork(row: InferResult<ReturnType<typeof selectArt>>[number]): Artwork {
  const { imageId, width, height, thumbhash, focalX, focalY, ...facts } = row;
  const picture = toPicture({ id: imageId, width, height, thumbhash, focalX, focalY });

  return { ...facts, imageUrl: picture.url, picture };
}

export async function listArt({ db }: Context, kind: ArtKind): Promise<Artwork[]> {
  const rows = await selectArt(db).where('kind', '=', kind).orderBy('artworks.id').execute();

  return rows.map(toArtwork);
}

export async function hasArtwork(db: Database, id: string): Promise<boolean> {
  return (await countRows(db.selectFrom('artworks').where('id', '=', id))) > 0;
}

/** Runs a change under the library's lock, so that its limit and versions hold. */
export function changeLibrary<Result>(
  context: Context,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (transaction) => {
    await takeAdvisoryLock(transaction.db, 'art library');

    return change(transaction);
  });
}

/** Adds an artwork, or replaces the one that has its id. Call it within `changeLibrary`. */
export async function saveArtwork({ db }: Context, { picture, ...facts }: NewArtwork) {
  const { id: imageId, focalX, focalY } = picture;
  const row = { ...facts, imageId };

  await checkRoom(db, facts);

  await db.updateTable('images').set({ focalX, focalY }).where('id', '=', imageId).execute();
  await db
    .insertInto('artworks')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ ...row, version: sql`artworks.version + 1` }),
    )
    .execute();
}

async function checkRoom(db: Database, { id, kind }: Pick<NewArtwork, 'id' | 'kind'>) {
  const others = db.selectFrom('artworks').where('kind', '=', kind).where('id', '!=', id);

  if ((await countRows(others)) >= limits.artworksPerKind) {
    const things = kind === 'art' ? 'paintings' : 'photographs';
    throw new Refusal('conflict', `The library holds ${limits.artworksPerKind} ${things} at most`);
  }
}
