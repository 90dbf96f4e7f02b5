interface NextDate {
  date: string;
  /** Its usual date, in a year when it is moved to another. */
  movedFrom?: string;
  /** Its usual date, where that comes sooner but in a year that leaves it out. */
  leftOutOn?: string;
}

/** The first of a celebration's dates on or after `from`, if the calendar reaches that far. */
export function nextDate(dates: string[], from: string): NextDate | undefined {
  const date = dates.find((each) => each >= from);
  if (date === undefined) return undefined;

  const usual = usualMonthAndDay(dates);
  if (usual === undefined) return { date };

  const usualYear = Number(from.slice(0, 4)) + (usual < from.slice(5) ? 1 : 0);
  const isKeptThatYear = dates.some((each) => each.startsWith(`${usualYear}-`));

  return {
    date,
    movedFrom: date.endsWith(usual) ? undefined : `${date.slice(0, 4)}-${usual}`,
    leftOutOn: isKeptThatYear ? undefined : `${usualYear}-${usual}`,
  };
}

/** The `MM-DD` that it has in most years. One that follows Easter or a Sunday has none. */
function usualMonthAndDay(dates: string[]): string | undefined {
  const monthsAndDays = dates.map((date) => date.slice(5));

  return monthsAndDays.find(
    (candidate) => monthsAndDays.filter((each) => each === candidate).length > dates.length / 2,
  );
}
