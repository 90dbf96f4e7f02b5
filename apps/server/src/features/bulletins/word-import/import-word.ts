import { imagePath } from '@parish/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import {
  hasMaster,
  type PreparedImage,
  prepareImage,
  previewImage,
  putMaster,
  recordImage,
} from '../../library/images/store-image';
import type { Author } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { createBulletin } from '../editions/edit-bulletins';
import { checkMayFit, fitBlocks } from './fit-blocks';
import { guessMasthead, withoutMasthead } from './masthead';
import { type AddressOf, placePictures } from './place-pictures';
import { readDocument } from './read-document';
import { toBlocks } from './to-blocks';
import { openWordFile, type WordFile } from './word-file';

export async function previewWord(context: Context, parishId: string, bytes: Buffer) {
  const parish = await getParish(context, parishId);
  const report = await readWord(bytes, parish.name, previewImage);

  return { ...report, bulletinId: null };
}

export async function importWord(
  context: Context,
  author: Author,
  parishId: string,
  bytes: Buffer,
  id?: string,
) {
  const parish = await getParish(context, parishId);

  // Reading can take long, so it is done before the transaction takes a connection.
  const images = new Map<string, PreparedImage>();
  const report = await readWord(bytes, parish.name, async (picture) => {
    const image = await prepareImage(parishId, picture);
    images.set(image.id, image);
    return imagePath(image.id);
  });

  const { title, editionDate, blocks } = report;
  const edition = { id, title, editionDate, coverArtId: null, blocks };

  return inTransaction(context, async (transaction) => {
    for (const image of images.values()) await recordImage(transaction, image);
    const draft = await createBulletin(transaction, author, parishId, edition);

    // The files are written last, since a rollback would not delete them.
    for (const image of images.values()) {
      if (!(await hasMaster(transaction, image.id))) await putMaster(transaction, image);
    }

    return { ...report, blocks: draft.blocks, bulletinId: draft.id };
  });
}

async function readWord(bytes: Buffer, parishName: string, addressOf: AddressOf) {
  const file = await openWordFile(bytes);
  const edition = readEdition(file, parishName);
  const { blocks, skipped } = await placePictures(file, edition.blocks, addressOf);

  if (blocks.length === 0 && edition.title === '') {
    throw new Refusal('bad_input', 'The document has no text, and no picture that can be shown.');
  }
  return { ...edition, blocks, added: blocks.length, updated: 0, skipped };
}

export function readEdition(file: WordFile, parishName: string) {
  const pieces = readDocument(file);
  checkMayFit(pieces);

  const masthead = guessMasthead(pieces, parishName);
  const blocks = fitBlocks(toBlocks(withoutMasthead(pieces, masthead)));

  return { title: masthead.title, editionDate: masthead.editionDate, blocks };
}
