import { z } from 'zod';
import { Block } from '../blocks';
import { Bulletin, NewBulletin } from '../bulletins';
import { Id } from '../fields';
import { ImportQuery, ImportReport } from './imports';

/** For a PDF and a Word document alike. */
export const bulletinFileMegabytes = 40;

export const wordLimits = {
  unpackedMegabytes: 100,
  markupMegabytes: 10,
  markupTags: 200_000,
  pictures: 90,
} as const;

export const BulletinImportQuery = ImportQuery.extend({ id: NewBulletin.shape.id });

/** `added` counts blocks. A PDF's pages come with the draft. */
export const BulletinImportReport = ImportReport.extend({
  /** Null in a preview, whose pictures are not stored and have `data:` addresses. */
  bulletinId: Id.nullable(),
  /** Empty and null if the file states none. The draft then has the coming Sunday and its name. */
  title: Bulletin.shape.title,
  editionDate: Bulletin.shape.editionDate,
  blocks: Block.array(),
  /** Words that a Word document strikes out, which are left out of the draft. */
  struckOut: z.array(z.string()).optional(),
});
export type BulletinImportReport = z.infer<typeof BulletinImportReport>;

export const BulletinImportProgress = z.object({
  /** Null until the PDF has been opened, once the import has ended, and for a Word document. */
  progress: z.object({ pagesRead: z.number().int(), pageCount: z.number().int() }).nullable(),
});
export type BulletinImportProgress = z.infer<typeof BulletinImportProgress>;
