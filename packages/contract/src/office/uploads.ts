import { z } from 'zod';
import { Picture } from '../images';
import { Instant } from '../replies';

export const Upload = z.object({
  picture: Picture,
  uploadedAt: Instant,
  /** Of the drafts and published editions that show it, newest first. */
  editionTitles: z.array(z.string()),
  /** Of the messages, sent or not, whose flyer it is in. */
  messageTitles: z.array(z.string()),
  isParishPhoto: z.boolean(),
});
export type Upload = z.infer<typeof Upload>;

export const Uploads = z.object({ uploads: z.array(Upload), nextCursor: z.string().nullable() });
export type Uploads = z.infer<typeof Uploads>;
