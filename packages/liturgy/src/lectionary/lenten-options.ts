import type { CalendarDay } from '../vocabulary';
import { sundayCycle } from './cycles';
import { feastReadings } from './feast-days';
import type { NamedMass } from './table-types';
import { lentOptionalMasses, lentSundays } from './tables/lent';

const scrutinyWeeks = [3, 4, 5];

/**
 * Year A's Gospels for the third, fourth and fifth Sundays of Lent prepare adults for baptism, in
 * rites called the scrutinies. The Lectionary allows them in every year.
 */
export function lentenOptions(day: CalendarDay): NamedMass[] {
  if (day.season !== 'lent' || !scrutinyWeeks.includes(day.season_week)) return [];

  return day.weekday === 'sunday' ? yearASunday(day) : optionalWeekdayMass(day);
}

function yearASunday(day: CalendarDay): NamedMass[] {
  const readings = lentSundays[day.season_week]?.A;

  return readings && sundayCycle(day.date) !== 'A' ? [{ mass: 'year-a', readings }] : [];
}

/** It may replace any weekday of its week, but not a solemnity or feast. */
function optionalWeekdayMass(day: CalendarDay): NamedMass[] {
  const readings = lentOptionalMasses[day.season_week];
  const isFeastDay = feastReadings(day.celebrations[0], day) !== undefined;

  return readings && !isFeastDay ? [{ mass: 'optional', readings }] : [];
}
