import {
  addMinutes,
  type NearbyOccasion,
  type NearbyQuery,
  type Occurrence,
  type ParishSummary,
  wallTimeAt,
} from '@parish/contract';
import { anticipatedMass, calendarDay, isHolyDay } from '@parish/liturgy/calendar';
import { addDays, sundayOnOrAfter } from '@parish/liturgy/dates';
import { type CalendarDay, type CalendarRegion, eveningBegins } from '@parish/liturgy/vocabulary';
import { feastOn } from '../events/feasts';
import type { Span } from '../events/span';

type Area = Pick<ParishSummary, 'timezone' | 'calendarRegion'>;

/** The time that a search covers in one area. */
export interface Period {
  /** Where to look, on the area's clock. It has a margin, which `includes` takes off again. */
  span: Span;
  includes: (occurrence: Occurrence) => boolean;
  /** The date of the Sunday or holy day that was asked for, for which its vigil also counts. */
  countsFor?: string;
}

const hourMs = 60 * 60 * 1000;

/** Undefined where the calendar does not reach. */
export function periodOf(
  area: Area,
  { after, days, occasion }: Pick<NearbyQuery, 'days' | 'occasion'> & { after: Date },
): Period | undefined {
  return occasion ? comingOccasion(area, after, occasion) : comingDays(area, after, days);
}

function comingDays({ timezone }: Area, after: Date, days: number): Period {
  const until = addHours(after, days * 24);

  return {
    span: { first: earliestStart(after, timezone), last: wallTimeAt(addHours(until, 1), timezone) },
    includes: ({ start }) => new Date(start) <= until,
  };
}

function comingOccasion(
  { timezone, calendarRegion }: Area,
  after: Date,
  occasion: NearbyOccasion,
): Period | undefined {
  const today = wallTimeAt(after, timezone).slice(0, 10);
  const day =
    occasion === 'sunday'
      ? calendarDay(sundayOnOrAfter(today), calendarRegion, 'en')
      : comingHolyDay(today, calendarRegion);
  const eve = day && calendarDay(addDays(day.date, -1), calendarRegion, 'en');
  if (!day || !eve) return undefined;

  const earliest = earliestStart(after, timezone);
  const isFeast = feastOn(day.date, calendarRegion)?.date === day.date;
  const firstVigil = `${eve.date}T${isFeast ? '00:00' : eveningBegins}`;

  return {
    span: { first: earliest > firstVigil ? earliest : firstVigil, last: `${day.date}T23:59` },
    includes: (occurrence) =>
      isFeast && occurrence.category === 'mass'
        ? occurrence.countsFor === day.date
        : occurrence.localDate === day.date || isVigil(occurrence, eve, day),
    countsFor: day.date,
  };
}

function comingHolyDay(today: string, region: CalendarRegion): CalendarDay | undefined {
  let day = calendarDay(today, region, 'en');
  while (day && !isHolyDay(day)) day = calendarDay(addDays(day.date, 1), region, 'en');

  return day;
}

function isVigil({ category, localDate, start }: Occurrence, eve: CalendarDay, day: CalendarDay) {
  if (category !== 'mass' || localDate !== eve.date) return false;

  return anticipatedMass(eve, day, start.slice(11, 16)) !== undefined;
}

/** Just after the clocks change it is an hour early, since a skipped 02:30 is still to come at 03:15. */
function earliestStart(after: Date, timezone: string): string {
  const now = wallTimeAt(after, timezone);
  const haveClocksChanged =
    wallTimeAt(addHours(after, -24), timezone) !== addMinutes(now, -24 * 60);

  return haveClocksChanged ? wallTimeAt(addHours(after, -1), timezone) : now;
}

function addHours(instant: Date, hours: number): Date {
  return new Date(instant.getTime() + hours * hourMs);
}
