import { packList } from '../../../files/packed-list';
import { readCalendar } from './reading/read-calendar';
import type { ParishClock } from './reading/read-series';

export function readCalendarFile(bytes: Uint8Array, clock: ParishClock) {
  const calendar = readCalendar(bytes, clock);
  const events = packList(calendar.events, ({ source }) => 1 + source.changes.length);

  return { ...calendar, events };
}
