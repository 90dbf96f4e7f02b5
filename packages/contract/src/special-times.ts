import { addDays } from '@parish/liturgy/dates';
import { eveningBegins, type CalendarDay } from '@parish/liturgy/vocabulary';
import type { Occurrence } from './events';
import type { Parish } from './parishes';

type Time = Pick<Occurrence, 'category' | 'start'>;

/** It takes place, and staff meant it for its very date. */
export function isSpecialTime({ routine, cancelled, allDay }: Occurrence): boolean {
  return !routine && !cancelled && !allDay;
}

export function isMassOn(date: string, { category, start }: Time): boolean {
  return category === 'mass' && start.startsWith(date);
}

export function isEveningMassOn(date: string, time: Time): boolean {
  return isMassOn(date, time) && time.start >= `${date}T${eveningBegins}`;
}

/** On the day itself or, for a day of obligation, on the evening before. */
export function hasMassFor({ date, obligation }: CalendarDay, times: Time[]): boolean {
  const eve = addDays(date, -1);

  return times.some((time) => isMassOn(date, time) || (obligation && isEveningMassOn(eve, time)));
}

/** True if a parish's Masses for a holy day are all routine, and staff have not confirmed them. */
export function hasUsualTimesOnly(
  holyDay: CalendarDay,
  { confirmedDays = [] }: Partial<Pick<Parish, 'confirmedDays'>>,
  occurrences: Occurrence[],
): boolean {
  const takingPlace = occurrences.filter(({ cancelled }) => !cancelled);

  return (
    !confirmedDays.includes(holyDay.date) &&
    hasMassFor(holyDay, takingPlace) &&
    !hasMassFor(holyDay, takingPlace.filter(isSpecialTime))
  );
}
