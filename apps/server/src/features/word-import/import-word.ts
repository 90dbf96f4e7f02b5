import type { Block } from '@parish/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { createBulletin } from '../bulletins/edit-bulletins';
import { storeImage } from '../images/store-image';
import { checkPictures } from './check-pictures';
import { readEdition } from './read-edition';
import { openWordFile } from './word-file';

/** Everything that can refuse a file happens here, before anything is stored. */
async function prepare(bytes: Buffer) {
  const file = await openWordFile(bytes);
  const edition = readEdition(file);
  const { readable, skipped } = await checkPictures(file, edition.blocks);

  const blocks = edition.blocks.filter((block) => block.type !== 'image' || readable.has(block));
  if (blocks.length === 0 && edition.title === '') {
    throw new Refusal('bad_input', 'The document has no text, and no picture that can be shown.');
  }

  return { readable, report: { ...edition, blocks, added: blocks.length, updated: 0, skipped } };
}

export async function previewWord(bytes: Buffer) {
  const { readable, report } = await prepare(bytes);
  const blocks = report.blocks.map((block) => ({
    ...block,
    imageUrl: readable.get(block)?.previewUrl,
  }));

  return { ...report, blocks, bulletinId: null };
}

export async function importWord(context: Context, parishId: string, bytes: Buffer, id?: string) {
  const { readable, report } = await prepare(bytes);
  const { title, editionDate } = report;

  const draft = await context.db.transaction().execute(async (db) => {
    const transaction = { ...context, db };
    const blocks: Block[] = [];

    for (const block of report.blocks) {
      const source = readable.get(block);
      const picture = source && (await storeImage(transaction, parishId, source.bytes));
      blocks.push({ ...block, imageUrl: picture?.url });
    }
    return createBulletin(transaction, parishId, {
      id,
      title,
      editionDate,
      coverArtId: null,
      blocks,
    });
  });

  return { ...report, blocks: draft.blocks, bulletinId: draft.id };
}
