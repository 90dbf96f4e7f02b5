import type { ParishPhoto } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';

/** Sets, replaces or removes a parish's photograph, in a transaction that has locked the parish. */
export async function setPhoto(
  { db, clock }: Context,
  parishId: string,
  photo: ParishPhoto | null,
): Promise<void> {
  // The retention period of the one that it had starts now.
  await db
    .updateTable('images')
    .set({ lastUsedAt: clock.now() })
    .where('id', '=', db.selectFrom('parishes').select('photoId').where('id', '=', parishId))
    .execute();

  if (photo) {
    await db
      .updateTable('images')
      .set({ focalX: photo.focalX, focalY: photo.focalY })
      .where('id', '=', photo.id)
      .where('parishId', '=', parishId)
      .returning('id')
      .executeTakeFirstOrThrow(
        () =>
          new Refusal(
            'unknown_picture',
            'The photograph is not among this parish’s pictures. Upload it again.',
          ),
      );
  }

  await db
    .updateTable('parishes')
    .set({ photoId: photo?.id ?? null })
    .where('id', '=', parishId)
    .execute();
}

/** The new version tells a form that is still open that the photograph has gone. */
export async function removeIfPhoto(db: Database, parishId: string, imageId: string) {
  await db
    .updateTable('parishes')
    .set((parish) => ({ photoId: null, version: parish('version', '+', 1) }))
    .where('id', '=', parishId)
    .where('photoId', '=', imageId)
    .execute();
}

export async function isParishPhoto(db: Database, imageId: string): Promise<boolean> {
  const parish = await db
    .selectFrom('parishes')
    .select('id')
    .where('photoId', '=', imageId)
    .executeTakeFirst();

  return parish !== undefined;
}
