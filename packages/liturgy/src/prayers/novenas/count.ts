// A novena counts the days that were prayed, and not the time that has passed. So neither a missed
// day, a change of the clocks nor a journey can skip one of its days.
import { addDays, datesBetween, daysBetween } from '../../dates';

export const daysInNovena = 9;

interface Count {
  startsOn: string;
  /** The phone's date when each day was prayed, from the first day on. */
  prayedOn: string[];
}

/** `behind` has prayed today, and may also make up a missed day. */
type Stage = 'waiting' | 'due' | 'behind' | 'upToDate' | 'complete';

export function stageOf({ startsOn, prayedOn }: Count, today: string): Stage {
  if (prayedOn.length >= daysInNovena) return 'complete';
  if (prayedOn.length === 0 && today < startsOn) return 'waiting';

  const daysBegun = daysBetween(startsOn, today) + 1;
  if (prayedOn.length >= daysBegun) return 'upToDate';

  return prayedOn.includes(today) ? 'behind' : 'due';
}

export function withDayPrayed<Saved extends Count>(count: Saved, today: string): Saved {
  return { ...count, prayedOn: [...count.prayedOn, today] };
}

export function withLastDayUndone<Saved extends Count>(count: Saved): Saved {
  return { ...count, prayedOn: count.prayedOn.slice(0, -1) };
}

/** A date for each day that is left, from `from` on. Nine days without prayer end the reminders. */
export function reminderDatesOf(count: Count, from: string): string[] {
  const lastPrayed = count.prayedOn.at(-1) ?? addDays(count.startsOn, -1);

  return datesBetween(addDays(lastPrayed, 1), addDays(lastPrayed, daysInNovena))
    .filter((date) => date >= from && stageOf(count, date) === 'due')
    .slice(0, daysInNovena - count.prayedOn.length);
}
