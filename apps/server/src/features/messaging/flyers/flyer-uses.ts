import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** For a query of `images`: the titles of the drafts and messages whose flyer it is in. */
export const flyerTitles = sql<string[]>`array(
  select title from message_drafts where parish_id = images.parish_id and images.id = any(flyer)
  union
  select title from flyer_pages join messages on messages.id = message_id where image_id = images.id
  order by title
)`;

export async function isInFlyer(db: Database, imageId: string): Promise<boolean> {
  const { titles } = await db
    .selectFrom('images')
    .select(flyerTitles.as('titles'))
    .where('id', '=', imageId)
    .executeTakeFirstOrThrow();

  return titles.length > 0;
}

/** A sent message needs no such step, since its pages are deleted with their picture. */
export async function removeFromDraftFlyers(db: Database, parishId: string, imageId: string) {
  await db
    .updateTable('messageDrafts')
    .set({ flyer: sql`array_remove(flyer, ${imageId})`, version: sql`version + 1` })
    .where('parishId', '=', parishId)
    .where(sql<boolean>`${imageId} = any(flyer)`)
    .execute();
}
