import {
  millisecondsInMinute,
  minutesBetween,
  wallTimeAt,
  type Occurrence,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';

/** The instant at which a zone's clocks show a time. One that they skip comes within an hour. */
export function instantOf(date: string, time: string, timeZone: string) {
  const wanted = `${date}T${time}`;

  function corrected(guess: number) {
    const shown = wallTimeAt(new Date(guess), timeZone);

    return guess + minutesBetween(shown, wanted) * millisecondsInMinute;
  }

  // The first correction may cross a change of the clocks.
  return corrected(corrected(Date.parse(`${wanted}:00Z`)));
}

/** Early enough to get to a vigil Mass. */
export function noonBefore(date: string, timeZone: string) {
  return instantOf(addDays(date, -1), '12:00', timeZone);
}

/** For news that cannot wait. The phone takes no reminder for a time that has passed. */
export function inAMinute(now: Date) {
  return now.getTime() + millisecondsInMinute;
}

export function reminderTimeOf(occurrence: Occurrence, minutesBefore: number, timeZone: string) {
  if (occurrence.allDay) return noonBefore(occurrence.localDate, timeZone);

  return Date.parse(occurrence.start) - minutesBefore * millisecondsInMinute;
}
