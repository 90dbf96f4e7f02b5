import { isSpecialTime, type Occurrence } from '@parish/contract';
import type { Database } from '../../../db/database';
import { toOccurrence } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import type { Span } from '../events/span';

/** Events that happen once or yearly, and dates of a series that were given times of their own. */
export async function listSpecialTimes(
  db: Database,
  parishIds: string[],
  span: Span,
): Promise<Occurrence[]> {
  const found = await loadSlots(db, parishIds, span);

  return found.map(({ event, slot }) => toOccurrence(event, slot, [])).filter(isSpecialTime);
}
