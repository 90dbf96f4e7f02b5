import { type FlyerPage, imagePath } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { Refusal } from '../../../refusal';

/** For a query of `images`. */
const asFlyerPage = sql<FlyerPage>`json_build_object(
  'id', images.id,
  'url', ${imagePath('')} || images.id,
  'width', images.width,
  'height', images.height,
  'thumbhash', images.thumbhash,
  'focalX', images.focal_x,
  'focalY', images.focal_y,
  'description', images.words
)`;

/** For a query of `messages`. */
export const flyerOfMessage = sql<FlyerPage[]>`(
  select coalesce(json_agg(${asFlyerPage} order by flyer_pages.position), '[]')
  from flyer_pages join images on images.id = flyer_pages.image_id
  where flyer_pages.message_id = messages.id
)`;

/** The pages, if all are this parish's uploads. None is deleted until the transaction ends. */
export async function checkFlyer(
  db: Database,
  parishId: string,
  ids: string[],
): Promise<FlyerPage[]> {
  const uploads = await db
    .selectFrom('images')
    .select(asFlyerPage.as('page'))
    .where('id', '=', anyOf(ids))
    .where('parishId', '=', parishId)
    .orderBy('id')
    .forKeyShare()
    .execute();

  return ids.map((id) => {
    const upload = uploads.find(({ page }) => page.id === id);
    if (upload) return upload.page;

    throw new Refusal(
      'unknown_picture',
      "The flyer has been taken down, or is not this parish's. Remove it, or add it again.",
    );
  });
}

export async function attachFlyer(db: Database, messageId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;

  await db
    .insertInto('flyerPages')
    .values(ids.map((imageId, position) => ({ messageId, position, imageId })))
    .execute();
}
