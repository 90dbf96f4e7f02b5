import type { Context } from '../../context';
import { inTransaction } from '../../db/in-transaction';
import { Refusal } from '../../refusal';
import { createBulletin } from '../bulletins/edit-bulletins';
import { previewImage, storeImage } from '../images/store-image';
import { placePictures, type AddressOf } from './place-pictures';
import { readEdition } from './read-edition';
import { openWordFile } from './word-file';

export async function previewWord(bytes: Buffer) {
  const report = await readWord(bytes, previewImage);

  return { ...report, bulletinId: null };
}

export function importWord(context: Context, parishId: string, bytes: Buffer, id?: string) {
  return inTransaction(context, async (transaction) => {
    const report = await readWord(bytes, async (picture) => {
      const { url } = await storeImage(transaction, parishId, picture);
      return url;
    });

    const { title, editionDate, blocks } = report;
    const edition = { id, title, editionDate, coverArtId: null, blocks };
    const draft = await createBulletin(transaction, parishId, edition);

    return { ...report, blocks: draft.blocks, bulletinId: draft.id };
  });
}

/** A file that is refused has had no picture stored. */
async function readWord(bytes: Buffer, addressOf: AddressOf) {
  const file = await openWordFile(bytes);
  const edition = readEdition(file);
  const { blocks, skipped } = await placePictures(file, edition.blocks, addressOf);

  if (blocks.length === 0 && edition.title === '') {
    throw new Refusal('bad_input', 'The document has no text, and no picture that can be shown.');
  }
  return { ...edition, blocks, added: blocks.length, updated: 0, skipped };
}
