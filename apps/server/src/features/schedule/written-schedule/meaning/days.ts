import { weeksOfMonth } from '@parish/contract';
import { beforeSequel, isNamedDays, standsAlone, type Clause } from '../clauses/clause';
import { has, is, unbracketed, type Day, type Phrase } from '../phrases/phrase';
import { reasons } from '../reasons';

/** The days that these phrases name, less those after "except". */
export function namedDays(phrases: Phrase[]): Day[] {
  const { included, excepted } = splitAtExcept(phrases);
  return lessExcepted(inWeeks(daysIn(included), included), excepted);
}

/** The days of a clause: those above or before it, unless the words after it name others. */
export function daysOf(clause: Clause, inherited: Day[]): Day[] {
  const own = splitAtExcept(aboutTheTime(clause.trail));
  const shared = splitAtExcept(clause.shared);

  // "Sunday 8, 10, 2pm first Sunday" narrows the last time alone.
  const isInherited = (day: Day) => inherited.some((each) => each.weekday === day.weekday);
  const narrowsAnother = daysIn(shared.included).every((day) => day.week && isInherited(day));
  const after = narrowsAnother ? own.included : [...own.included, ...shared.included];

  const days =
    after.some(isNamedDays) || namesGroup(after) || inherited.length === 0
      ? daysIn(after)
      : inherited;
  const lead = has(clause.lead, 'days') ? [] : clause.lead;

  const withoutMass = unbracketed(clause.trail.filter(isCommunionService));
  return lessExcepted(inWeeks(days, [...lead, ...own.included]), [
    ...own.excepted,
    ...shared.excepted,
    ...withoutMass,
  ]);
}

/** Keeps days to the weeks that stand apart from them, as in "Sunday 2pm (1st and 3rd)". */
function inWeeks(days: Day[], phrases: Phrase[]): Day[] {
  const weeks = new Set(
    phrases.flatMap((phrase) => (phrase.kind === 'ordinal' ? [phrase.week] : [])),
  );
  if (weeks.size === 0) return days;

  return days.flatMap((day) =>
    [...weeks, ...(day.week ? [day.week] : [])].map((week) => ({ ...day, week })),
  );
}

function lessExcepted(days: Day[], excepted: Phrase[]): Day[] {
  return without(days, has(excepted, 'ordinal') ? inWeeks(days, excepted) : daysIn(excepted));
}

/** "8am weekdays" names its days. The "daily" of "8am Daily Mass" only names the Mass. */
function namesGroup(phrases: Phrase[]): boolean {
  return daysIn(phrases).length > 0 && !has(phrases, 'subject');
}

/** The words after a time, without those that are about something else. */
export function aboutTheTime(trail: Phrase[]): Phrase[] {
  const own = beforeSequel(trail).filter((phrase) => !standsAlone(phrase) && !isSideNote(phrase));
  return own.flatMap((phrase) => beforeSequel(unbracketed([phrase])));
}

/** Brackets whose days are not those of the time: "Mon-Fri 8am (school Mass on Friday)". */
export function isSideNote(phrase: Phrase): boolean {
  if (phrase.kind !== 'aside' || !has(phrase.phrases, 'days') || has(phrase.phrases, 'vigil'))
    return false;

  const { phrases, text } = phrase;
  const before = phrases.slice(
    0,
    phrases.findIndex((each) => is(each, 'days')),
  );
  if (has(before, 'word', 'subject', 'then', 'with', 'place', 'stream')) return true;
  if (is(phrases[before.length + 1], 'colon')) return true;
  if (has(before, 'language')) return /^on$/i.test(before[1]?.text ?? '');

  const restricts = /\b(only|solo|except)\b/i.test(text) || daysIn(phrases).some((day) => day.week);
  return (
    isCommunionService(phrase) ||
    (!restricts && has(phrases, 'word', 'subject', 'place', 'language'))
  );
}

function isCommunionService(aside: Phrase): boolean {
  return unbracketed([aside]).some(
    (word) => word.kind === 'subject' && word.reason === reasons.communionService,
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
