import { isNamedDays, standsAlone } from '../clauses/clause';
import {
  has,
  is,
  significant,
  spanOf,
  unbracketed,
  type Day,
  type Phrase,
  type Subject,
} from '../phrases/phrase';
import { reasons } from '../reasons';
import type { Doubt, Half, Span } from '../words/meaning';
import { daysIn, namedDays } from './days';
import { doubtIn, isSeason, isSpecialDay } from './doubts';

/** One thing that a heading, or the words before a time, say of the times that follow. */
export type Label = Span & { text: string; endsWithLine?: boolean; isHeading?: boolean } & (
    | ({ kind: 'subject' } & Subject)
    /** A holy day or a date stands where days would, with no days and a doubt. */
    | { kind: 'days'; days: Day[]; doubt?: Doubt; half?: Half }
    | { kind: 'vigil' }
    | { kind: 'season'; doubt: Doubt | undefined }
    | { kind: 'language'; code: string | null }
    /** `isGuess` marks a name that is a place only by where it stands, such as a town's. */
    | { kind: 'place'; isGuess?: boolean }
  );

/** The labels in these phrases, from the widest to the narrowest. */
export function labelsIn(phrases: Phrase[], line: string): Label[] {
  const own = phrases.filter((phrase) => !standsAlone(phrase));
  const words = unbracketed(own);

  const days = dayGroups(own).flatMap((group) => daysLabel(group, line) ?? []);
  const others = [
    subjectLabel(own),
    seasonLabel(own, line),
    placeLabel(words),
    languageLabel(words, line),
    vigilLabel(words),
  ].filter((label) => label !== undefined);

  const daysStart = words.find((word) => isNamedDays(word) || isSpecialDay(word))?.from ?? Infinity;
  const colon = own.find((phrase) => is(phrase, 'colon'))?.from ?? Infinity;
  const isWide = (label: Label) => {
    if (label.kind === 'vigil' || (label.kind === 'season' && label.doubt === 'irregular'))
      return false;

    // "Sunday Masses" heads a section, but "Friday Adoration" is one entry among the Masses.
    const headsMasses =
      label.kind === 'subject' && label.categories[0] === 'mass' && label.from < colon;
    return headsMasses || label.from < daysStart;
  };

  return [...others.filter(isWide), ...days, ...others.filter((label) => !isWide(label))];
}

function subjectLabel(phrases: Phrase[]): Label | undefined {
  const subjects = phrases.flatMap(subjectsIn);

  // "Mass Times and Livestream" heads Masses, and "Livestream Mass" does not.
  const stream = phrases.find(
    (phrase, index) =>
      is(phrase, 'stream') && !(subjects.length > 0 && is(phrases[index - 1], 'and', 'with')),
  );
  const broadcast = stream ?? subjects.find((each) => each.reason === reasons.broadcast);
  if (broadcast)
    return { ...broadcast, kind: 'subject', categories: [], reason: reasons.broadcast };

  // Of "Mass Times: Confessions", the nearer one holds. Otherwise the first is what the words are about.
  const lastStart = subjects.findLast(({ reason }) => reason !== reasons.opening)?.from ?? 0;
  const colon = phrases.findLast(
    (phrase) => is(phrase, 'colon', 'stop', 'gap') && phrase.from < lastStart,
  );
  return subjects.find((each) => each.from > (colon?.from ?? -1));
}

function seasonLabel(phrases: Phrase[], line: string): Label | undefined {
  const words = unbracketed(phrases);
  const isStretch = isSeason(words);
  const tellsSeason = (word: Phrase) =>
    is(word, 'doubt', 'allYear') && (isStretch || !isSpecialDay(word));
  if (!words.some(tellsSeason)) return undefined;

  const told = phrases.filter(
    (phrase) => is(phrase, 'except') || unbracketed([phrase]).some(tellsSeason),
  );
  return { kind: 'season', doubt: doubtIn(words), ...spanOf(told, line) };
}

function placeLabel(words: Phrase[]): Label | undefined {
  return words.find((word) => word.kind === 'place');
}

function languageLabel(words: Phrase[], line: string): Label | undefined {
  const code = languageIn(words);
  const names = words.filter((word) => is(word, 'language'));

  return code === undefined ? undefined : { kind: 'language', code, ...spanOf(names, line) };
}

function vigilLabel(words: Phrase[]): Label | undefined {
  const vigil = words.find((word) => is(word, 'vigil'));
  return vigil && { ...vigil, kind: 'vigil' };
}

/** Brackets give the subject only when they hold nothing else: "(Communion Service)". */
export function subjectsIn(phrase: Phrase) {
  const words =
    phrase.kind === 'aside'
      ? significant(phrase.phrases).filter((word) => !is(word, 'place', 'language'))
      : [phrase];
  return words.length === 1 ? words.filter((word) => word.kind === 'subject') : [];
}

/** "Sunday Masses: Saturday" and "Sunday obligation Saturday" are a day under a heading, not lists. */
function dayGroups(phrases: Phrase[]): Phrase[][] {
  const lastDay = phrases.findLastIndex(isNamedDays);
  const endsHeading = (phrase: Phrase, index: number) =>
    is(phrase, 'subject', 'colon') ||
    (is(phrase, 'filler') && isNamedDays(phrases[index - 1]) && isNamedDays(phrases[index + 1]));
  const divide = phrases.slice(0, Math.max(0, lastDay)).findLastIndex(endsHeading);

  const isOneList = divide < 0 || has(phrases.slice(divide), 'except');
  return isOneList ? [phrases] : [phrases.slice(0, divide), phrases.slice(divide)];
}

function daysLabel(phrases: Phrase[], line: string): Label | undefined {
  const words = unbracketed(phrases);
  const isSpecial = !isSeason(words) && words.some(isSpecialDay);
  const tellsDays = (word: Phrase) => is(word, 'days') || (isSpecial && isSpecialDay(word));
  const told = phrases.filter((phrase) => unbracketed([phrase]).some(tellsDays));
  if (told.length === 0) return undefined;

  // With no days before it, "except Wednesday at 6pm" gives Wednesday's time.
  const first = words.find((word) => is(word, 'days', 'except'));

  return {
    kind: 'days',
    days: is(first, 'except') ? daysIn(words) : namedDays(words),
    doubt: isSpecial ? doubtIn(words) : undefined,
    half: words.find((word) => word.kind === 'half')?.half,
    ...spanOf(told, line),
  };
}

/** The one language in these words, null for several, and undefined for none. */
export function languageIn(words: Phrase[]): string | null | undefined {
  const codes = new Set(words.flatMap((word) => (word.kind === 'language' ? [word.code] : [])));
  return codes.size > 1 ? null : [...codes][0];
}
