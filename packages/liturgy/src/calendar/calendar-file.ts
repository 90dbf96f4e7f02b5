import type { CalendarRegion, Language } from '../vocabulary';

export const calendarRange = { first: '2020-01-01', last: '2040-12-31' };

/** The other regions hold only the days on which they differ from this one. */
export const baseRegion = 'us';

export const dayMarks = { obligation: 'o', fast: 'f', abstinence: 'a', vigil: 'v' };

interface StoredCelebration extends Record<Language, string> {
  id: string;
  colour: string;
  rank_num: number;
}

/**
 * Days by `MM-DD`. A day is one short string, which a phone loads far more cheaply than an object:
 * the season's index, the week, the marks and the celebrations' keys, as in `1,1,ov,Ab3x`.
 */
export type StoredYear = Record<string, string>;

/** The shape of calendar.json, which `npm run calendar:generate` writes. */
export interface CalendarFile {
  celebrations: Record<string, StoredCelebration>;
  regions: Record<CalendarRegion, Record<string, StoredYear>>;
}
