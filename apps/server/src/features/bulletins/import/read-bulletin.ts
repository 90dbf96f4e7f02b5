// These run in a reader process.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { imagePath } from '@parish/contract';
import type { ReportProgress } from '../../../files/incoming-file';
import {
  type ImageRecord,
  prepareDrawing,
  type PreparedImage,
  prepareImage,
  previewDrawing,
  previewImage,
} from '../../library/images/prepare-image';
import { isPdf } from '../../library/pdf/is-pdf';
import type { AddressOfDrawing } from '../pdf/read-page';
import type { IssuingParish } from '../pieces/masthead';
import type { AddressOf } from '../word/place-pictures';
import { readWord } from '../word/read-word';

export interface Destination {
  parishId: string;
  /** Each picture's JPEG is written here under its id as soon as it is made, to keep it out of memory. */
  folder: string;
}

export async function readBulletin(
  bytes: Buffer,
  parish: IssuingParish,
  { parishId, folder }: Destination,
  reportProgress: ReportProgress,
) {
  const images = new Map<string, ImageRecord>();

  async function handOn({ jpeg, ...image }: PreparedImage) {
    await writeFile(join(folder, image.id), jpeg);
    images.set(image.id, image);

    return imagePath(image.id);
  }

  const report = await readReport(bytes, parish, {
    addressOf: async (picture) => handOn(await prepareImage(picture, parishId)),
    addressOfDrawing: async (pixels, words) =>
      handOn(await prepareDrawing(pixels, words, parishId)),
    reportProgress,
  });

  return { report, images: [...images.values()] };
}

/** Its pictures are small copies within the report. */
export function readBulletinPreview(bytes: Buffer, parish: IssuingParish) {
  return readReport(bytes, parish, {
    addressOf: previewImage,
    addressOfDrawing: previewDrawing,
    reportProgress: () => undefined,
  });
}

interface Output {
  addressOf: AddressOf;
  addressOfDrawing: AddressOfDrawing;
  reportProgress: ReportProgress;
}

async function readReport(bytes: Buffer, parish: IssuingParish, output: Output) {
  if (!isPdf(bytes)) return { ...(await readWord(bytes, parish, output.addressOf)), pages: [] };

  // PDF.js is large, so a Word document does not wait for it.
  const { readPdf } = await import('../pdf/read-pdf');

  return readPdf(bytes, parish, output.addressOfDrawing, output.reportProgress);
}
