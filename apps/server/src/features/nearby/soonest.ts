import type { NearbyOccurrence, NearbyQuery } from '@parish/contract';
import type { Database } from '../../db/database';
import { detailsOf, toOccurrence } from '../events/list-occurrences';
import { loadSlotsOfEvents } from '../events/load-slots';
import type { Area, Circle } from './areas';
import { findCandidates, openToLatecomers, type Candidate } from './candidates';
import { categoriesToLoad, countsAs } from './good-friday';
import { comingDays, comingOccasion } from './period';

export interface Search
  extends Circle, Pick<NearbyQuery, 'category' | 'language' | 'days' | 'occasion'> {
  after: Date;
  enough: number;
}

/** An area's soonest occurrences, in no set order. It looks no further once it has enough. */
export async function findSoonest(db: Database, area: Area, search: Search) {
  const { after, category, language, days, occasion, enough } = search;

  const period = occasion ? comingOccasion(area, after, occasion) : comingDays(area, after, days);
  if (!period) return [];

  const { first, last } = period.span;
  const categories = categoriesToLoad(category, period.span);
  const wanted = { ...search, ...area, first, categories, language };

  // Some candidates will have no date so soon, such as a First Friday Mass.
  for (let most = Math.ceil(enough * 1.25); ; most *= 4) {
    const candidates = await findCandidates(db, { ...wanted, most });

    // From the last candidate on, an event that was not fetched may come first.
    const cutOff = candidates.length === most ? candidates.at(-1) : undefined;
    const isCutShort = cutOff !== undefined && cutOff.earliest <= last;

    const all = await loadOccurrences(db, candidates, isCutShort ? cutOff.earliest : last);
    const found = all
      .filter((each) => period.includes(each) && isWanted(each, search))
      .filter((each) => !isCutShort || comesBefore(each, cutOff));

    if (!isCutShort || found.length >= enough) {
      return found.map((each) => ({ ...each, countsFor: period.countsFor }));
    }
  }
}

/** All that the candidates have at their churches, up to a wall time. */
async function loadOccurrences(db: Database, candidates: Candidate[], last: string) {
  const first = candidates[0]?.earliest;
  if (first === undefined || first > last) return [];

  const firsts = new Map<string, string>();
  for (const { eventId, earliest } of candidates) {
    if (!firsts.has(eventId)) firsts.set(eventId, earliest);
  }

  const churches = candidates.flatMap(({ church }) => church ?? []);
  const sites = new Map(candidates.map((each) => [each.church?.id ?? each.parish.id, each]));

  const slots = await loadSlotsOfEvents(db, firsts, { first, last });

  return slots.flatMap(({ event, slot }) => {
    const site = sites.get(detailsOf(event, slot).churchId ?? event.parishId);
    if (!site) return [];

    const { parish, distanceKm, usualLanguage } = site;
    return { ...toOccurrence(event, slot, churches), parish, distanceKm, usualLanguage };
  });
}

function isWanted(
  occurrence: NearbyOccurrence & Pick<Candidate, 'usualLanguage'>,
  { category, language, after }: Search,
): boolean {
  if (occurrence.cancelled) return false;
  if (category && !countsAs(category, occurrence)) return false;
  if (language && (occurrence.language ?? occurrence.usualLanguage) !== language) return false;

  const canStillJoin =
    openToLatecomers.includes(occurrence.category) && new Date(occurrence.end) > after;

  return canStillJoin || new Date(occurrence.start) >= after;
}

function comesBefore({ start, distanceKm }: NearbyOccurrence, candidate: Candidate): boolean {
  const wallTime = start.slice(0, 16);
  if (wallTime === candidate.earliest) return distanceKm < candidate.distanceKm;

  return wallTime < candidate.earliest;
}
