import { Id, LocalDate, WallTime, type Occurrence } from '@parish/contract';
import { z } from 'zod';
import { startTimeOf } from '../events/occurrences';
import { findChosenDate } from './chosen-occurrences';

/** When an occurrence was to start. The optional fields find it again if it is moved. */
export const EventLink = z.object({
  parishId: Id,
  date: LocalDate,
  time: z.iso.time(),
  originalStart: WallTime.optional(),
  earliest: LocalDate.optional(),
  latest: LocalDate.optional(),
});
export type EventLink = z.infer<typeof EventLink>;

/** Where the occurrence of a series that a link names is now. */
export function findLinked(link: EventLink, series: Occurrence[]) {
  const onDate = series.filter(({ localDate }) => localDate === link.date);
  const asLinked = onDate.find((each) => startTimeOf(each) === link.time) ?? onDate[0];

  // A reminder that 0.1.0 set has no original start.
  const originalStart =
    link.originalStart ?? asLinked?.originalStart ?? `${link.date}T${link.time}`;
  const chosen = { ...link, date: originalStart.slice(0, 10), time: originalStart.slice(11) };

  return findChosenDate(chosen, series) ?? asLinked;
}
