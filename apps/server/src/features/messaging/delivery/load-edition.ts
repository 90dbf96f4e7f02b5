import type { Block } from '@parish/contract';
import { sql, type NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../context';
import { selectArt, toArtwork } from '../../library/art/library';
import { withCurrentTimes } from '../../schedule/bulletin-schedules/calendar-rows';

export type MailedEdition = NonNullable<Awaited<ReturnType<typeof loadEdition>>>;

/** A published edition as it now stands, so that the copies still to go have its corrections. */
export async function loadEdition(context: Context, messageId: string) {
  const { db } = context;
  const cover = selectArt(db).where('artworks.id', '=', sql<string>`bulletins.cover_art_id`);
  const pageUrls = sql<string[]>`jsonb_path_query_array(pages, '$[*].imageUrl')`;

  const row = await db
    .selectFrom('messages')
    .innerJoin('bulletins', 'bulletins.id', 'messages.bulletinId')
    .select(['bulletins.id', 'bulletins.title', 'editionDate', jsonObjectFrom(cover).as('cover')])
    .select(['bulletins.parishId', sql<Block[]>`blocks`.as('blocks'), pageUrls.as('pageUrls')])
    .where('messages.id', '=', messageId)
    .where('publishedAt', 'is not', null)
    .$narrowType<{ editionDate: NotNull; cover: NotNull }>()
    .executeTakeFirst();
  if (!row) return undefined;

  return { ...row, cover: toArtwork(row.cover), blocks: await withCurrentTimes(context, row) };
}
