const styles = {
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  day: { weekday: 'long', month: 'long', day: 'numeric' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric', year: 'numeric' },
  dayOfMonth: { day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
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

function partOf(parts: Intl.DateTimeFormatPart[], type: Intl.DateTimeFormatPartTypes) {
  return parts.find((part) => part.type === type)?.value ?? '';
}

/** Capitalised, to start a line. A Spanish sentence takes it as `{{date, midSentence}}`. */
export function formatDate(date: string, style: DateStyle, locale: string) {
  const text = formatter(locale, style, 'UTC').format(new Date(date));

  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps "AM" on the line of its hour. */
function unbroken(time: string) {
  return time.replace(/\s/g, '\u00A0');
}

/** Shows `2027-03-14T08:00…` as 8:00 AM, wherever the phone is. */
export function formatWallClock(dateTime: string, locale: string) {
  const asUtc = new Date(`${dateTime.slice(0, 16)}:00Z`);

  return unbroken(formatter(locale, 'time', 'UTC').format(asUtc));
}

export function timeInZone(instant: Date, timeZone: string, locale: string) {
  return unbroken(formatter(locale, 'time', timeZone).format(instant));
}

export function dateInZone(instant: Date, timeZone: string) {
  const parts = formatter('en-US', 'digits', timeZone).formatToParts(instant);

  return `${partOf(parts, 'year')}-${partOf(parts, 'month')}-${partOf(parts, 'day')}`;
}

/** A zone's short name at an instant, such as CDT. */
export function zoneName(instant: Date, timeZone: string) {
  // On iOS, Hermes's `formatToParts` would cut GMT+9 down to GMT.
  const dateAndZone = formatter('en-US', 'zone', timeZone).format(instant);

  return dateAndZone.replace(/.*\s/, '');
}
