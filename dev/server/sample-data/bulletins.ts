import type { Artwork, Parish } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays, daysBetween, sundayOnOrBefore } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '@parish/server/context';
import { createBulletin } from '@parish/server/features/bulletins/editions/edit-bulletins';
import { publishBulletin } from '@parish/server/features/bulletins/editions/publish-bulletin';
import { publishDueBulletins } from '@parish/server/features/bulletins/editions/publish-due';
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

/**
 * Publishes whichever of the last five Sundays' editions are missing, so that one is always current.
 * A parish with staff also has the next one scheduled.
 */
export async function addSampleBulletins(context: Context): Promise<void> {
  const { db, clock } = context;
  const library = await listArt(context, 'art');
  const withoutPush = { ...context, pushSender: undefined };
  await publishDueBulletins(withoutPush);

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

    const staff = await db
      .selectFrom('grants')
      .select('userId')
      .where('parishId', '=', parish.id)
      .executeTakeFirst();

    for (const sunday of staff ? [...sundays, addDays(latest, 7)] : sundays) {
      if (editions.some(({ editionDate }) => editionDate === sunday)) continue;

      const draft = await addDraft(context, { parish, language, library }, sunday);
      const publishAt = sunday > latest ? `${addDays(sunday, -2)}T06:00` : null;
      if (draft) await publishBulletin(withoutPush, staff ?? noAuthor, draft.id, { publishAt });
    }
  }
}

async function addDraft(
  context: Context,
  { parish, language, library }: { parish: Parish; language: Language; library: Artwork[] },
  sunday: string,
) {
  // The name's length keeps neighbouring parishes out of step.
  const turn = daysBetween('2000-01-02', sunday) / 7 + parish.name.length;
  const day = calendarDay(sunday, parish.calendarRegion, language);
  const [cover, inside] = fittingArt(library, parish, sunday, turn);
  if (!day || !cover) return undefined;

  const week = { parishIds: [parish.id], from: sunday, to: addDays(sunday, 6) };
  const occurrences = await listOccurrences(context, week);
  const artwork = inside ?? cover;

  return createBulletin(context, noAuthor, parish.id, {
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
