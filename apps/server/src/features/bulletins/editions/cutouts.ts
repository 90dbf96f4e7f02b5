// A photo that was cut from a PDF's page is also seen on the picture of that page.
import type { Bulletin } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** For a draft that has just been imported, while each photo is still among its page's blocks. */
export async function recordCutouts(db: Database, { blocks, pages }: Bulletin): Promise<void> {
  for (const page of pages) {
    const own =
      page.shownAs === 'text'
        ? blocks.filter((block) => block.page === page.number)
        : page.setAside;
    const cutoutIds = own.flatMap(({ picture }) => picture?.id ?? []);

    await db.updateTable('images').set({ cutoutIds }).where('id', '=', page.picture.id).execute();
  }
}

/** The ids of the pages' pictures on which any of these photos is seen. */
export async function findPagePicturesShowing(
  db: Database,
  parishId: string,
  photoIds: string[],
): Promise<string[]> {
  const pictures = await db
    .selectFrom('images')
    .select('id')
    .where('parishId', '=', parishId)
    .where('cutoutIds', '&&', sql.val(photoIds))
    .execute();

  return pictures.map(({ id }) => id);
}
