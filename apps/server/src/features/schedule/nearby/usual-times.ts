import { hasUsualTimesOnly, type NearbyOccurrence } from '@parish/contract';
import { calendarDay, isHolyDay } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import type { Database } from '../../../db/database';
import { toOccurrence } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import { spanOfDates } from '../events/span';

/** Marks routine Masses on a holy day as uncertain, unless the parish set that day's times. */
export async function markUsualTimes(db: Database, found: NearbyOccurrence[]) {
  const doubtful = new Set<NearbyOccurrence>();

  for (const { day, masses } of massesByHolyDay(found)) {
    const parishIds = masses.map(({ parishId }) => parishId);
    const unconfirmed = await findWithUsualTimesOnly(db, parishIds, day);

    for (const mass of masses) {
      if (unconfirmed.includes(mass.parishId)) doubtful.add(mass);
    }
  }

  return found.map((each) => ({ ...each, usualTimesOnly: doubtful.has(each) }));
}

function massesByHolyDay(found: NearbyOccurrence[]) {
  const byDate = new Map<string, { day: CalendarDay; masses: NearbyOccurrence[] }>();

  for (const mass of found.filter(({ category }) => category === 'mass')) {
    const day = calendarDay(mass.countsFor ?? mass.localDate, mass.parish.calendarRegion, 'en');
    if (!day || !isHolyDay(day)) continue;

    const holyDay = byDate.get(day.date) ?? { day, masses: [] };
    holyDay.masses.push(mass);
    byDate.set(day.date, holyDay);
  }

  return [...byDate.values()];
}

async function findWithUsualTimesOnly(db: Database, parishIds: string[], day: CalendarDay) {
  const slots = await loadSlots(db, parishIds, spanOfDates(addDays(day.date, -1), day.date));
  const times = slots.map(({ event, slot }) => toOccurrence(event, slot, []));
  const confirmations = await db
    .selectFrom('confirmedDays')
    .select(['parishId', 'date'])
    .where('parishId', 'in', parishIds)
    .where('date', '=', day.date)
    .execute();

  return parishIds.filter((id) => {
    const ownTimes = times.filter(({ parishId }) => parishId === id);
    const confirmedDays = confirmations
      .filter(({ parishId }) => parishId === id)
      .map(({ date }) => date);

    return hasUsualTimesOnly(day, { confirmedDays }, ownTimes);
  });
}
