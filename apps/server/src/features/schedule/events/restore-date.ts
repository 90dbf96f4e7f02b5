import type { Occurrence, OccurrenceEdit } from '@parish/contract';
import type { Database } from '../../../db/database';
import { closedDatesDuring } from './closed-dates';
import type { DayAnswers } from './day-answers';
import { isTriduumDate } from './feasts';

/** What to store of whether a date takes place, after an edit of that one date. */
export async function keepingAfterEdit(
  db: Database,
  before: Occurrence,
  { cancelled = false, start, end, ...details }: Omit<OccurrenceEdit, 'version'>,
): Promise<Partial<DayAnswers> & { cancelled?: boolean }> {
  if (!before.cancelled) return { cancelled };

  // An editor repeats `cancelled`, which must not make the day's cancellation the date's own.
  if (cancelled) return start ? {} : { cancelled };

  const { parishId, localDate } = before;
  const isRetimed = start !== undefined && !before.start.startsWith(start);
  const isOnlyReworded = !isRetimed && (end !== undefined || Object.keys(details).length > 0);
  if (before.cancelReason === 'triduum' && isOnlyReworded) return {};
  if (start && !start.startsWith(localDate)) return { cancelled };

  return {
    cancelled,
    daysOff: [],
    daysOn: await closedDatesDuring(db, parishId, before.start, end ?? before.end),
    ...(before.repeats && isTriduumDate(localDate) && { answeredFor: localDate }),
  };
}
