import { type Occurrence, toWallMinute, toWallTime } from '@parish/contract';
import { noAnswers } from './day-answers';
import type { EventSlot } from './expand-events';
import { countsByItsHour, type Feast, feastAround } from './feasts';

type FeastStatus = Pick<
  Occurrence,
  'cancelReason' | 'unconfirmed' | 'countsFor' | 'passionLiturgy'
>;

type Details = Pick<Occurrence, 'category' | 'occasion' | 'allDay' | 'routine'>;

const minutesInDay = 24 * 60;

/** Whether an occurrence takes place, and what it is to the feast on which it falls. */
export function dayStatusOf(
  found: EventSlot,
  details: Details,
): FeastStatus & Pick<Occurrence, 'cancelled' | 'cancelledDates'> {
  const { event, slot } = found;
  const feast = feastAround(slot.start.date, event.calendarRegion);
  const status = feast && !details.occasion ? feastStatusOf(found, details, feast) : {};

  const datesOff = datesOffOf(found);
  const isPartlyOff = datesOff.length > 0 && lastsSeveralDays(found);
  const cancelled =
    slot.change?.cancelled === true ||
    status.cancelReason !== undefined ||
    (datesOff.length > 0 && !isPartlyOff);

  return {
    ...status,
    cancelled,
    cancelledDates: isPartlyOff ? datesOff : undefined,
    unconfirmed: cancelled ? undefined : status.unconfirmed,
  };
}

/** More than 24 hours. What runs overnight is one sitting, and is on or off as a whole. */
export function lastsSeveralDays(found: EventSlot): boolean {
  const { start, end } = found.slot;

  return !isTimedMass(found) && end.wallMinute - start.wallMinute > minutesInDay;
}

/** A Mass that ends after midnight belongs to the day on which it began. */
export function touches(found: EventSlot, date: string): boolean {
  const { start, end } = found.slot;
  if (start.date === date) return true;

  return !isTimedMass(found) && start.date < date && end.wallMinute > toWallMinute(`${date}T00:00`);
}

function isTimedMass({ event, slot }: EventSlot): boolean {
  const { category = event.category, allDay = event.allDay } = slot.change?.details ?? {};

  return category === 'mass' && !allDay;
}

function datesOffOf(found: EventSlot): string[] {
  const { daysOff, daysOn } = found.slot.change ?? noAnswers;
  const closed = lastsSeveralDays(found)
    ? []
    : found.event.closedDates.filter((date) => !daysOn.includes(date));

  return [...daysOff, ...closed].filter((date) => touches(found, date));
}

function feastStatusOf(found: EventSlot, details: Details, feast: Feast): FeastStatus {
  const { start, change } = found.slot;
  const answer = change?.answeredFor === start.date ? change : undefined;
  const hasOwnTime = Boolean(change?.movedStart) && !change?.routine;

  const counts =
    isTimedMass(found) &&
    (answer?.countsForFeast ?? countsByItsHour(feast, toWallTime(start.wallMinute)));
  const needsAnswer = details.routine && (counts || feast.days.includes(start.date));

  const isInTriduum = feast.kind === 'triduum' && start.date < feast.date;
  const isRepeatedMass = details.category === 'mass' && found.event.rrule !== null && !hasOwnTime;
  const isKept = answer !== undefined && !answer.daysOff.includes(start.date);
  const yields = isInTriduum && isRepeatedMass && !isKept && !change?.cancelled;

  return {
    cancelReason: yields ? 'triduum' : undefined,
    unconfirmed: needsAnswer && !answer ? true : undefined,
    countsFor: counts ? feast.date : undefined,
    passionLiturgy: answer?.passionLiturgy ? true : undefined,
  };
}
