import { z } from 'zod';
import { Id } from './fields';
import { Picture } from './images';

const ArtKind = z.enum(['art', 'photo']);
export type ArtKind = z.infer<typeof ArtKind>;

export const ArtQuery = z.object({ kind: ArtKind.default('art') });

export const Artwork = z.object({
  id: Id,
  title: z.string(),
  artist: z.string(),
  season: z.string().nullable(),
  /** What it shows and what it suits: "Annunciation; Hail Mary". */
  subject: z.string().nullable(),
  /** The whole line to print under it. */
  credit: z.string(),
  imageUrl: z.string(),
  picture: Picture,
});
export type Artwork = z.infer<typeof Artwork>;

export const Artworks = z.object({ artworks: z.array(Artwork) });
