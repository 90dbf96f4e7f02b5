import type { Artwork, Parish } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays, daysBetween, sundayOnOrBefore } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '@parish/server/context';
import { createBulletin } from '@parish/server/features/bulletins/editions/edit-bulletins';
import { publishBulletin } from '@parish/server/features/bulletins/editions/publish-bulletin';
import { listArt } from '@parish/server/features/library/art/library';
import { getParish } from '@parish/server/features/parishes/details/get-parish';
import { listOccurrences } from '@parish/server/features/schedule/events/list-occurrences';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { rotated, sampleBlocks } from './bulletin-blocks';

// The other parishes have none, which shows the empty state.
const languageByParish: Record<string, Language> = {
  'St. Mary of the Prairie': 'en',
  'Nuestra Señora del Camino': 'es',
  'St. Brendan the Navigator': 'en',
  'St. Bede the Venerable': 'en',
};

/** Publishes whichever of the last five Sundays' editions are missing, so that one is always current. */
export async function addSampleBulletins(context: Context): Promise<void> {
  const { db, clock } = context;
  const library = await listArt(context, 'art');

  // An edition comes out on the Friday before its Sunday.
  const latest = sundayOnOrBefore(addDays(clock.now().toISOString().slice(0, 10), 2));
  const sundays = [4, 3, 2, 1, 0].map((weeksAgo) => addDays(latest, -7 * weeksAgo));

  for (const [name, language] of Object.entries(languageByParish)) {
    const found = await db
      .selectFrom('parishes')
      .select('id')
      .where('name', '=', name)
      .executeTakeFirst();
    if (!found) continue;

    const parish = await getParish(context, found.id);
    const editions = await db
      .selectFrom('bulletins')
      .select('editionDate')
      .where('parishId', '=', parish.id)
      .execute();

    for (const sunday of sundays) {
      const exists = editions.some(({ editionDate }) => editionDate === sunday);
      if (!exists) await addEdition(context, { parish, language, library }, sunday);
    }
  }
}

async function addEdition(
  context: Context,
  { parish, language, library }: { parish: Parish; language: Language; library: Artwork[] },
  sunday: string,
) {
  // The name's length keeps neighbouring parishes out of step.
  const turn = daysBetween('2000-01-02', sunday) / 7 + parish.name.length;
  const day = calendarDay(sunday, parish.calendarRegion, language);
  const [cover, inside] = fittingArt(library, parish, sunday, turn);
  if (!day || !cover) return;

  const week = { parishIds: [parish.id], from: sunday, to: addDays(sunday, 6) };
  const occurrences = await listOccurrences(context, week);
  const artwork = inside ?? cover;

  const { id } = await createBulletin(context, noAuthor, parish.id, {
    title: day.celebrations[0].title,
    editionDate: sunday,
    coverArtId: cover.id,
    blocks: sampleBlocks({
      parish,
      language,
      season: day.season,
      sunday,
      occurrences,
      artwork,
      turn,
    }),
  });
  await publishBulletin({ ...context, pushSender: undefined }, noAuthor, id);
}

/** Art whose subject is the day's feast, then the rest of its season's. */
function fittingArt(library: Artwork[], parish: Parish, date: string, turn: number): Artwork[] {
  const day = calendarDay(date, parish.calendarRegion, 'en');
  if (!day) return [];

  const ofSeason = library.filter(({ season }) => season === day.season);
  const ofFeast = ofSeason.filter(({ subject }) =>
    subject?.split('; ').some((feast) => day.celebrations[0].title.includes(feast)),
  );

  return [...new Set([...ofFeast, ...rotated(ofSeason, turn)])];
}
