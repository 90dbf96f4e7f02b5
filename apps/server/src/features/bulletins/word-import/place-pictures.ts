import { posix } from 'node:path';
import type { Block } from '@parish/contract';
import { wordLimits, type ImportReport } from '@parish/contract/office';
import { Refusal } from '../../../refusal';
import type { WordFile } from './word-file';

/** Decodes a picture and gives the address that shows it, or refuses it. */
export type AddressOf = (picture: Uint8Array) => Promise<string>;

/** Gives each image block its address. One that cannot be shown is left out and reported. */
export async function placePictures(file: WordFile, written: Block[], addressOf: AddressOf) {
  const images = written.filter(({ type }) => type === 'image');
  if (images.length > wordLimits.pictures) {
    throw new Refusal('too_large', `The document has more than ${wordLimits.pictures} pictures.`);
  }

  const blocks: Block[] = [];
  const skipped: ImportReport['skipped'] = [];

  for (const block of written) {
    if (block.type !== 'image') {
      blocks.push(block);
      continue;
    }

    try {
      blocks.push({ ...block, imageUrl: await addressOf(pictureAt(file, block.imageUrl)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      const reason = block.description ? `“${block.description}”: ${error.message}` : error.message;
      skipped.push({ row: images.indexOf(block) + 1, reason });
    }
  }
  return { blocks, skipped };
}

function pictureAt(file: WordFile, path = ''): Uint8Array {
  const remedy = 'Save it as a PNG or JPEG, and add it as a photo.';

  const bytes = file.get(path);
  if (!bytes) {
    const message = `It is a chart, an embedded file or a link to a picture. ${remedy}`;
    throw new Refusal('bad_image', message);
  }

  const format = posix.extname(path).slice(1).toUpperCase();
  if (['EMF', 'WMF', 'BMP', 'TIF', 'TIFF'].includes(format)) {
    throw new Refusal('bad_image', `The app cannot show ${format} pictures. ${remedy}`);
  }
  return bytes;
}
