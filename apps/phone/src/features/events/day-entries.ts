import type { Occurrence } from '@parish/contract';
import { keyOf } from './occurrences';

/** A row of a list by days. Without an occurrence, it is the day's heading. */
interface DayEntry {
  date: string;
  occurrence?: Occurrence;
}

export function dayEntries(dates: string[], byDate: Map<string, Occurrence[]>): DayEntry[] {
  return dates.flatMap((date) => {
    const running = byDate.get(date) ?? [];

    return [{ date }, ...running.map((occurrence) => ({ date, occurrence }))];
  });
}

export function keyOfEntry({ date, occurrence }: DayEntry) {
  return occurrence ? `${date} ${keyOf(occurrence)}` : date;
}
