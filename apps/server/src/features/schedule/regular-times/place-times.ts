import { plainTitle } from '@parish/contract';
import { withPlainEnd } from './event-of-times';
import type { StoredSchedule } from './stored-schedule';
import { fallsOn, isSameHour, startsTogether, type GivenTime, type Time } from './time';

type Site = Pick<StoredSchedule, 'name' | 'churches'>;

const wordsForAnyChurch = new Set(
  'the of st saint main roman catholic parish church iglesia parroquia templo'.split(' '),
);

/** Puts each time at one of the parish's churches, and leaves out those that repeat another. */
export function placeTimes(site: Site, given: GivenTime[]): Time[] {
  const placed = given.map((time) =>
    withPlainEnd({ ...time, ...placeOf(site, time), eventId: null, season: null }),
  );

  return withoutRepeats(placed);
}

function placeOf({ name, churches }: Site, { location }: GivenTime) {
  const words = wordsOfName(location ?? '');
  const isNamed = (church: string) => words.every((word) => wordsOfName(church).includes(word));

  const church = churches.find((each) => wordsOfName(each.name).join() === words.join());
  if (church && words.length > 0) return { churchId: church.id, location: null };

  return { churchId: null, location: isNamed(name) ? null : location };
}

/** "St. Mary's Catholic Church" gives only mary. */
function wordsOfName(name: string): string[] {
  const words =
    plainTitle(name)
      .replace(/['’]s\b/g, '')
      .match(/[\p{Letter}\d]+/gu) ?? [];

  return words.filter((word) => !wordsForAnyChurch.has(word));
}

/** Of two entries for one time, the first stays, with the details of both. */
export function withoutRepeats(times: Time[]): Time[] {
  const groups: Time[][] = [];

  for (const time of times) {
    const same = groups.find((group) => group.every((other) => isRepeat(other, time)));

    if (same) same.push(time);
    else groups.push([time]);
  }

  const distinct = groups.map((group) => group.reduce(withDetailsOf));
  return distinct.filter((time) => !distinct.some((other) => includes(other, time)));
}

/** Fills in what a time leaves unsaid. */
export function withDetailsOf(time: Time, other: Time): Time {
  return {
    ...time,
    eventId: time.eventId ?? other.eventId,
    end: time.end ?? other.end,
    season: time.season ?? other.season,
    language: time.language ?? other.language,
    churchId: time.churchId ?? other.churchId,
    location: time.location ?? other.location,
    notes: time.notes ?? other.notes,
  };
}

export function isRepeat(a: Time, b: Time): boolean {
  return startsTogether(a, b) && mayBeOne(a, b);
}

/** A parish may have two Masses at once, in two places or two languages. */
function mayBeOne(a: Time, b: Time): boolean {
  const agree = (name: 'language' | 'location') => !a[name] || !b[name] || a[name] === b[name];
  if (!agree('language')) return false;

  // Two listings of one church name the same place in different words.
  return a.listingId !== b.listingId || (a.churchId === b.churchId && agree('location'));
}

/** Every Friday's 8:00 Mass includes the First Friday's. */
export function includes(wider: Time, time: Time): boolean {
  if (wider === time || wider.date || !isSameHour(wider, time)) return false;
  if (wider.season && wider.season !== time.season) return false;

  const hasItsDates = time.date
    ? fallsOn(wider, time.date)
    : wider.week === null && time.week !== null;
  const lastsAsLong = time.category === 'mass' || time.end === null || time.end === wider.end;

  return hasItsDates && lastsAsLong && mayBeOne(wider, time);
}
