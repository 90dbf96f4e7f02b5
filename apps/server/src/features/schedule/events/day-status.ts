import {
  looksLikePassionLiturgy,
  minutesInDay,
  type Occurrence,
  toWallMinute,
  toWallTime,
} from '@parish/contract';
import { datesBetween } from '@parish/liturgy/dates';
import { type DayAnswers, noAnswers } from './day-answers';
import type { EventSlot } from './expand-events';
import { countsByItsHour, type Feast, feastAround, feastOn, goodFridayOf } from './feasts';
import type { Slot } from './schedule';

type DayStatus = Pick<
  Occurrence,
  'cancelled' | 'cancelReason' | 'cancelledDates' | 'unconfirmed' | 'countsFor' | 'passionLiturgy'
>;

type Details = Pick<Occurrence, 'title' | 'category' | 'allDay' | 'occasion' | 'routine'>;

/** Whether an occurrence takes place, and what it is to the feast on which it falls. */
export function dayStatusOf(found: EventSlot, details: Details): DayStatus {
  const { occasion, routine } = details;
  const { event, slot } = found;
  const feast = occasion ? undefined : feastAround(slot.start.date, event.calendarRegion);
  const answer = answerOf(slot);
  const counts = feast !== undefined && countsFor(feast, found);
  const isOnFeast = counts || feast?.days.includes(slot.start.date) === true;
  const needsAnswer = routine && (isOnFeast || runsIntoFeast(found));
  const isOnGoodFriday = feast && goodFridayOf(feast) === slot.start.date;
  const isLiturgy = isOnGoodFriday && (answer?.passionLiturgy ?? mayBePassionLiturgy(details));

  const yields = yieldsToTriduum(found);
  const datesOff = datesOffOf(found);
  const isPartlyOff = datesOff.length > 0 && lastsSeveralDays(found);
  const isOffWithDay = datesOff.length > 0 && !isPartlyOff;
  const cancelled = yields || isOffWithDay || slot.change?.cancelled === true;

  return {
    cancelled,
    cancelReason: yields ? 'triduum' : undefined,
    cancelledDates: isPartlyOff ? datesOff : undefined,
    unconfirmed: needsAnswer && !answer && !cancelled ? true : undefined,
    countsFor: counts ? feast.date : undefined,
    passionLiturgy: isLiturgy ? true : undefined,
  };
}

/** No repeating Mass is said in the Triduum, unless staff keep it or give it a time of its own. */
export function yieldsToTriduum(found: EventSlot): boolean {
  const { event, slot } = found;
  const { start, change } = slot;
  const feast = feastAround(start.date, event.calendarRegion);
  if (feast?.kind !== 'triduum' || start.date === feast.date) return false;
  if (event.rrule === null || !isTimedMass(found) || change?.cancelled) return false;

  const hasOwnTime = Boolean(change?.movedStart) && !change?.routine;
  const isKept = answerOf(slot)?.daysOff.includes(start.date) === false;

  return !hasOwnTime && !isKept;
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

function runsIntoFeast(found: EventSlot): boolean {
  if (!lastsSeveralDays(found)) return false;

  const { event, slot } = found;

  return datesBetween(slot.start.date, slot.end.date).some(
    (date) => touches(found, date) && feastOn(date, event.calendarRegion),
  );
}

function datesOffOf(found: EventSlot): string[] {
  const { daysOff, daysOn } = found.slot.change ?? noAnswers;
  const closed = lastsSeveralDays(found)
    ? []
    : found.event.closedDates.filter((date) => !daysOn.includes(date));

  return [...daysOff, ...closed].filter((date) => touches(found, date));
}

function answerOf({ start, change }: Slot): DayAnswers | undefined {
  return change?.answeredFor === start.date ? change : undefined;
}

function countsFor(feast: Feast, found: EventSlot): boolean {
  if (!isTimedMass(found)) return false;

  const start = toWallTime(found.slot.start.wallMinute);

  return answerOf(found.slot)?.countsForFeast ?? countsByItsHour(feast, start);
}

/** It is no Mass, though some parishes list it as one. */
function mayBePassionLiturgy(details: Details): boolean {
  if (details.routine || details.allDay) return false;

  return details.category === 'mass' || looksLikePassionLiturgy(details);
}
