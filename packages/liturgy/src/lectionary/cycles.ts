import { sundayOnOrAfter } from '../dates';

export type SundayCycle = 'A' | 'B' | 'C';

/** A year that divides by three is Year C. */
export function sundayCycle(date: string): SundayCycle {
  const remainder = liturgicalYear(date) % 3;

  if (remainder === 1) return 'A';
  if (remainder === 2) return 'B';
  return 'C';
}

/** Odd years are Year I. */
export function weekdayCycle(date: string): 'I' | 'II' {
  return liturgicalYear(date) % 2 === 1 ? 'I' : 'II';
}

/** The Church's year begins with Advent, and takes the number of the year in which it ends. */
function liturgicalYear(date: string): number {
  const year = Number(date.slice(0, 4));
  const firstSundayOfAdvent = sundayOnOrAfter(`${year}-11-27`);

  return date >= firstSundayOfAdvent ? year + 1 : year;
}
