import type { PageQuery } from '@parish/contract';
import type { Uploads } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { pictureColumns, toPicture } from '../../library/images/pictures';
import { flyerTitles } from '../../messaging/flyers/flyer-uses';

const pageSize = 24;

const oneWithImage = sql`jsonb_build_array(
  jsonb_build_object('picture', jsonb_build_object('id', images.id))
)`;

/** For a query of both `bulletins` and `images`. What a page has set aside counts too. */
export const showsImage = sql<boolean>`(
  bulletins.blocks @> ${oneWithImage}
  or bulletins.pages @> ${oneWithImage}
  or bulletins.pages @> jsonb_build_array(jsonb_build_object('setAside', ${oneWithImage}))
)`;

const editionTitles = sql<string[]>`array(
  select title from bulletins
  where bulletins.parish_id = images.parish_id and ${showsImage}
  order by number desc
)`;

const isParishPhoto = sql<boolean>`exists (select from parishes where photo_id = images.id)`;

/** Newest first, with those that nothing shows. The cursor counts the uploads already listed. */
export async function listUploads(
  { db }: Context,
  parishId: string,
  { cursor }: PageQuery,
): Promise<Uploads> {
  const offset = Number(cursor ?? 0);
  const page = db
    .selectFrom('images')
    .selectAll()
    .where('parishId', '=', parishId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .offset(offset)
    .limit(pageSize + 1);

  // The page is chosen first, or the editions would be searched for each skipped upload too.
  const rows = await db
    .selectFrom(page.as('images'))
    .select([
      ...pictureColumns,
      'createdAt',
      editionTitles.as('editions'),
      flyerTitles.as('messages'),
      isParishPhoto.as('isPhoto'),
    ])
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

  return {
    uploads: rows
      .slice(0, pageSize)
      .map(({ createdAt, editions, messages, isPhoto, ...picture }) => ({
        picture: toPicture(picture),
        uploadedAt: createdAt.toISOString(),
        editionTitles: editions,
        messageTitles: messages,
        isParishPhoto: isPhoto,
      })),
    nextCursor: rows.length > pageSize ? String(offset + pageSize) : null,
  };
}
