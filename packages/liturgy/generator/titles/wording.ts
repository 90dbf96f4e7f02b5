/** A Sunday or weekday that is named after its place in a season. */
export interface DayInSeason {
  season: string;
  week: number;
  weekday: string;
}

/** How one language names celebrations. Seasons and weekdays come as romcal's ids spell them. */
export interface Wording {
  dayInSeason: (day: DayInSeason) => string;
  afterEpiphany: (weekday: string) => string;
  afterAshWednesday: (weekday: string) => string;
  inEasterOctave: (weekday: string) => string;
  lateAdventWeekday: (dayOfDecember: string) => string;
  christmasWeekday: (dayOfJanuary: string) => string;
  /** Titles by id, where romcal has none, has a mistake or departs from the Missal. */
  titles: Record<string, string>;
}

export function wordFor(words: Record<string, string>, key: string | number): string {
  const word = words[key];
  if (!word) {
    throw new Error(`There is no word for ${key}.`);
  }

  return word;
}
