import { posix } from 'node:path';
import { shorten } from '@parish/presentation';
import { Refusal } from '../../../refusal';
import type { IssuingParish } from '../pieces/masthead';
import { toEdition } from '../pieces/to-edition';
import { type AddressOf, placePictures } from './place-pictures';
import { readDocument } from './read-document';
import { openWordFile, type WordFile } from './word-file';

// How much struck-out text the report lists.
const mostPassages = 50;
const longestPassage = 200;

export async function readWord(bytes: Buffer, parish: IssuingParish, addressOf: AddressOf) {
  const file = await openWordFile(bytes);
  const edition = readEdition(file, parish);
  const { blocks, skipped } = await placePictures(
    edition.blocks,
    (path) => pictureAt(file, path),
    addressOf,
  );

  if (blocks.length === 0 && edition.title === '') {
    throw new Refusal('bad_input', 'The document has no text, and no picture that can be shown.');
  }
  return { ...edition, blocks, added: blocks.length, updated: 0, skipped };
}

export function readEdition(file: WordFile, parish: IssuingParish) {
  const { pieces, struckOut } = readDocument(file);
  const listed = struckOut.slice(0, mostPassages).map((text) => shorten(text, longestPassage));

  return { ...toEdition(pieces, parish), struckOut: listed };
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
