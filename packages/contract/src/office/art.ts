import { seasons } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { ArtQuery } from '../art';
import { Id, requiredText } from '../fields';
import { limits } from '../limits';

export const ArtworkEdit = ArtQuery.extend({
  title: requiredText(limits.titleLength),
  artist: requiredText(limits.titleLength),
  credit: requiredText(limits.descriptionLength),
  season: z.enum(seasons).nullable(),
  subject: z.string().trim().max(limits.descriptionLength),
  /** A picture that was uploaded to the library. */
  imageId: Id,
  focalX: z.number().min(0).max(1),
  focalY: z.number().min(0).max(1),
});
export type ArtworkEdit = z.infer<typeof ArtworkEdit>;
