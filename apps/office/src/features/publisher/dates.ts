/** By the clock of the publisher's own computer. */
export function today(): string {
  const now = new Date();
  const midnight = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());

  return new Date(midnight).toISOString().slice(0, 10);
}

/** "Sunday, March 14" */
export function longDay(date: string): string {
  return format(date, { weekday: 'long', month: 'long', day: 'numeric' });
}

/** "Sun, Mar 14" */
export function shortDay(date: string): string {
  return format(date, { weekday: 'short', month: 'short', day: 'numeric' });
}

/** "March 2027" */
export function monthTitle(month: string): string {
  return format(month, { month: 'long', year: 'numeric' });
}

function format(date: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
}
