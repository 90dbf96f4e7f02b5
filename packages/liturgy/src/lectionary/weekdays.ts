import { daysBetween, sundayOnOrAfter } from '../dates';
import type { CalendarDay, CalendarRegion } from '../vocabulary';
import { either } from './choices';
import { sundayCycle, weekdayCycle } from './cycles';
import type { Readings, Weekdays } from './table-types';
import { adventWeekdays, lateAdventWeekdays } from './tables/advent';
import { weekdaysAfterEpiphany, weekdaysBeforeEpiphany } from './tables/christmas';
import { easterWeekdays } from './tables/easter';
import { lentWeekdays } from './tables/lent';
import { ordinaryWeekdayGospels } from './tables/ordinary-weekday-gospels';
import { yearOneLessons } from './tables/ordinary-weekdays-year-one';
import { yearTwoLessons } from './tables/ordinary-weekdays-year-two';
import { firstMondayAndTuesdayJoined, insteadOfRepeats } from './tables/weekday-exceptions';

export function weekdayReadings(day: CalendarDay, region: CalendarRegion): Readings {
  const readings = seasonWeekday(day, region);
  if (!readings) throw new Error(`The lectionary has no weekday readings for ${day.date}`);

  if (followsMondayBaptism(day, region)) return offeringLostMonday(readings, day);
  return withoutRepeatingSunday(readings, day);
}

function seasonWeekday(day: CalendarDay, region: CalendarRegion): Readings | undefined {
  switch (day.season) {
    case 'advent':
      return adventWeekday(day);
    case 'christmas':
      return christmasWeekday(day, region);
    case 'lent':
      return entryFor(day, lentWeekdays);
    case 'triduum':
      return undefined;
    case 'easter':
      return entryFor(day, easterWeekdays);
    case 'ordinary':
      return ordinaryWeekday(day);
  }
}

/** From December 17 the readings go by the date, not by the day of the week. */
function adventWeekday(day: CalendarDay): Readings | undefined {
  return lateAdventWeekdays[monthAndDay(day.date)] ?? entryFor(day, adventWeekdays);
}

/** The readings go by the date until the Epiphany, and are counted from it afterwards. */
function christmasWeekday(day: CalendarDay, region: CalendarRegion): Readings | undefined {
  const daysSinceEpiphany = daysBetween(epiphanyInYearOf(day, region), day.date);

  return weekdaysAfterEpiphany[daysSinceEpiphany] ?? weekdaysBeforeEpiphany[monthAndDay(day.date)];
}

/** The first reading and psalm alternate between two years. The Gospel is the same in both. */
function ordinaryWeekday(day: CalendarDay): Readings | undefined {
  const lesson = entryFor(day, weekdayCycle(day.date) === 'I' ? yearOneLessons : yearTwoLessons);
  const gospel = entryFor(day, ordinaryWeekdayGospels);

  return lesson && gospel && { ...lesson, ...gospel };
}

/** A weekday takes another passage in the year when its own has just been read. */
function withoutRepeatingSunday(readings: Readings, day: CalendarDay): Readings {
  const exceptions = insteadOfRepeats[sundayCycle(day.date)][day.season] ?? {};

  return { ...readings, ...entryFor(day, exceptions) };
}

/** An Epiphany on January 7 or 8 puts the Baptism of the Lord on Ordinary Time's first Monday. */
function followsMondayBaptism(day: CalendarDay, region: CalendarRegion): boolean {
  const daysSinceEpiphany = daysBetween(epiphanyInYearOf(day, region), day.date);

  return day.season === 'ordinary' && day.weekday === 'tuesday' && daysSinceEpiphany === 2;
}

/** That Monday's readings may be added to Tuesday's, so that each book is heard from its start. */
function offeringLostMonday(tuesday: Readings, day: CalendarDay): Readings {
  const joined = firstMondayAndTuesdayJoined[weekdayCycle(day.date)];

  return {
    ...tuesday,
    first: either(tuesday.first, joined.first),
    gospel: either(tuesday.gospel, joined.gospel),
  };
}

/** January 6, which the United States keeps on the Sunday from January 2 to 8. */
function epiphanyInYearOf(day: CalendarDay, region: CalendarRegion): string {
  const year = day.date.slice(0, 4);

  return region === 'general' ? `${year}-01-06` : sundayOnOrAfter(`${year}-01-02`);
}

function entryFor<Entry>(day: CalendarDay, table: Weekdays<Entry>): Entry | undefined {
  return table[day.season_week]?.[day.weekday];
}

function monthAndDay(date: string): string {
  return date.slice(5);
}
