import { Block, type Bulletin, type Edition } from '@parish/contract';
import { z } from 'zod';

/** The key stays with a block while it is edited and moved. The server never keeps it. */
const DraftBlock = Block.extend({ key: z.string() });
export type DraftBlock = z.infer<typeof DraftBlock>;

const Written = z.object({
  title: z.string(),
  editionDate: z.string().nullable(),
  coverArtId: z.string().nullable(),
  blocks: z.array(DraftBlock),
});

export const EditionDraft = Written.extend({
  /** What the server held when these changes began. */
  base: Written.extend({ version: z.number() }),
  /** True once a colleague's changes have been mixed with unsaved ones. */
  isMerged: z.boolean(),
});
export type EditionDraft = z.infer<typeof EditionDraft>;

export function draftOf(bulletin: Bulletin): EditionDraft {
  const { title, editionDate, coverArtId, version } = bulletin;
  const blocks = bulletin.blocks.map((block, index) => ({ ...block, key: `${version}.${index}` }));
  const written = { title, editionDate, coverArtId, blocks };

  return { ...written, base: { ...written, version }, isMerged: false };
}

function contentOf({ type, title, text, rows, imageUrl, description }: Block) {
  const cells = rows?.map(({ label, value }) => [label, value]);

  return JSON.stringify([type, title, text, cells, imageUrl, description]);
}

export function isSameBlock(a: Block, b: Block) {
  return contentOf(a) === contentOf(b);
}

export function isSameEdition(a: Edition, b: Edition) {
  return (
    a.title.trim() === b.title.trim() &&
    a.editionDate === b.editionDate &&
    a.coverArtId === b.coverArtId &&
    a.blocks.map(contentOf).join() === b.blocks.map(contentOf).join()
  );
}

export function hasChanges(draft: EditionDraft) {
  return !isSameEdition(draft, draft.base);
}

/** The base for further changes, once the server holds this draft. Its blocks keep their keys. */
export function baseAfterSaving(sent: EditionDraft, { version }: Bulletin): EditionDraft['base'] {
  const { title, editionDate, coverArtId, blocks } = sent;

  return { title, editionDate, coverArtId, blocks, version };
}

/** One's own withdrawal must not be taken for a colleague's change, nor hide one. */
export function baseAfterWithdrawing(base: EditionDraft['base'], { version }: Bulletin) {
  const isOnlyChange = version === base.version + 1;

  return isOnlyChange ? { ...base, version } : base;
}
