import type { CalendarRegion, LiturgicalColour, Season } from '../src/vocabulary';

export interface DraftCelebration {
  id: string;
  rank: number;
  colour: LiturgicalColour;
}

/** A day as romcal gave it, which the rules then correct in place. */
export interface DraftDay {
  date: string;
  season: Season;
  week: number;
  own: DraftCelebration;
  /** What a priest may choose in place of the day's own celebration. */
  options: DraftCelebration[];
  /** The weekday that lies under a memorial. */
  displacedWeekday: DraftCelebration | undefined;
}

export interface DraftYear {
  year: number;
  region: CalendarRegion;
  days: DraftDay[];
}

export function dayOn({ days }: DraftYear, date: string): DraftDay {
  const day = days.find((candidate) => candidate.date === date);
  if (!day) {
    throw new Error(`The calendar has no ${date}.`);
  }

  return day;
}

export function dayOf({ days, year }: DraftYear, id: string): DraftDay {
  const day = days.find(({ own }) => own.id === id);
  if (!day) {
    throw new Error(`The calendar of ${year} has no ${id}.`);
  }

  return day;
}

export function isUnitedStates(region: CalendarRegion): boolean {
  return region !== 'general';
}
