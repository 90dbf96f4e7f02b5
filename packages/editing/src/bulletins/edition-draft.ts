import {
  Block,
  BulletinPage,
  limits,
  type Bulletin,
  type Edition,
  type ScheduleRow,
  type WrittenPage,
} from '@parish/contract';
import { z } from 'zod';

/** The key stays with a block while it is edited and moved. The server never keeps it. */
export const DraftBlock = Block.extend({ key: z.string() });
export type DraftBlock = z.infer<typeof DraftBlock>;

const Written = z.object({
  title: z.string(),
  editionDate: z.string().nullable(),
  coverArtId: z.string().nullable(),
  blocks: z.array(DraftBlock),
  pages: z.array(BulletinPage).default([]),
});
type Written = z.infer<typeof Written>;

export const EditionDraft = Written.extend({
  /** Says where the work belongs once the server's draft has been deleted. */
  parishId: z.string().optional(),
  /** The id that the work is saved under if the server's draft has been deleted. */
  spareId: z.string().optional(),
  /** What the server held when these changes began. */
  base: Written.extend({ version: z.number() }),
  /** What has been sent since then, any of which the server may hold if its reply was lost. */
  tries: z.array(Written).default([]),
  /** True once a colleague's changes have been mixed with unsaved ones. */
  isMerged: z.boolean(),
});
export type EditionDraft = z.infer<typeof EditionDraft>;

export function writtenOf({ title, editionDate, coverArtId, blocks, pages }: Written): Written {
  return { title, editionDate, coverArtId, blocks, pages };
}

export function draftOf(bulletin: Bulletin): EditionDraft {
  const { parishId, version } = bulletin;
  const blocks = bulletin.blocks.map((block, index) => ({ ...block, key: `${version}.${index}` }));
  const written = writtenOf({ ...bulletin, blocks });

  return { ...written, parishId, base: { ...written, version }, tries: [], isMerged: false };
}

export function hasChanges(draft: EditionDraft): boolean {
  return !isSameEdition(draft, draft.base);
}

export function isEditionFull({ blocks }: EditionDraft): boolean {
  return blocks.length >= limits.bulletinBlocks;
}

/** The base or the try that says the same as `edition`. With none, a colleague has changed it. */
export function findOwnVersion({ base, tries }: EditionDraft, edition: Edition) {
  return [base, ...tries].find((own) => isSameEdition(own, edition));
}

/** The draft as it is about to be sent. */
export function withTry(draft: EditionDraft, newId: () => string) {
  const tries = findOwnVersion(draft, draft) ? draft.tries : [...draft.tries, writtenOf(draft)];

  return { ...draft, tries, spareId: draft.spareId ?? newId(), isMerged: false };
}

/** The draft once `sent` has been saved. The server drops a page whose photo has been taken down. */
export function afterSave(draft: EditionDraft, sent: Written, saved: Bulletin): EditionDraft {
  const isKept = (page: BulletinPage) => saved.pages.some(({ number }) => number === page.number);
  const base = { ...writtenOf(sent), pages: sent.pages.filter(isKept), version: saved.version };

  return { ...draft, pages: draft.pages.filter(isKept), base, tries: [] };
}

export function isSameEdition(a: Edition, b: Edition): boolean {
  return (
    a.title.trim() === b.title.trim() &&
    a.editionDate === b.editionDate &&
    a.coverArtId === b.coverArtId &&
    isSameList(isSameBlock, a.blocks, b.blocks) &&
    isSameList(isSamePage, a.pages, b.pages)
  );
}

export function isSamePage(a: WrittenPage, b: WrittenPage): boolean {
  return (
    a.number === b.number &&
    a.shownAs === b.shownAs &&
    isSameList(isSameBlock, a.setAside, b.setAside)
  );
}

const plainFields = ['type', 'title', 'text', 'imageUrl', 'description', 'page'] as const;

export function isSameBlock(a: Block, b: Block): boolean {
  return (
    plainFields.every((field) => a[field] === b[field]) &&
    a.week?.firstDay === b.week?.firstDay &&
    isSameList(isSameRow, a.rows, b.rows)
  );
}

function isSameRow(a: ScheduleRow, b: ScheduleRow): boolean {
  return a.label === b.label && a.value === b.value;
}

function isSameList<Item>(isSame: (a: Item, b: Item) => boolean, a: Item[] = [], b: Item[] = []) {
  if (a.length !== b.length) return false;

  return a.every((item, index) => b[index] !== undefined && isSame(item, b[index]));
}
