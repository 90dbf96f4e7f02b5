export const calendarRegions = ['us', 'us-ascension-thursday', 'general'] as const;
export type CalendarRegion = (typeof calendarRegions)[number];

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

export const seasons = ['advent', 'christmas', 'lent', 'triduum', 'easter', 'ordinary'] as const;
export type Season = (typeof seasons)[number];

export const liturgicalColours = [
  'white',
  'red',
  'green',
  'violet',
  'rose',
  'black',
  'gold',
] as const;
export type LiturgicalColour = (typeof liturgicalColours)[number];

export const weekdays = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof weekdays)[number];

/** From this time on the parish's clock, a Mass may be the next day's. */
export const eveningBegins = '16:00';

export const readingKinds = ['first', 'psalm', 'second', 'acclamation', 'gospel'] as const;
export type ReadingKind = (typeof readingKinds)[number];

/** Which of a celebration's Masses a set of readings belongs to. */
export const masses = [
  'day',
  'vigil',
  'extended-vigil',
  'night',
  'dawn',
  'evening',
  'chrism',
  'year-a',
  'optional',
] as const;
export type Mass = (typeof masses)[number];

/** The Lectionary's lists of readings for any saint of one kind. */
export const commons = ['mary', 'martyrs', 'pastors', 'virgins', 'holy-men-and-women'] as const;
export type Common = (typeof commons)[number];

export interface Celebration {
  /** The same in every year, region and language. The lectionary is keyed by it. */
  id: string;
  title: string;
  colour: LiturgicalColour;
  rank: string;
  /** The place in the Table of Liturgical Days: the lower number takes precedence. */
  rank_num: number;
}

export interface CalendarDay {
  date: string;
  weekday: Weekday;
  season: Season;
  season_week: number;
  /** The day's own celebration, which gives the day its colour, then any that may replace it. */
  celebrations: [Celebration, ...Celebration[]];
  /** True on Sundays and holy days of obligation. */
  obligation: boolean;
  fast: boolean;
  abstinence: boolean;
  /** True when the day's own celebration has a Mass of its own for the evening before. */
  has_vigil: boolean;
}
