import type { Artwork } from '@parish/contract';
import { daysBetween } from '@parish/liturgy/dates';
import type { CalendarDay, Season } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { listArt } from '../art/library';

/** A photograph with no season is matched to one by the time of day in its file name. */
const lightOf: Record<Season, string> = {
  advent: 'night',
  christmas: 'night',
  lent: 'dusk',
  triduum: 'dusk',
  easter: 'dawn',
  ordinary: 'day',
};

/** Rotates daily through the best-suited pictures. It uses paintings where no photograph suits. */
export async function seasonalPhoto(
  context: Context,
  { date, season }: CalendarDay,
): Promise<Artwork | null> {
  const photos = await listArt(context, 'photo');
  const paintings = await listArt(context, 'art');
  const forAnySeason = photos.filter((photo) => photo.season === null);

  const bestSuited = [
    photos.filter((photo) => photo.season === season),
    forAnySeason.filter(({ id }) => id.split('-').includes(lightOf[season])),
    forAnySeason,
    paintings.filter((painting) => painting.season === season),
  ].find((pictures) => pictures.length > 0);

  return bestSuited?.at(daysBetween('1970-01-01', date) % bestSuited.length) ?? null;
}
