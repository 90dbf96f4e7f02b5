import type { Occurrence, ParishSummary } from '@parish/contract';
import type { Href } from 'expo-router';
import { readingsHref } from '../readings/readings-params';

const nightEnds = '04:00';

/** The wall-clock time of day at which it starts, as `17:30`. */
export function startTimeOf(occurrence: Occurrence) {
  return occurrence.start.slice(11, 16);
}

/** A Mass opens the readings of its own date, by its own parish's calendar. */
export function occurrenceHref(occurrence: Occurrence, parish: ParishSummary): Href {
  if (occurrence.category === 'mass') {
    const massTime = startTimeOf(occurrence);

    return readingsHref({
      date: occurrence.localDate,
      region: parish.calendarRegion,
      massTime,
      eventId: occurrence.eventId,
      parishId: parish.id,
      // Only Christmas has a Mass during the Night. Any other day opens at its first tab.
      ...(massTime < nightEnds && { mass: 'night' }),
    });
  }

  return {
    pathname: '/events/[id]',
    params: {
      id: occurrence.eventId,
      parishId: parish.id,
      date: occurrence.localDate,
      time: startTimeOf(occurrence),
    },
  };
}
