import { addDays, datesBetween, dayOfWeek, daysBetween } from '@parish/liturgy/dates';
import type { CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import { isCelebration, namesDay, titleOn } from './celebrations';
import type { WrittenDate } from './dates';

/** A short line, or one of its columns. */
export interface Phrase {
  dates: WrittenDate[];
  /** Those other than its date and the parish's name. */
  words: string;
  /** It is among the first or the largest lines. */
  isProminent: boolean;
}

interface Candidate {
  date: string;
  language: Language;
}

// An edition is seldom brought in much later, or much earlier, than this.
const daysLate = 14;
const daysEarly = 90;
// An older date is the parish's founding.
const daysOld = 15 * 365;

/** Goes from the strongest evidence to the weakest, and stops at the first that it finds. */
export function guessDate(
  phrases: Phrase[],
  today: string,
  region: CalendarRegion,
): Candidate | undefined {
  const nearDates = datesBetween(addDays(today, -daysLate), addDays(today, daysEarly));
  const titles = phrases.filter(({ isProminent }) => isProminent).map(({ words }) => words);

  const isNear = ({ date }: Candidate) => nearDates.includes(date);
  const isSunday = ({ date }: Candidate) => dayOfWeek(date) === 0;
  const isNamed = ({ date }: Candidate) => titles.some((title) => namesDay(title, date, region));

  const written = phrases
    .flatMap(({ dates, words, isProminent }) =>
      dates.map((each) => {
        const isAlone = words === '' || isCelebration(words) || namesDay(words, each.date, region);
        return { ...each, isProminent, isAlone };
      }),
    )
    .filter((each) => daysBetween(each.date, today) < daysOld)
    .filter((each) => each.isCertain || isNamed(each) || (isSunday(each) && isNear(each)));
  const prominent = written.filter(({ isProminent }) => isProminent);

  const nearFeasts = nearDates.filter((date) => titleOn(date, region, 'en'));
  const named = titles.flatMap((title) =>
    nearFeasts
      .filter((date) => namesDay(title, date, region))
      .map((date): Candidate => ({ date, language: 'en' }))
      .filter((each) => isSunday(each) || isCelebration(title)),
  );

  const evidence: Candidate[][] = [
    prominent.filter((each) => each.isAlone && (each.isCertain || isNamed(each))),
    prominent.filter(isNamed),
    named,
    // "Week of March 14"
    prominent.filter((each) => isSunday(each) && isNear(each)),
    // A running head
    written.filter((each) => each.isAlone && each.isCertain && isSunday(each)),
    prominent.filter((each) => isSunday(each) || isNear(each)),
  ];

  let best = evidence.find((candidates) => candidates.length > 0) ?? [];
  for (const isBetter of [isNear, isSunday, isNamed]) {
    if (best.some(isBetter)) best = best.filter(isBetter);
  }
  return best[0];
}
