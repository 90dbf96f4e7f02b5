import { z } from 'zod';
import { Id } from './fields';

/** The only widths, in pixels, in which the server keeps a picture. */
const imageWidths = [160, 320, 640, 960, 1280, 1920] as const;

export const widestImage = Math.max(...imageWidths);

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
});

/** The narrowest kept width that is sharp when shown this many pixels wide. */
export function imageWidthFor(pixels: number): number {
  return imageWidths.find((width) => width >= pixels) ?? widestImage;
}

export function imagePath(id: string): string {
  return `/v1/images/${id}`;
}

/** The id within a picture's path or full address. */
export function imageIdIn(url: string): string | undefined {
  return /\/v1\/images\/([\w-]+)(\?width=\d+)?$/.exec(url)?.[1];
}
