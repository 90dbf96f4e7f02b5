import { z } from 'zod';
import { BulletinSummary, Publishing } from '../bulletins';
import { Id } from '../fields';
import { limits } from '../limits';

export const BulletinCopying = z.object({
  parishIds: z.array(Id).min(1).max(limits.bulletinCopies),
  /** With a version, nobody copies a colleague's changes unseen. */
  version: Publishing.shape.version,
  /** If it is absent, the copies are drafts. */
  publishing: Publishing.omit({ version: true }).optional(),
});
export type BulletinCopying = z.infer<typeof BulletinCopying>;

const BulletinCopy = BulletinSummary.extend({
  /** The parish already had this edition, and to replace it would have undone something there. */
  wasLeftAlone: z.boolean(),
});
export type BulletinCopy = z.infer<typeof BulletinCopy>;

export const BulletinCopies = z.object({ copies: z.array(BulletinCopy) });
