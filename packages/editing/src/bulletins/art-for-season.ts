import type { Artwork } from '@parish/contract';
import type { Season } from '@parish/liturgy/vocabulary';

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
