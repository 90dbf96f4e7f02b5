import { imagePath } from '@parish/contract';
import { Refusal } from '../../../refusal';
import { type PreparedImage, prepareImage, previewImage } from '../../library/images/prepare-image';
import { checkMayFit, fitBlocks } from './fit-blocks';
import { guessMasthead, withoutMasthead } from './masthead';
import { type AddressOf, placePictures } from './place-pictures';
import { readDocument } from './read-document';
import { toBlocks } from './to-blocks';
import { openWordFile, type WordFile } from './word-file';

/** Its pictures are small copies within the report. */
export function readWordPreview(bytes: Buffer, parishName: string) {
  return readReport(bytes, parishName, previewImage);
}

/** Its pictures come beside the report, ready to be stored. */
export async function readWord(bytes: Buffer, parishName: string, parishId: string) {
  const images = new Map<string, PreparedImage>();

  const report = await readReport(bytes, parishName, async (picture) => {
    const image = await prepareImage(picture, parishId);
    images.set(image.id, image);
    return imagePath(image.id);
  });

  return { report, images: [...images.values()] };
}

async function readReport(bytes: Buffer, parishName: string, addressOf: AddressOf) {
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
