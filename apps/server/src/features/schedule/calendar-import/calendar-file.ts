import { packList } from '../../../files/packed-list';
import { readCalendar } from './reading/read-calendar';
import type { ParishClock } from './reading/read-series';

export function readCalendarFile(bytes: Uint8Array, clock: ParishClock) {
  const calendar = readCalendar(bytes, clock);

  return { ...calendar, events: packList(calendar.events) };
}
