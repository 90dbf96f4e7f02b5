import { addMinutes, limits, type NearbyOccurrence, type NearbyQuery } from '@parish/contract';
import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../../db/database';
import { detailsOf, toOccurrence } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import type { Span } from '../events/span';
import type { Area } from './areas';
import { mayRunPast, mayStartWithin } from './candidates';
import { categoryToLoad, countsAs } from './good-friday';
import { comingDays, comingOccasion } from './period';
import { stretchesOf } from './stretches';

interface Search extends Pick<NearbyQuery, 'category' | 'language' | 'days' | 'occasion'> {
  after: Date;
  enough: number;
}

const longestEventMinutes = limits.eventLengthDays * 24 * 60;

/** An area's soonest occurrences, in no set order. It looks no further once it has enough. */
export async function findSoonest(db: Database, area: Area, search: Search) {
  const { after, category, days, occasion, enough } = search;

  const period = occasion ? comingOccasion(area, after, occasion) : comingDays(area, after, days);
  if (!period) return [];

  const load = async (span: Span, candidates: Expression<SqlBool>) => {
    const all = await loadOccurrences(db, area, span, candidates);

    return all.filter((each) => period.includes(each) && isWanted(each, search));
  };

  let found: NearbyOccurrence[] = [];

  if (category === undefined || welcomesLatecomers(category)) {
    const { first } = period.span;
    const before = { first: addMinutes(first, -longestEventMinutes), last: addMinutes(first, -1) };
    found = await load(before, mayRunPast(before, category));
  }

  for (const stretch of await stretchesOf(db, area.parishIds, period.span, search)) {
    if (found.length >= enough) break;

    const candidates = mayStartWithin(stretch, categoryToLoad(category, stretch));
    found = found.concat(await load(stretch, candidates));
  }

  return found.map((each) => ({ ...each, countsFor: period.countsFor }));
}

async function loadOccurrences(
  db: Database,
  { parishIds, churches, sites }: Area,
  span: Span,
  candidates: Expression<SqlBool>,
): Promise<NearbyOccurrence[]> {
  const slots = await loadSlots(db, parishIds, span, candidates);

  return slots.flatMap(({ event, slot }) => {
    const site = sites.get(detailsOf(event, slot).churchId ?? event.parishId);

    return site ? { ...toOccurrence(event, slot, churches), ...site } : [];
  });
}

function isWanted(occurrence: NearbyOccurrence, { category, language, after }: Search): boolean {
  if (occurrence.cancelled) return false;
  if (category && !countsAs(category, occurrence)) return false;
  if (language && languageOf(occurrence) !== language) return false;

  const canStillJoin = welcomesLatecomers(occurrence.category) && new Date(occurrence.end) > after;

  return canStillJoin || new Date(occurrence.start) >= after;
}

function welcomesLatecomers(category: string): boolean {
  return category === 'confession' || category === 'adoration';
}

/** Staff seldom name the language that everyone expects. */
function languageOf({ language, parish }: NearbyOccurrence): string {
  return language ?? (parish.region === 'PR' ? 'es' : 'en');
}
