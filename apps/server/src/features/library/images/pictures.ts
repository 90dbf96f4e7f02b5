import { imagePath, type Picture } from '@parish/contract';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';

export const pictureColumns = ['id', 'width', 'height', 'thumbhash', 'focalX', 'focalY'] as const;

export function toPicture(row: Omit<Picture, 'url'>): Picture {
  return { ...row, url: imagePath(row.id) };
}

/** Those that are this parish's uploads or the library's. None is deleted until the transaction ends. */
export async function findUsablePictures(db: Database, parishId: string, ids: string[]) {
  const rows = await db
    .selectFrom('images')
    .select(pictureColumns)
    .where('id', '=', anyOf(ids))
    .where((image) => image('parishId', '=', parishId).or('parishId', 'is', null))
    .forKeyShare()
    .execute();

  return rows.map(toPicture);
}
