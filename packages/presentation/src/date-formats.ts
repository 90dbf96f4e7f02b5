import { wallTimeAt, weekdays, type Weekday } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';

const styles = {
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  day: { weekday: 'long', month: 'long', day: 'numeric' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
  date: { month: 'long', day: 'numeric', year: 'numeric' },
  shortDate: { month: 'short', day: 'numeric', year: 'numeric' },
  monthAndDay: { month: 'long', day: 'numeric' },
  shortMonthAndDay: { month: 'short', day: 'numeric' },
  dayOfMonth: { day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  zone: { timeZoneName: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof styles;

// Hermes is slow to build a formatter, and a list asks for the same one on every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(locale: string, style: DateStyle, timeZone: string) {
  const key = `${locale} ${style} ${timeZone}`;
  const found =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...styles[style], timeZone });
  formatters.set(key, found);

  return found;
}

/** Dates and numbers are written as in the United States in either language. */
export function localeOf(language: string) {
  return `${language}-US`;
}

/** Writes a date, or a time on the parish's clock, as it stands, wherever the reader is. */
export function formatWallTime(time: string, style: DateStyle, locale: string) {
  const asUtc = new Date(`${time.slice(0, 10)}T${time.slice(11, 16) || '00:00'}:00Z`);

  // A browser's date field takes a year of five digits, and the formatter would throw at it.
  return Number.isNaN(asUtc.getTime()) ? time : formatter(locale, style, 'UTC').format(asUtc);
}

export function capitalised(text: string) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Capitalised, to start a line. A Spanish sentence takes it as `{{date, midSentence}}`. */
export function formatDate(date: string, style: DateStyle, locale: string) {
  return capitalised(formatWallTime(date, style, locale));
}

const anySunday = '2023-01-01';

export function formatWeekday(day: Weekday, style: 'weekday' | 'shortWeekday', locale: string) {
  return formatWallTime(addDays(anySunday, weekdays.indexOf(day)), style, locale);
}

/** Keeps "AM" on the line of its hour. */
function unbroken(time: string) {
  return time.replace(/\s/g, '\u00A0');
}

/** Shows `2027-03-14T08:00…` as 8:00 AM, wherever the phone is. */
export function formatWallClock(dateTime: string, locale: string) {
  return unbroken(formatWallTime(dateTime, 'time', locale));
}

export function timeInZone(instant: Date, timeZone: string, locale: string) {
  return unbroken(formatter(locale, 'time', timeZone).format(instant));
}

export function dateInZone(instant: Date, timeZone: string) {
  return wallTimeAt(instant, timeZone).slice(0, 10);
}

/** A zone's short name at an instant, such as CDT. */
export function zoneName(instant: Date, timeZone: string) {
  // On iOS, Hermes's `formatToParts` would cut GMT+9 down to GMT.
  const dateAndZone = formatter('en-US', 'zone', timeZone).format(instant);

  return dateAndZone.replace(/.*\s/, '');
}
