import { z } from 'zod';
import { Picture } from './images';

/** A flyer is one picture, or one for each page of a PDF. */
export const FlyerPage = Picture.extend({
  /** The words on a PDF's page, for those who cannot see it. Empty for a photo or a scan. */
  description: z.string(),
});
export type FlyerPage = z.infer<typeof FlyerPage>;

export const Flyer = z.object({ pages: z.array(FlyerPage) });
export type Flyer = z.infer<typeof Flyer>;
