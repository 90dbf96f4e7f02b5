import { createHash } from 'node:crypto';
import { checkHeader, encodeDrawing, encodeMaster, encodePreview, type Pixels } from './encode';

export type PreparedImage = Awaited<ReturnType<typeof prepareImage>>;
export type ImageRecord = Omit<PreparedImage, 'jpeg'>;

/** The slow part of storing a picture. It needs no database connection, and stores nothing. */
export async function prepareImage(bytes: Uint8Array, parishId: string | null) {
  await checkHeader(bytes);
  const { jpeg, ...facts } = await encodeMaster(bytes);

  return { id: imageIdFor(parishId, bytes), parishId, jpeg, facts, words: '' };
}

/** The same for a picture that we drew, such as a PDF's page, with the words that it shows. */
export async function prepareDrawing(
  pixels: Pixels,
  words: string,
  parishId: string,
): Promise<PreparedImage> {
  const { jpeg, ...facts } = await encodeDrawing(pixels);

  return { id: imageIdFor(parishId, jpeg), parishId, jpeg, facts, words };
}

/** A small copy as a `data:` address. It refuses what `prepareImage` would. */
export async function previewImage(bytes: Uint8Array): Promise<string> {
  await checkHeader(bytes);
  const small = await encodePreview(bytes);

  return `data:image/webp;base64,${small.toString('base64')}`;
}

export async function previewDrawing(pixels: Pixels): Promise<string> {
  const { jpeg } = await encodeDrawing(pixels);

  return previewImage(jpeg);
}

// The id is a hash of the content, so an address never shows another picture.
export function imageIdFor(parishId: string | null, bytes: Uint8Array): string {
  const owner = parishId ?? 'library';

  return createHash('sha256').update(owner).update(bytes).digest('hex').slice(0, 32);
}
