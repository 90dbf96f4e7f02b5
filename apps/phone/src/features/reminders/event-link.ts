import { Id, LocalDate, type Occurrence } from '@parish/contract';
import { z } from 'zod';
import { startTimeOf } from '../events/occurrences';
import { findChosenDate } from './chosen-occurrences';

/** When an occurrence was to start. A reminder adds what finds it again if it is moved. */
export const EventLink = z.object({
  parishId: Id,
  date: LocalDate,
  time: z.iso.time(),
  originalDate: LocalDate.optional(),
  earliest: LocalDate.optional(),
  latest: LocalDate.optional(),
});
export type EventLink = z.infer<typeof EventLink>;

/** Where the occurrence of a series that a link names is now. */
export function findLinked(link: EventLink, series: Occurrence[]) {
  const { date, time, originalDate = date } = link;
  const onDate = series.filter(({ localDate }) => localDate === date);

  return (
    onDate.find((each) => startTimeOf(each) === time) ??
    findChosenDate({ ...link, date: originalDate }, series) ??
    onDate[0]
  );
}
