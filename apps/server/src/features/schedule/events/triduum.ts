import { calendarDay, calendarRange } from '@parish/liturgy/calendar';
import { datesBetween } from '@parish/liturgy/dates';
import type { Slot } from './schedule';
import type { StoredEvent } from './stored-event';

/** Holy Thursday, Good Friday and Holy Saturday, which are the same in every region. */
const triduumDates = new Set(
  datesBetween(calendarRange.first, calendarRange.last).filter(
    (date) => calendarDay(date, 'general', 'en')?.season === 'triduum',
  ),
);

/** No routine Mass is said in the Triduum. A date that staff entered or changed is not routine. */
export function yieldsToTriduum(
  { category, rrule }: StoredEvent,
  { start, change }: Slot,
): boolean {
  const isRoutineMass = category === 'mass' && rrule !== null && (change?.routine ?? true);

  return isRoutineMass && triduumDates.has(start.date);
}
