import { limits } from '@parish/contract';
import { Refusal } from '../../../refusal';
import {
  prepareDrawing,
  type PreparedImage,
  prepareImage,
} from '../../library/images/prepare-image';
import { drawPage } from '../../library/pdf/draw-page';
import { isPdf } from '../../library/pdf/is-pdf';
import { pageWords } from '../../library/pdf/page-words';
import { readPages } from '../../library/pdf/read-pages';

/** A flyer's pictures, ready to store. It runs in a reader process. */
export async function readFlyer(bytes: Buffer, parishId: string): Promise<PreparedImage[]> {
  if (!isPdf(bytes)) return [await readPicture(bytes, parishId)];

  return readPages(bytes, limits.flyerPages, async (page) =>
    prepareDrawing(await drawPage(page), pageWords(page), parishId),
  );
}

async function readPicture(bytes: Buffer, parishId: string): Promise<PreparedImage> {
  try {
    return await prepareImage(bytes, parishId);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'bad_image') throw error;

    throw new Refusal(
      'bad_image',
      'The file is damaged, or is not a PDF or a JPEG, PNG, WebP or GIF picture. Save it as a PDF.',
    );
  }
}
