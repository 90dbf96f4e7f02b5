import { triduumDatesOf } from '../../calendar/triduum';
import { addDays, daysBetween } from '../../dates';
import { daysInNovena } from './count';
import type { Novena } from './novena';
import { toGod } from './to-god';
import { toTheSaints } from './to-the-saints';

export const novenas = [...toGod, ...toTheSaints];

export function findNovena(id: string): Novena | undefined {
  return novenas.find((novena) => novena.id === id);
}

/** The start of its customary days that are running or come next. Undefined beyond the calendar. */
export function customaryStartOf(novena: Novena, today: string): string | undefined {
  const year = Number(today.slice(0, 4));

  return [startIn(year, novena), startIn(year + 1, novena)].find(
    (start) => start !== undefined && daysBetween(start, today) < daysInNovena,
  );
}

function startIn(year: number, { start }: Novena) {
  if ('monthAndDay' in start) return `${year}-${start.monthAndDay}`;

  const holySaturday = triduumDatesOf(year).at(-1);

  return holySaturday && addDays(holySaturday, 1 + start.daysFromEaster);
}
