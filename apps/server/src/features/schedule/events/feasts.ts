import type { DaySheet } from '@parish/contract';
import { anticipatedMass, calendarDay, isHolyDay } from '@parish/liturgy/calendar';
import { addDays, datesBetween, sundayOnOrAfter } from '@parish/liturgy/dates';
import { type CalendarRegion, eveningBegins } from '@parish/liturgy/vocabulary';
import { LRUCache } from 'lru-cache';

/** Days on which a parish's regular times cannot be trusted, and for which staff answer at once. */
export interface Feast {
  kind: Exclude<DaySheet['kind'], 'ordinary'>;
  /** For the Triduum, that of Easter. */
  date: string;
  days: string[];
  /** Whether a Mass on the evening before `date` counts, where staff have not said. */
  hasVigil: boolean;
}

// Every occurrence asks for its date's feast.
const known = new LRUCache<string, { feast?: Feast }>({ max: 10_000 });

/** The feast that has the date among its days, or else the holy day whose eve it is. */
export function feastAround(date: string, region: CalendarRegion): Feast | undefined {
  const key = `${region} ${date}`;
  const found = known.get(key);
  if (found) return found.feast;

  const tomorrows = feastOn(addDays(date, 1), region);
  const feast = feastOn(date, region) ?? (tomorrows?.kind === 'holyDay' ? tomorrows : undefined);
  known.set(key, { feast });

  return feast;
}

export function feastOn(date: string, region: CalendarRegion): Feast | undefined {
  const day = calendarDay(date, region, 'en');
  if (!day) return undefined;

  if (isTriduumDate(date) || isTriduumDate(addDays(date, -1))) {
    const easter = sundayOnOrAfter(date);
    const days = datesBetween(addDays(easter, -3), easter);

    return { kind: 'triduum', date: easter, days, hasVigil: true };
  }

  const christmas = `${date.slice(0, 4)}-12-25`;
  const days = [addDays(christmas, -1), christmas];
  if (days.includes(date)) return { kind: 'christmas', date: christmas, days, hasVigil: true };

  if (!isHolyDay(day)) return undefined;
  if (!day.obligation) return { kind: 'ashWednesday', date, days: [date], hasVigil: false };

  const eve = calendarDay(addDays(date, -1), region, 'en');
  const hasVigil = eve !== undefined && anticipatedMass(eve, day, eveningBegins) !== undefined;

  return { kind: 'holyDay', date, days: [date], hasVigil };
}

/** Holy Thursday, Good Friday or Holy Saturday, which are the same in every region. */
export function isTriduumDate(date: string): boolean {
  return calendarDay(date, 'general', 'en')?.season === 'triduum';
}

export function goodFridayOf({ kind, date }: Feast): string | undefined {
  return kind === 'triduum' ? addDays(date, -2) : undefined;
}

/** The dates on which a Mass can count for the feast. */
export function massDatesOf({ kind, date }: Feast): string[] {
  return kind === 'ashWednesday' ? [date] : [addDays(date, -1), date];
}

/** Whether a Mass at this wall time counts for the feast, where staff have not said. */
export function countsByItsHour({ date, hasVigil }: Feast, start: string): boolean {
  const first = hasVigil ? `${addDays(date, -1)}T${eveningBegins}` : `${date}T00:00`;

  return start >= first && start <= `${date}T23:59`;
}
