import type { Artwork, Devotional, SaintOfDay } from '@parish/contract';
import { daysBetween } from '@parish/liturgy/dates';
import type { CalendarDay, Season } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { listArt, selectArt, toArtwork } from '../art/library';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { getReadings, type Reader } from '../readings/get-readings';
import { loadSaints } from '../saints/saints-of-day';
import { paintingOfDay } from './painting-of-day';
import { scriptureLine } from './scripture-line';
import { listDevotionals } from './written-devotionals';

export async function getDevotional(
  context: Context,
  date: string,
  reader: Reader,
): Promise<Devotional> {
  const day = getCalendarDay(date, reader.region, reader.language);

  // A date begins first in Kiritimati, at UTC+14.
  const beginsSomewhere = new Date(`${date}T00:00:00+14:00`);
  if (context.clock.now() < beginsSomewhere) {
    throw new Refusal('not_found', 'This day has not begun yet');
  }

  const [[written], saintsOn, paintings] = await Promise.all([
    listDevotionals(context, { from: date, to: date }),
    loadSaints(context.db, [date], reader),
    listArt(context, 'art'),
  ]);
  const saints = saintsOn(date);
  const painting = paintingOfDay(paintings, getCalendarDay(date, reader.region, 'en'));

  if (!written) {
    const start = await startingPoint(context, date, reader);

    return { ...start, reflection: reflectionFrom(saints, start.theme), saints, painting };
  }

  const translated = written[reader.language];
  const photo =
    written.photoId === null
      ? await seasonalPhoto(context, day)
      : await chosenPhoto(context, written.photoId);

  return {
    date,
    celebration: day.celebrations[0].title,
    language: translated ? reader.language : 'en',
    ...(translated ?? written.en),
    photoUrl: photo?.imageUrl ?? null,
    photo,
    saints,
    painting,
  };
}

/** A paragraph for each. One that the theme does not name begins with its title. */
function reflectionFrom(saints: SaintOfDay[], theme: string): string {
  return saints
    .map(({ title, text }) => (title === theme ? text : `${title}. ${text}`))
    .join('\n\n');
}

/** The default line and picture, which the publisher edits and an unwritten day shows. */
export async function startingPoint(
  context: Context,
  date: string,
  reader: Reader,
): Promise<Devotional> {
  const day = getCalendarDay(date, reader.region, reader.language);
  const celebration = day.celebrations[0].title;
  const { sets } = await getReadings(context, date, reader);
  const photo = await seasonalPhoto(context, day);

  return {
    date,
    celebration,
    language: reader.language,
    theme: celebration,
    ...scriptureLine(sets[0]?.readings ?? []),
    reflection: '',
    photoUrl: photo?.imageUrl ?? null,
    photo,
  };
}

async function chosenPhoto({ db }: Context, id: string) {
  return toArtwork(await selectArt(db).where('artworks.id', '=', id).executeTakeFirstOrThrow());
}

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
async function seasonalPhoto(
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
