import { weekdays, weeksOfMonth } from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { eveningBegins } from '@parish/liturgy/vocabulary';
import type { Time } from './time';

/** Times that one rule can give. */
export type TimeGroup = [Time, ...Time[]];

export function groupTimes(times: Time[]): TimeGroup[] {
  const groups = new Map<string, TimeGroup>();

  for (const time of times) {
    const key = groupKeyOf(time);
    const group = groups.get(key);

    if (group) group.push(time);
    else groups.set(key, [time]);
  }
  return [...groups.values()];
}

function groupKeyOf(time: Time): string {
  // Staff change a Sunday Mass apart from the weekday Mass of the same hour.
  const standsAlone = time.week !== null || (time.eventId === null && isSundayMass(time));
  const days = standsAlone ? [time.weekday, time.week === null] : 'any';

  return JSON.stringify([sharedFieldsOf(time), time.date, days]);
}

/** What all the times of a row have in common. */
function sharedFieldsOf(time: Time) {
  const { eventId, category, start, end, season, language, churchId, location, notes } = time;

  return { eventId, category, start, end, season, language, churchId, location, notes };
}

function isSundayMass({ category, weekday, start }: Time): boolean {
  return category === 'mass' && (weekday === 'SU' || (weekday === 'SA' && start >= eveningBegins));
}

export function rowOf(group: TimeGroup): TimeRow {
  return {
    ...sharedFieldsOf(group[0]),
    weekdays: weekdays.filter((weekday) => group.some((time) => time.weekday === weekday)),
    weeks: weeksOfMonth.filter((week) => group.some((time) => time.week === week)),
  };
}

export function timesOfRow({ weekdays, weeks, ...shared }: TimeRow): Time[] {
  const eachWeek = weeks.length > 0 ? weeks : [null];

  return weekdays.flatMap((weekday) => eachWeek.map((week) => ({ ...shared, weekday, week })));
}
