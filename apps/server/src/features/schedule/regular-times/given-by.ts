import { addDays } from '@parish/liturgy/dates';
import { givesStart } from '../events/recurrence';
import type { StoredEvent } from '../events/stored-event';
import { firstDateOf, type Time } from './time';

/** True if these events already have a time's next two dates. One could be a monthly event's. */
export function isGivenBy(events: StoredEvent[], time: Time, today: string): boolean {
  const first = firstDateOf(time, today);
  const second = firstDateOf(time, addDays(first, 1));
  const alike = events.filter(
    ({ category, churchId }) => category === time.category && churchId === time.churchId,
  );

  return [first, second].every((date) =>
    alike.some((event) => givesStart(event, `${date}T${time.start}`)),
  );
}
