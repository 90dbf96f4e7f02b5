import { z } from 'zod';
import { Id } from './fields';

/** In pixels. Only a PDF's page that lies on its side is wider, for the sake of its small print. */
export const widestImage = 1920;
export const longestImageSide = 3840;

/** The only widths in which the server keeps a picture. It enlarges none. */
const imageWidths = [160, 320, 640, 960, 1280, widestImage, longestImageSide];

export const Picture = z.object({
  id: Id,
  /** A path on the server, with no host, so that a saved reply outlives a change of address. */
  url: z.string(),
  width: z.number().int(),
  height: z.number().int(),
  /** The blurred placeholder, in base64. */
  thumbhash: z.string(),
  /** What a crop should keep, from 0 to 1 across and down. It works as CSS's `object-position`. */
  focalX: z.number(),
  focalY: z.number(),
});
export type Picture = z.infer<typeof Picture>;

export const ImageQuery = z.object({
  width: z
    .string()
    .regex(/^[1-9]\d{0,4}$/, 'must be a whole number of pixels')
    .transform(Number)
    .default(widestImage),
  /** JPEG is for email, since some mail programs cannot show WebP. */
  format: z.enum(['webp', 'jpeg']).default('webp'),
});

/** The narrowest kept width that is sharp when shown this many pixels wide. */
export function imageWidthFor(pixels: number): number {
  return imageWidths.find((width) => width >= pixels) ?? longestImageSide;
}

export function imagePath(id: string): string {
  return `/v1/images/${id}`;
}

/** The id within a picture's path or full address. */
export function imageIdIn(url: string): string | undefined {
  return /\/v1\/images\/([\w-]+)(\?width=\d+)?$/.exec(url)?.[1];
}
