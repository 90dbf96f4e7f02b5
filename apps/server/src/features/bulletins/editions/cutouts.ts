// A photo that was cut from a PDF's page is also seen on the picture of that page.
import { type Block, type Bulletin, type Edition, imagePath } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { pictureIdsOf } from './check-edition';

export interface TakenDown {
  imageId: string;
  /** The pictures of the pages that it is seen on. */
  pageIds: string[];
}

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

/** A page that was shown as its picture, and loses that for a photo on it, is shown as its text. */
export function withoutPicture({ blocks, pages }: Bulletin, { imageId, pageIds }: TakenDown) {
  const lostPages = pages.filter(({ picture }) => pageIds.includes(picture.id));
  const orItsText = (block: Block) =>
    lostPages.find(({ imageUrl }) => imageUrl === block.imageUrl)?.setAside ?? block;

  // The whole block goes, since its caption may name who is in the picture.
  const goneUrls = [imageId, ...pageIds].map(imagePath);
  const stays = ({ imageUrl = '' }) => !goneUrls.includes(imageUrl);

  return { blocks: blocks.flatMap(orItsText).filter(stays), pages: pages.filter(stays) };
}

/** A correction that removes a photo from a page's text removes the picture of that page too. */
export async function withoutPagesOfRemovedPhotos(
  db: Database,
  saved: Bulletin,
  correction: Edition,
): Promise<Edition> {
  const keptIds = pictureIdsOf(correction);
  const removedIds = pictureIdsOf(saved).filter((id) => !keptIds.includes(id));
  const pageUrls = (await findPagePicturesShowing(db, saved.parishId, removedIds)).map(imagePath);

  const pages = correction.pages?.filter(
    ({ shownAs, imageUrl }) => shownAs === 'picture' || !pageUrls.includes(imageUrl),
  );
  return { ...correction, pages };
}
