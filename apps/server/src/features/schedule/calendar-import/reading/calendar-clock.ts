// Some programs write every time in UTC, and name the calendar's zone only in X-WR-TIMEZONE.
// Repeated in UTC, a weekly Mass would move by an hour whenever the clocks change.
import { addMinutes, minutesBetween } from '@parish/contract';
import { givesStart } from '../../events/recurrence';
import type { Entry, Moment } from './read-entry';
import type { CalendarZone } from './zones';

/** A series that is written in UTC, and its exceptions, as the calendar's own clock repeats it. */
export function onCalendarClock(entry: Entry, exceptions: Entry[], calendarZone?: CalendarZone) {
  const { start, rrule } = entry;
  if (!calendarZone || !rrule || !start.isUtc) return { entry, exceptions };

  const local = calendarZone.timeAt(Date.parse(`${start.written}Z`));
  const toLocal = (time: string) => addMinutes(time, minutesBetween(start.written, local));

  // Saturday evening is Sunday in UTC, and a rule may name either day.
  const fitsRule = (localStart: string) =>
    givesStart({ localStart, rrule, timezone: 'UTC' }, localStart);
  const namesUtcDays = !fitsRule(local) && fitsRule(start.written);

  /** A date may be named by its true instant, which needs no change, or by the first date's hour. */
  const onClock = (moment: Moment): Moment => {
    if (!moment.isUtc || moment.written.slice(11) !== start.written.slice(11)) return moment;

    return namesUtcDays
      ? { ...moment, zone: (time) => calendarZone.toParishTime(toLocal(time)) }
      : { ...moment, written: toLocal(moment.written), zone: calendarZone.toParishTime };
  };

  return {
    entry: { ...entry, start: onClock(start), removed: entry.removed.map(onClock) },
    exceptions: exceptions.map((each) => ({
      ...each,
      replaces: each.replaces && onClock(each.replaces),
    })),
  };
}
