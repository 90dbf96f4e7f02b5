import type { Block } from '@parish/contract';
import { wordLimits, type ImportReport } from '@parish/contract/office';
import { Refusal } from '../../../refusal';

/** Decodes a picture and gives the address that shows it, or refuses it. */
export type AddressOf = (picture: Uint8Array) => Promise<string>;

/** Gives the bytes of a drawing's `part`, or refuses it. */
export type PictureAt = (part: string | undefined) => Uint8Array;

/** Gives each image block its address. One that cannot be shown is left out and reported. */
export async function placePictures(written: Block[], pictureAt: PictureAt, addressOf: AddressOf) {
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
      blocks.push({ ...block, imageUrl: await addressOf(pictureAt(block.imageUrl)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      const reason = block.description ? `“${block.description}”: ${error.message}` : error.message;
      skipped.push({ row: images.indexOf(block) + 1, reason });
    }
  }
  return { blocks, skipped };
}
