import type { TimeCategory } from '@parish/contract';
import type { Day, WrittenTime } from '../phrases/phrase';
import { hours, minutesOf } from '../words/clock';
import type { Clock, Half } from '../words/meaning';

/** What may tell whether a time without am or pm is in the morning. */
export interface Hints {
  category: TimeCategory;
  days: Day[];
  /** From a word such as "evening" or "vigil". */
  half: Half | undefined;
  /** The times before and after it in its list. */
  earlier: Clock[];
  later: Clock[];
}

/** The start and the length in minutes, or undefined if the time may as well be am as pm. */
export function settle(time: WrittenTime, hints: Hints) {
  const half =
    time.start.half ??
    halfFromEnd(time) ??
    afternoonOnly(time.start) ??
    hints.half ??
    halfFromList(time.start, hints) ??
    usualHalf(time, hints);
  if (!half) return undefined;

  const start = minutesOf(time.start, half);
  return { start, length: time.end && minutesUntil(start, time.end) };
}

/** An end without am or pm is the first such time after the start. */
function minutesUntil(start: number, end: Clock): number {
  const cycle = hours(end.half ? 24 : 12);
  return (minutesOf(end, end.half ?? 'am') - start + hours(24)) % cycle || cycle;
}

/** "3-4pm" starts in the afternoon and "11-1pm" in the morning: the shorter reading holds. */
function halfFromEnd({ start, end }: WrittenTime): Half | undefined {
  if (!end?.half) return undefined;

  return minutesUntil(minutesOf(start, 'am'), end) < minutesUntil(minutesOf(start, 'pm'), end)
    ? 'am'
    : 'pm';
}

/** Nothing starts between midnight and five without saying so. */
function afternoonOnly(clock: Clock): Half | undefined {
  return clock.hour % 12 < 5 ? 'pm' : undefined;
}

/** A list runs from morning to evening, so in "7, 9, 12, 7" only the last 7 is in the evening. */
function halfFromList(clock: Clock, { earlier, later }: Hints): Half | undefined {
  const onFace = (each: Clock) => minutesOf(each, 'am');
  const isAfternoon = (each: Clock) => (each.half ? each.half === 'pm' : onFace(each) < hours(6));

  if (later.some((each) => each.half === 'am' && onFace(each) > onFace(clock))) return 'am';
  if (onFace(clock) >= hours(10) || onFace(clock) < hours(6)) return undefined;
  if (earlier.some((each) => isAfternoon(each) || onFace(each) >= onFace(clock))) {
    return onFace(clock) < hours(8) || earlier.some((each) => !isAfternoon(each))
      ? 'pm'
      : undefined;
  }
  if (later.some((each) => onFace(each) <= onFace(clock) || (!each.half && each.hour >= 8)))
    return 'am';

  return later[0]?.half;
}

/** What parishes mean by an hour alone. Six and seven are common both morning and evening. */
function usualHalf({ start, end }: WrittenTime, { category, days }: Hints): Half | undefined {
  const hour = start.hour % 12;
  if (hour <= 5) return 'pm';
  if (hour >= 8 || (end && minutesOf(end, 'am') <= minutesOf(start, 'am'))) return 'am';

  const isOn = (weekday: Day['weekday']) => days.every((day) => day.weekday === weekday);
  if (isOn('SA')) return hour === 6 ? 'pm' : undefined;
  if (isOn('SU')) return hour === 7 ? 'am' : undefined;

  const isDaily = days.length >= 3;
  if (category === 'mass') return isDaily ? 'am' : undefined;
  return !isDaily && end ? 'pm' : undefined;
}
