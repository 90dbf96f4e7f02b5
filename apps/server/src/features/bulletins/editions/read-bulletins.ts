import {
  type Block,
  type Bulletin,
  type BulletinPage,
  type Bulletins,
  type BulletinSummary,
  type PageQuery,
  pagesForReaders,
} from '@parish/contract';
import { type InferResult, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { rowsPerPage, toPage } from '../../../db/paging';
import { Refusal } from '../../../refusal';
import { selectArt, toArtwork } from '../../library/art/library';
import { getParish } from '../../parishes/details/get-parish';
import { withCurrentTimes } from '../../schedule/bulletin-schedules/calendar-rows';

type Listing = PageQuery & { withDrafts: boolean };
type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

const byDate = [sql`edition_date`, sql`number`];
const draftsThenByDate = [
  sql`published_at is null`,
  sql`coalesce(edition_date, 'infinity')`,
  sql`number`,
];

export function noSuchBulletin(): Refusal {
  return new Refusal('not_found', 'There is no such bulletin');
}

/** It finds drafts too. The route decides who may see one. */
export async function getBulletin({ db }: Context, id: string): Promise<Bulletin> {
  const row = await selectSummaries(db)
    .select([sql<Block[]>`blocks`.as('blocks'), sql<BulletinPage[]>`pages`.as('pages')])
    .where('bulletins.id', '=', id)
    .executeTakeFirstOrThrow(noSuchBulletin);

  return { ...toSummary(row), blocks: row.blocks, pages: row.pages };
}

export async function getStaffBulletin(
  context: Context,
  parishId: string,
  id: string,
): Promise<Bulletin> {
  const bulletin = await getBulletin(context, id);
  if (bulletin.parishId !== parishId) throw noSuchBulletin();

  return bulletin;
}

export async function isPublished(db: Database, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('bulletins')
    .select('publishedAt')
    .where('id', '=', id)
    .executeTakeFirst();

  return Boolean(row?.publishedAt);
}

export async function getPublishedBulletin(context: Context, id: string): Promise<Bulletin> {
  const bulletin = await getBulletin(context, id);
  if (bulletin.status !== 'published') throw noSuchBulletin();

  const blocks = await withCurrentTimes(context, bulletin);
  return { ...bulletin, blocks, pages: pagesForReaders(bulletin) };
}

export async function listBulletins(
  context: Context,
  parishId: string,
  listing: Listing,
): Promise<Bulletins> {
  const found = await selectPage(context.db, parishId, listing).execute();
  const { rows, nextCursor } = toPage(found);

  // An unknown parish is refused, where a parish with no bulletin gets an empty list.
  if (rows.length === 0) await getParish(context, parishId);

  return { bulletins: rows.map(toSummary), nextCursor };
}

export async function findLatestBulletin({ db }: Context, parishId: string) {
  const row = await selectPage(db, parishId, { withDrafts: false }).limit(1).executeTakeFirst();

  return row && toSummary(row);
}

function selectPage(db: Database, parishId: string, { cursor, withDrafts }: Listing) {
  const keys = withDrafts ? draftsThenByDate : byDate;
  let query = selectSummaries(db).where('bulletins.parishId', '=', parishId).limit(rowsPerPage);

  for (const key of keys) query = query.orderBy(key, 'desc');

  if (!withDrafts) query = query.where('publishedAt', 'is not', null);
  if (cursor) {
    const place = sql.join(keys);
    const placeOfCursor = sql`(select ${place} from bulletins where number = ${Number(cursor)})`;
    query = query.where(sql`(${place})`, '<', placeOfCursor);
  }

  return query;
}

function selectSummaries(db: Database) {
  const cover = selectArt(db).where('artworks.id', '=', sql<string>`bulletins.cover_art_id`);
  const email = db
    .selectFrom('messages')
    .select('messages.id')
    .where('bulletinId', '=', sql<string>`bulletins.id`)
    .where('kind', '=', 'bulletin_email');

  return db
    .selectFrom('bulletins')
    .innerJoin('parishes', 'parishes.id', 'bulletins.parishId')
    .select([
      'bulletins.id',
      'number',
      'parishId',
      'parishes.name as parishName',
      'title',
      'editionDate',
      'coverArtId',
      jsonObjectFrom(cover).as('cover'),
      'publishedAt',
      'announced',
      'publishAt',
      'emailWhenDue',
      email.as('emailId'),
      'bulletins.updatedAt',
      'bulletins.version',
    ]);
}

function toSummary({ publishAt, emailWhenDue, ...row }: SummaryRow): BulletinSummary {
  return {
    ...row,
    cover: row.cover && toArtwork(row.cover),
    status: row.publishedAt ? 'published' : 'draft',
    publishedAt: row.publishedAt?.toISOString() ?? null,
    schedule: publishAt ? { publishAt, email: emailWhenDue } : null,
    updatedAt: row.updatedAt.toISOString(),
  };
}
