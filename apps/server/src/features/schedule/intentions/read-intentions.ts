import { type Intention, limits, massKeyOf } from '@parish/contract';
import type { IntentionWeek } from '@parish/contract/office';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { getParish } from '../../parishes/details/get-parish';
import { loadIntentionTexts, loadMasses } from '../events/masses';
import { type Span, spanOfDates } from '../events/span';
import { nameOfDay } from '../special-days/names';

export function selectIntentions(db: Database, parishId: string) {
  return db
    .selectFrom('massIntentions')
    .leftJoin('churches', 'churches.id', 'churchId')
    .select(['massIntentions.id', 'text', 'eventId', 'originalStart', 'start', 'title', 'waiting'])
    .select(['churchId', 'churches.name as churchName'])
    .where('massIntentions.parishId', '=', parishId);
}

export async function loadMassesWithIntentions(db: Database, parishId: string, span: Span) {
  const masses = await loadMasses(db, parishId, span);
  const texts = await loadIntentionTexts(db, [parishId], span);

  return masses.map((mass) => ({ ...mass, intention: texts.get(massKeyOf(mass)) }));
}

export async function getIntentionWeek(
  context: Context,
  parishId: string,
  firstDate: string,
): Promise<IntentionWeek> {
  const { calendarRegion } = await getParish(context, parishId);
  const lastDate = addDays(firstDate, 6);
  const span = spanOfDates(firstDate, lastDate);

  const masses = await loadMassesWithIntentions(context.db, parishId, span);
  const intentions = await selectIntentions(context.db, parishId)
    .where(({ between }) => between('start', span.first, span.last))
    .orderBy('start')
    .execute();
  const massKeys = new Set(masses.map(massKeyOf));
  const withoutMass = intentions.filter((intention) => !massKeys.has(massKeyOf(intention)));

  return {
    days: datesBetween(firstDate, lastDate).map((date) => ({
      date,
      celebration: nameOfDay(date, calendarRegion, 'en'),
      masses: masses.filter(({ localDate }) => localDate === date),
      withoutMass: withoutMass.filter(({ start }) => start.startsWith(date)),
    })),
  };
}

/** Those that have each of the words, whatever their case and accents. The latest come first. */
export function findIntentions(
  { db }: Context,
  parishId: string,
  words: string,
): Promise<Intention[]> {
  const has = (word: string) =>
    sql<boolean>`strpos(lower(unaccent(text)), lower(unaccent(${word}))) > 0`;

  return selectIntentions(db, parishId)
    .where(({ and }) => and(words.split(/\s+/).map(has)))
    .orderBy('start', 'desc')
    .limit(limits.listedIntentions)
    .execute();
}
