import { z } from 'zod';
import { Artwork } from './art';
import { Block, NewBlocks } from './blocks';
import { BulletinPage, NewPages } from './bulletin-pages';
import { Id, LocalDate } from './fields';
import { limits } from './limits';
import { Instant } from './replies';
import { WallTime } from './wall-time';

export const BulletinSummary = z.object({
  id: Id,
  parishId: Id,
  parishName: z.string(),
  /** Only a draft can have an empty title, or no date or cover. */
  title: z.string(),
  editionDate: LocalDate.nullable(),
  coverArtId: Id.nullable(),
  cover: Artwork.nullable(),
  status: z.enum(['draft', 'published']),
  publishedAt: Instant.nullable(),
  /** True once members have been told of it. They are never told twice. */
  announced: z.boolean(),
  /** For a draft that will be published at a time on the parish's clock, and perhaps emailed then. */
  schedule: z.object({ publishAt: WallTime, email: z.boolean() }).nullable().default(null),
  /** The id of the sent message that emailed it. It is never emailed twice. */
  emailId: Id.nullable().default(null),
  updatedAt: Instant,
  /** Goes up at each save, publishing and withdrawal. */
  version: z.number().int(),
});
export type BulletinSummary = z.infer<typeof BulletinSummary>;

export const Bulletins = z.object({
  bulletins: z.array(BulletinSummary),
  nextCursor: z.string().nullable(),
});
export type Bulletins = z.infer<typeof Bulletins>;

export const Bulletin = BulletinSummary.extend({
  blocks: z.array(Block),
  /** Empty unless it came from a PDF. */
  pages: z.array(BulletinPage).default([]),
});
export type Bulletin = z.infer<typeof Bulletin>;

const Title = z.string().trim().max(limits.titleLength);

const EditionDate = LocalDate.refine(
  (date) => date >= '1900' && date < '2200',
  'must be in the years 1900 to 2199',
);

export const NewBulletin = z.object({
  /** Made by the sender, so that a repeated request makes no second draft. */
  id: z.uuid('must be a UUID').optional(),
  title: Title.default(''),
  editionDate: EditionDate.nullable().default(null),
  coverArtId: Id.nullable().default(null),
  blocks: NewBlocks.default([]),
  pages: NewPages.optional(),
});
export type NewBulletin = z.input<typeof NewBulletin>;

/** It has no defaults: a field that was forgotten must not wipe what is there. */
export const BulletinEdit = z.object({
  title: Title,
  editionDate: EditionDate.nullable(),
  coverArtId: Id.nullable(),
  blocks: NewBlocks,
  /** If it is absent, the pages stay as they are. */
  pages: NewPages.optional(),
  /** The version that was edited. If it is no longer the latest, the edit is refused. */
  version: z.int32(),
});
export type BulletinEdit = z.input<typeof BulletinEdit>;

export const Publishing = z.object({
  /** With a version, nobody publishes a colleague's changes unseen. */
  version: z.int32().optional(),
  /** Whether to email it to the parish's list, once. If absent, a scheduled edition keeps its choice. */
  email: z.boolean().optional(),
  /** Without a time, it is published now. */
  publishAt: WallTime.nullish(),
});
export type Publishing = z.infer<typeof Publishing>;

/** Whether a request to publish would find nothing left to do. */
export function isPublishedAs(
  { status, schedule, emailId }: BulletinSummary,
  { publishAt, email = false }: Publishing,
): boolean {
  if (!publishAt) return status === 'published' && (!email || emailId !== null);

  return status === 'published' || (schedule?.publishAt === publishAt && schedule.email === email);
}
