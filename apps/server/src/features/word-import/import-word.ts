import type { Context } from '../../context';
import { inTransaction } from '../../db/in-transaction';
import { Refusal } from '../../refusal';
import { createBulletin } from '../bulletins/edit-bulletins';
import { previewImage, storeImage } from '../images/store-image';
import { getParish } from '../parishes/get-parish';
import { placePictures, type AddressOf } from './place-pictures';
import { readEdition } from './read-edition';
import { openWordFile } from './word-file';

export async function previewWord(context: Context, parishId: string, bytes: Buffer) {
  const parish = await getParish(context, parishId);
  const report = await readWord(bytes, parish.name, previewImage);

  return { ...report, bulletinId: null };
}

export function importWord(context: Context, parishId: string, bytes: Buffer, id?: string) {
  return inTransaction(context, async (transaction) => {
    const parish = await getParish(transaction, parishId);
    const report = await readWord(bytes, parish.name, async (picture) => {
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
async function readWord(bytes: Buffer, parishName: string, addressOf: AddressOf) {
  const file = await openWordFile(bytes);
  const edition = readEdition(file, parishName);
  const { blocks, skipped } = await placePictures(file, edition.blocks, addressOf);

  if (blocks.length === 0 && edition.title === '') {
    throw new Refusal('bad_input', 'The document has no text, and no picture that can be shown.');
  }
  return { ...edition, blocks, added: blocks.length, updated: 0, skipped };
}
