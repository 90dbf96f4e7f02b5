// Arithmetic on calendar dates written as `2027-03-14`. It is done in UTC, where every day has
// 24 hours, so that no result depends on the time zone of the phone or the server.

const millisecondsInDay = 86_400_000;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** 0 is Sunday and 6 is Saturday. */
export function dayOfWeek(date: string): number {
  return new Date(date).getUTCDay();
}

/** 1 for the month's first Friday, or first of any other weekday, and so on up to 5. */
export function weekOfMonth(date: string): number {
  return Math.ceil(Number(date.slice(8, 10)) / 7);
}

export function sundayOnOrBefore(date: string): string {
  return addDays(date, -dayOfWeek(date));
}

export function sundayOnOrAfter(date: string): string {
  return sundayOnOrBefore(addDays(date, 6));
}

/** Both ends are included. */
export function datesBetween(from: string, to: string): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** A month is written as `2027-03`. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);

  return monthOf(first.toISOString());
}

export function monthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The weeks, Sunday to Saturday, that hold a day of the month. */
export function weeksOfMonth(month: string): string[][] {
  const { from, to } = monthRange(month);
  const weeks = [];

  for (let sunday = sundayOnOrBefore(from); sunday <= to; sunday = addDays(sunday, 7)) {
    weeks.push(datesBetween(sunday, addDays(sunday, 6)));
  }

  return weeks;
}
