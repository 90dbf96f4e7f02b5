import { Block } from '../blocks';
import { Bulletin, NewBulletin } from '../bulletins';
import { Id } from '../fields';
import { ImportQuery, ImportReport } from './imports';

export const wordLimits = {
  megabytes: 40,
  unpackedMegabytes: 100,
  markupMegabytes: 10,
  markupTags: 200_000,
  pictures: 90,
} as const;

export const WordImportQuery = ImportQuery.extend({ id: NewBulletin.shape.id });

/** `added` counts blocks. What is skipped is a picture, numbered by its place among the pictures. */
export const WordImportReport = ImportReport.extend({
  /** Null in a preview, whose pictures are not stored and have `data:` addresses. */
  bulletinId: Id.nullable(),
  title: Bulletin.shape.title,
  editionDate: Bulletin.shape.editionDate,
  blocks: Block.array(),
});
