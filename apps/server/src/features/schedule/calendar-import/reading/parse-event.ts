// The library stops at its first fault, so it is given only the lines that an import uses.
import ICAL from 'ical.js';

const used =
  /^(UID|RELATED-TO|SEQUENCE|SUMMARY|LOCATION|CLASS|STATUS|DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID)[;:]/i;

/** An event can do without these. Without its class or its rule, it would be another event. */
const dispensable = /^(RELATED-TO|SEQUENCE|LOCATION|DTEND|DURATION|RDATE|EXDATE)\b/i;

const hasNoValue = /^[^:]*:\s*$/;

/** "Location: the hall" is a line of a description whose line breaks were not escaped. */
const isProperty = (line: string) => /^[a-z\d-]+[;:]/i.test(line) && !/^[A-Z][a-z]+: /.test(line);

/** The lines that an import uses, each once, without those of the event's alarms. */
export function usedLinesOf(lines: string[]): string[] {
  const own: string[] = [];
  let isInAlarm = false;

  for (const line of lines) {
    if (/^(BEGIN|END):VALARM/i.test(line)) isInAlarm = /^BEGIN/i.test(line);
    if (isInAlarm) continue;

    // A line that is no property goes on from the one before, after a line break with no fold.
    const previous = own.at(-1) ?? '';

    if (isProperty(line)) own.push(line);
    else if (/^(SUMMARY|LOCATION)[;:]/i.test(previous)) own.push(`${own.pop()} ${line}`);
    else if (/^(RRULE|RDATE|EXDATE)[;:]/i.test(previous)) own.push(`${own.pop()}${line}`);
  }

  return [...new Set(own.filter((line) => used.test(line) && !hasNoValue.test(line)))];
}

/** `damaged` names the properties that were left out. It throws if an essential one is damaged. */
export function parseEvent(usedLines: string[]) {
  const component = new ICAL.Component('vevent');
  const damaged: string[] = [];

  for (const line of usedLines) {
    try {
      component.addProperty(ICAL.Property.fromString(mended(line)));
    } catch (error) {
      const name = dispensable.exec(line)?.[0];
      if (!name) throw error;

      damaged.push(name.toLowerCase());
    }
  }

  return { component, damaged };
}

/** Exchange puts spaces in a rule, and leaves a zone's name unquoted though it has a colon. */
function mended(line: string): string {
  if (/^RRULE:/i.test(line)) {
    return line.toUpperCase().replace(/\s|;(X-[^;]*|[A-Z]+=)?(?=;|$)/g, '');
  }

  return line.replace(/;TZID=([^";]{1,100})(?=:\d{8})/i, ';TZID="$1"');
}
