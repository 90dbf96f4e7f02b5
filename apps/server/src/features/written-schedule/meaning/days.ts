import { weeksOfMonth } from '@parish/contract';
import { isNamedDays, standsAlone, type Clause } from '../clauses/clause';
import { has, is, unbracketed, type Day, type Phrase } from '../phrases/phrase';

/** The days that these phrases name, less those after "except". */
export function namedDays(phrases: Phrase[]): Day[] {
  const { included, excepted } = splitAtExcept(phrases);
  return without(daysIn(included), daysIn(excepted));
}

/** The days of a clause: those above or before it, unless the words after it name others. */
export function daysOf(clause: Clause, inherited: Day[]): Day[] {
  const trail = unbracketed(clause.trail.filter((phrase) => !standsAlone(phrase)));
  const own = splitAtExcept(aboutTheTime(clause.trail));
  const shared = splitAtExcept(clause.shared);

  // "Sunday 8, 10, 2pm first Sunday" narrows the last time alone.
  const isNarrowing = daysIn(shared.included).every(
    (day) => day.week !== null && inherited.some((each) => each.weekday === day.weekday),
  );
  const after = [...own.included, ...(isNarrowing ? [] : shared.included)];
  const days =
    after.some(isNamedDays) || inherited.length === 0 || namesGroup(after)
      ? daysIn(after)
      : inherited;

  const weeks = [...unbracketed(clause.lead), ...own.included].flatMap((phrase) =>
    phrase.kind === 'ordinal' ? [phrase.week] : [],
  );
  const narrowed =
    weeks.length > 0
      ? days.flatMap((day) => [...new Set(weeks)].map((week) => ({ ...day, week })))
      : days;

  const excepted = [...splitAtExcept(trail).excepted, ...shared.excepted];
  const exceptedWeeks = excepted.flatMap((phrase) =>
    phrase.kind === 'ordinal' ? days.map((day) => ({ ...day, week: phrase.week })) : [],
  );
  return without(narrowed, [...daysIn(excepted), ...exceptedWeeks]);
}

/** "8am weekdays" names its days. The "daily" of "8am Daily Mass" only names the Mass. */
function namesGroup(phrases: Phrase[]): boolean {
  return daysIn(phrases).length > 0 && !has(phrases, 'subject');
}

/** Leaves out days that are about something else: "8am (school Mass on Friday)". */
export function aboutTheTime(trail: Phrase[]): Phrase[] {
  const end = trail.findIndex((phrase) => is(phrase, 'then', 'with'));
  const own = end < 0 ? trail : trail.slice(0, end);

  return unbracketed(own.filter((phrase) => !standsAlone(phrase) && !isSideNote(phrase)));
}

function isSideNote(phrase: Phrase): boolean {
  if (phrase.kind !== 'aside') return false;

  const day = phrase.phrases.findIndex((each) => is(each, 'days'));
  return (
    day > 0 &&
    has(phrase.phrases.slice(0, day), 'word', 'subject', 'then', 'with', 'place', 'stream')
  );
}

function splitAtExcept(phrases: Phrase[]) {
  const except = phrases.findIndex((phrase) => is(phrase, 'except'));
  if (except < 0) return { included: phrases, excepted: [] };

  return { included: phrases.slice(0, except), excepted: phrases.slice(except) };
}

export function daysIn(phrases: Phrase[]): Day[] {
  const named = phrases.some(isNamedDays) ? phrases.filter(isNamedDays) : phrases;
  const days = named.flatMap((phrase) => (phrase.kind === 'days' ? phrase.days : []));
  const distinct = [...new Map(days.map((day) => [`${day.week} ${day.weekday}`, day])).values()];

  // "Friday (First Friday)" is the first Friday alone.
  return distinct.filter(
    (day) =>
      day.week !== null ||
      !distinct.some((other) => other.weekday === day.weekday && other.week !== null),
  );
}

export function without(days: Day[], excepted: Day[]): Day[] {
  return days.flatMap((day) => {
    const weeks = excepted.filter((each) => each.weekday === day.weekday).map((each) => each.week);
    if (weeks.includes(null) || weeks.includes(day.week)) return [];
    if (weeks.length === 0 || day.week !== null) return [day];

    // The last such day of a month is its fourth or its fifth, so neither is certain.
    const off = weeks.includes(-1) ? [...weeks, 4, 5] : [...weeks, -1];
    return weeksOfMonth.filter((week) => !off.includes(week)).map((week) => ({ ...day, week }));
  });
}
