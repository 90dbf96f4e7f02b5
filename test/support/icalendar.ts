/** A name may carry its parameters, as in `DTSTART;TZID=Europe/Rome`. */
type Properties = Record<string, string | undefined>;

/** Its first event begins at line 3, and each takes a line for a property and two more. */
export function icalendar(...events: Properties[]): string {
  const linesOf = (event: Properties) =>
    Object.entries(event).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}:${value}`,
    );

  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((event) => ['BEGIN:VEVENT', ...linesOf(event), 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

/** Sundays 10, 17 and 24 January 2027, at 09:00. */
export const sundayMass = {
  UID: 'mass',
  SUMMARY: 'Sunday Mass',
  DTSTART: '20270110T090000',
  DURATION: 'PT1H',
  RRULE: 'FREQ=WEEKLY;WKST=SU;COUNT=3',
};

export const fishFry = {
  UID: 'fish-fry',
  SUMMARY: 'Fish Fry',
  DTSTART: '20270129T170000',
  DURATION: 'PT2H',
};
