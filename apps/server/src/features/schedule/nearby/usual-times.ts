import { hasUsualTimesOnly, type NearbyOccurrence } from '@parish/contract';
import { calendarDay, isHolyDay } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { listOccurrences } from '../events/list-occurrences';

/** Marks routine Masses on a holy day as uncertain, unless the parish set that day's times. */
export async function markUsualTimes(context: Context, found: NearbyOccurrence[]) {
  const uncertain: NearbyOccurrence[] = [];

  for (const { day, masses } of massesByHolyDay(found)) {
    uncertain.push(...(await keepUncertain(context, masses, day)));
  }

  return found.map((each) => ({ ...each, usualTimesOnly: uncertain.includes(each) }));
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

async function keepUncertain(context: Context, masses: NearbyOccurrence[], day: CalendarDay) {
  const parishIds = masses.map(({ parishId }) => parishId);
  const eve = addDays(day.date, -1);
  const times = await listOccurrences(context, { parishIds, from: eve, to: day.date });
  const confirmations = await context.db
    .selectFrom('confirmedDays')
    .select(['parishId', 'date'])
    .where('parishId', 'in', parishIds)
    .where('date', '=', day.date)
    .execute();

  return masses.filter((mass) => {
    const ownTimes = times.filter(({ parishId }) => parishId === mass.parishId);
    const confirmedDays = confirmations
      .filter(({ parishId }) => parishId === mass.parishId)
      .map(({ date }) => date);

    return hasUsualTimesOnly(day, { confirmedDays }, ownTimes);
  });
}
