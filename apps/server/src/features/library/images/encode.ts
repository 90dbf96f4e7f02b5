import { limits, widestImage } from '@parish/contract';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal } from '../../../refusal';

export interface Pixels {
  rgba: Uint8Array;
  width: number;
  height: number;
}

const formats = ['jpeg', 'png', 'webp', 'gif'];
const previewWidth = 400;

// No picture is decoded twice in a row, so libvips's cache would only hold memory.
sharp.cache(false);

/** Reads only the header, so that a small file with a vast canvas is never decoded. */
export async function checkHeader(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) refuseAsUnreadable();

  const { format, width, height, isProgressive } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (!formats.includes(format)) refuseAsUnreadable();

  if (width * height > limits.imageMegapixels * 1_000_000) {
    const message = `The picture has more than ${limits.imageMegapixels} megapixels`;
    throw new Refusal('too_many_pixels', message);
  }

  // Such a picture cannot be decoded a few lines at a time, so all of it is held in memory.
  const most = limits.progressiveImageMegapixels;
  if (isProgressive && width * height > most * 1_000_000) {
    const message = `A progressive or interlaced picture can have ${most} megapixels at most`;
    throw new Refusal('too_many_pixels', message);
  }
}

/** The copy that we keep: upright, in sRGB, and with none of the file's tags, such as GPS. */
export async function encodeMaster(bytes: Uint8Array) {
  const { data, info } = await decode(bytes, widestImage)
    // Optimised coding would hold the whole picture in memory.
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
  const small = sharp(data).resize(100, 100, { fit: 'inside' });

  return {
    jpeg: data,
    width: info.width,
    height: info.height,
    thumbhash: await thumbhashOf(small),
  };
}

/** It is cheaper than `encodeMaster`, since a PDF may give hundreds of pictures. */
export async function encodeDrawing({ rgba, width, height }: Pixels) {
  const drawing = () => sharp(rgba, { raw: { width, height, channels: 4 } });

  const jpeg = await drawing()
    .removeAlpha()
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer();
  const sample = drawing().resize(48, 48, { fit: 'inside', kernel: 'nearest' });

  return { jpeg, width, height, thumbhash: await thumbhashOf(sample) };
}

export function encodeVariant(
  master: Uint8Array,
  width: number,
  format: 'webp' | 'jpeg',
): Promise<Buffer> {
  return sharp(master).resize({ width, withoutEnlargement: true }).toFormat(format).toBuffer();
}

export function encodePreview(bytes: Uint8Array): Promise<Buffer> {
  return decode(bytes, previewWidth).webp().toBuffer().catch(refuseAsUnreadable);
}

function decode(bytes: Uint8Array, width: number) {
  // Many cameras write JPEGs that draw a warning and yet are whole.
  const fitted = sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize({ width, height: width * 2, fit: 'inside', withoutEnlargement: true });

  // A black logo on a transparent background would be invisible in dark mode.
  return fitted.flatten({ background: 'white' });
}

async function thumbhashOf(small: Sharp): Promise<string> {
  const { data, info } = await small.ensureAlpha().raw().toBuffer({ resolveWithObject: true });

  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function refuseAsUnreadable(): never {
  throw new Refusal('bad_image', 'The file is damaged, or is not a JPEG, PNG, WebP or GIF picture');
}
