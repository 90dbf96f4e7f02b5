import { posix } from 'node:path';
import type { Block } from '@parish/contract';
import { wordLimits, type ImportReport } from '@parish/contract/office';
import { Refusal } from '../../refusal';
import { previewImage } from '../images/store-image';
import type { WordFile } from './word-file';

/** Decodes each image block's picture and stores none. Those that cannot be shown are reported. */
export async function checkPictures(file: WordFile, blocks: Block[]) {
  const images = blocks.filter(({ type }) => type === 'image');
  if (images.length > wordLimits.pictures) {
    throw new Refusal('too_large', `The document has more than ${wordLimits.pictures} pictures.`);
  }

  const readable = new Map<Block, { bytes: Uint8Array; previewUrl: string }>();
  const skipped: ImportReport['skipped'] = [];

  for (const [index, image] of images.entries()) {
    try {
      const bytes = pictureAt(file, image.imageUrl);
      readable.set(image, { bytes, previewUrl: await previewImage(bytes) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      const reason = image.description ? `“${image.description}”: ${error.message}` : error.message;
      skipped.push({ row: index + 1, reason });
    }
  }
  return { readable, skipped };
}

function pictureAt(file: WordFile, path = ''): Uint8Array {
  const remedy = 'Save it as a PNG or JPEG, and add it as a photo.';
  const bytes = file.get(path);
  if (!bytes)
    throw new Refusal(
      'bad_image',
      `It is a chart, an embedded file or a link to a picture. ${remedy}`,
    );

  const format = posix.extname(path).slice(1).toUpperCase();
  if (['EMF', 'WMF', 'BMP', 'TIF', 'TIFF'].includes(format)) {
    throw new Refusal('bad_image', `The app cannot show ${format} pictures. ${remedy}`);
  }
  return bytes;
}
