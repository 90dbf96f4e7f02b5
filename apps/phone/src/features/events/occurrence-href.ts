import { isParishMass, type Occurrence, type ParishSummary } from '@parish/contract';
import type { Href } from 'expo-router';
import { readingsHref, type OpenedMass } from '../readings/readings-params';
import { startTimeOf } from './occurrences';

const nightEnds = '04:00';

/** A Mass opens the readings of its own date, by its own parish's calendar. */
export function occurrenceHref(occurrence: Occurrence, parish: ParishSummary): Href {
  if (isParishMass(occurrence)) {
    const massTime = startTimeOf(occurrence);

    return readingsHref({
      date: occurrence.localDate,
      region: parish.calendarRegion,
      massTime,
      ...openedMassOf(occurrence, parish),
      // Only Christmas has a Mass during the Night. Any other day opens at its first tab.
      ...(massTime < nightEnds && { mass: 'night' }),
    });
  }

  return eventDetailHref(occurrence, parish);
}

export function openedMassOf(mass: Occurrence, parish: ParishSummary): OpenedMass {
  const { eventId, originalStart, localDate } = mass;

  return { parishId: parish.id, eventId, originalStart, massDate: localDate };
}

export function eventDetailHref(occurrence: Occurrence, parish: ParishSummary): Href {
  return {
    pathname: '/events/[id]',
    params: {
      id: occurrence.eventId,
      parishId: parish.id,
      date: occurrence.localDate,
      time: startTimeOf(occurrence),
      originalStart: occurrence.originalStart,
    },
  };
}
