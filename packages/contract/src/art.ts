import type { Season } from '@parish/liturgy/vocabulary';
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

// Palm Sunday's edition also covers the Triduum, and the last of Advent often covers Christmas.
const nearestSeason: Record<Season, Season> = {
  advent: 'christmas',
  christmas: 'advent',
  lent: 'triduum',
  triduum: 'easter',
  easter: 'triduum',
  ordinary: 'ordinary',
};

/** The season's own art, then its neighbour's, then the rest. */
export function artForSeason(artworks: Artwork[], season: Season): Artwork[] {
  function rank(artwork: Artwork) {
    if (artwork.season === season) return 0;

    return artwork.season === nearestSeason[season] ? 1 : 2;
  }

  return [...artworks].sort((a, b) => rank(a) - rank(b));
}
