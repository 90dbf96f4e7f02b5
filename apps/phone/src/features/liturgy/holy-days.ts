import { isHolyDay } from '@parish/liturgy/calendar';
import type { CalendarDay, CalendarRegion } from '@parish/liturgy/vocabulary';
import type { Calendar } from './phones-calendar';

export interface HolyDay {
  day: CalendarDay;
  /** Those that keep it on that date. */
  regions: CalendarRegion[];
}

/** The holy days that any of the parishes keeps on these dates. With no parish, the country's. */
export function holyDaysAmong(
  dates: string[],
  parishes: { calendarRegion: CalendarRegion }[],
  calendar: Calendar,
) {
  const regions = new Set(parishes.map(({ calendarRegion }) => calendarRegion));
  if (regions.size === 0) regions.add('us');

  const byDate = new Map<string, HolyDay>();

  for (const date of dates) {
    for (const region of regions) {
      const day = calendar(date, region);
      if (!day || !isHolyDay(day)) continue;

      const holyDay = byDate.get(date) ?? { day, regions: [] };
      holyDay.regions.push(region);
      byDate.set(date, holyDay);
    }
  }

  return [...byDate.values()];
}

/** What the day asks of Catholics, as a key of the catalogue. */
export function observanceKey({ obligation }: CalendarDay) {
  return obligation ? 'liturgy.observance.holyDay' : 'liturgy.observance.fastAndAbstinence';
}
