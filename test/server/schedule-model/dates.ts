// The model's calendar: twenty weeks, each from Monday to Sunday. They hold a Saturday Christmas,
// a leap day and the start of daylight saving.
export const timezone = 'America/Chicago';
export const firstDate = '2027-12-06';
export const lastDate = '2028-04-23';

export interface Feast {
  date: string;
  /** The days of its sheet. */
  days: string[];
  /** The day whose evening Masses count for it. */
  eve?: string;
}

const immaculateConception = { date: '2027-12-08', days: ['2027-12-08'], eve: '2027-12-07' };
export const christmas = {
  date: '2027-12-25',
  days: ['2027-12-24', '2027-12-25'],
  eve: '2027-12-24',
};
const ashWednesday = { date: '2028-03-01', days: ['2028-03-01'] };
export const triduum = ['2028-04-13', '2028-04-14', '2028-04-15'];
export const goodFriday = triduum[1];
const easter = { date: '2028-04-16', days: [...triduum, '2028-04-16'], eve: '2028-04-15' };

export const feasts: Feast[] = [immaculateConception, christmas, ashWednesday, easter];

export const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const mondays = datesFrom(firstDate, lastDate).filter((date) => weekdayOf(date) === 'Mon');

export function addDays(date: string, days: number): string {
  const day = new Date(date);
  day.setUTCDate(day.getUTCDate() + days);

  return day.toISOString().slice(0, 10);
}

export function datesFrom(first: string, last: string): string[] {
  return first > last ? [] : [first, ...datesFrom(addDays(first, 1), last)];
}

export function weekdayOf(date: string): string {
  return new Date(date).toUTCString().slice(0, 3);
}

export function inSameWeek(date: string, weekday: string): string {
  return addDays(date, weekdays.indexOf(weekday) - weekdays.indexOf(weekdayOf(date)));
}

export function byDay(days: string[]): string {
  return `BYDAY=${days.map((day) => day.slice(0, 2).toUpperCase()).join(',')}`;
}
