import type { Intention, Occurrence } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { dotted, titleWithLanguage } from '@parish/presentation';
import { clockTime, dateWithYear, shortDate, weekdayName } from '../../ui/dates';

/** "Sun, Jan 10, 2027, 9:00 AM". Intentions are often taken a year ahead. */
function startName(start: string): string {
  return `${weekdayName(start)}, ${dateWithYear(start)}, ${clockTime(start)}`;
}

export function weekName(monday: string): string {
  return `${shortDate(monday)} – ${dateWithYear(addDays(monday, 6))}`;
}

export function massDetails(mass: Occurrence): string {
  return dotted(titleWithLanguage(mass, 'en'), mass.church?.name, mass.location);
}

export function massName(mass: Occurrence): string {
  return dotted(startName(mass.start), massDetails(mass));
}

export function intentionsMassName({ start, title, churchName }: Intention): string {
  return dotted(startName(start), title, churchName);
}
