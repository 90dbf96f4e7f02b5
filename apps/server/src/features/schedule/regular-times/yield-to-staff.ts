import type { Context } from '../../../context';
import { handTimesToStaff } from '../events/staff-times';
import { isGivenBy } from './event-of-times';
import { storeTimes } from './store-schedules';
import { loadSchedule } from './stored-schedule';

/** After a calendar import: a listed time that the parish's own calendar now gives would show twice. */
export async function yieldListedTimes(context: Context, parishId: string): Promise<void> {
  const stored = await loadSchedule(context, parishId);
  const own = stored.events.filter(({ listed }) => !listed);
  if (own.length === 0) return;

  const ownIds = new Set<string | null>(own.map(({ id }) => id));
  const times = stored.times.filter(
    (time) => ownIds.has(time.eventId) || !isGivenBy(own, time, stored.today),
  );

  await handTimesToStaff(context, parishId);
  await storeTimes(context, 'staff', [{ stored, times }]);
}
