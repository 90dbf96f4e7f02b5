import { isNamedDays, standsAlone } from '../clauses/clause';
import {
  has,
  is,
  significant,
  unbracketed,
  wording,
  type Day,
  type Phrase,
  type Subject,
} from '../phrases/phrase';
import { reasons } from '../reasons';
import type { Doubt, Half } from '../words/meaning';
import { daysIn, namedDays } from './days';

/** One thing that a heading, or the words before a time, say of the times that follow. */
export type Label = { text: string; endsWithLine?: boolean; isHeading?: boolean } & (
  | ({ kind: 'subject' } & Subject)
  /** A holy day or a date stands where days would, with no days and a doubt. */
  | { kind: 'days'; days: Day[]; doubt?: Doubt; half?: Half }
  | { kind: 'vigil' }
  | { kind: 'season'; doubt: Doubt }
  | { kind: 'language'; code: string | null }
  | { kind: 'place' }
);

/** The labels in these phrases, from the widest to the narrowest. */
export function labelsIn(phrases: Phrase[], line: string): Label[] {
  const own = phrases.filter((phrase) => !standsAlone(phrase));
  const words = unbracketed(own);
  const subject = subjectLabel(own);
  const days = daysLabel(words, line);
  const daysStart = words.find((word) => isNamedDays(word) || isSpecialDay(word))?.from ?? Infinity;

  const wide: Label[] = [];
  const narrow: Label[] = [];
  const add = (label: Label, { from }: Phrase) => (from < daysStart ? wide : narrow).push(label);

  if (subject) {
    // "Sunday Masses" heads a section, but "Friday Adoration" is one entry among the Masses.
    const headsMasses =
      subject.label.categories[0] === 'mass' &&
      !has(own.slice(0, own.indexOf(subject.phrase)), 'colon');
    if (headsMasses) wide.push(subject.label);
    else add(subject.label, subject.phrase);
  }

  const seasons = words
    .filter((word) => word.kind === 'doubt')
    .filter((word) => isSeason(words) || !isSpecialDay(word));
  if (seasons[0])
    add(
      { kind: 'season', doubt: doubtIn(words) ?? seasons[0].doubt, text: wording(line, seasons) },
      seasons[0],
    );

  const place = words.find((word) => is(word, 'place'));
  if (place) add({ kind: 'place', text: place.text }, place);

  const languages = words.filter((word) => is(word, 'language'));
  if (languages[0])
    add(
      { kind: 'language', code: languageIn(words) ?? null, text: wording(line, languages) },
      languages[0],
    );

  const vigil = words.find((word) => is(word, 'vigil'));
  if (vigil) narrow.push({ kind: 'vigil', text: vigil.text });

  return [...wide, ...(days ? [days] : []), ...narrow];
}

function subjectLabel(phrases: Phrase[]) {
  const subjects = phrases.flatMap(subjectsIn);
  const stream = phrases.find(
    (phrase, index) =>
      is(phrase, 'stream') && !(subjects.length > 0 && is(phrases[index - 1], 'and', 'with')),
  );
  const broadcast = stream ?? subjects.find((each) => each.reason === reasons.broadcast);
  if (broadcast) {
    const label: Label & Subject = {
      kind: 'subject',
      categories: [],
      reason: reasons.broadcast,
      text: broadcast.text,
    };
    return { phrase: broadcast, label };
  }

  // Of "Mass Times: Confessions", the nearer one holds. Otherwise the first is what the words are about.
  const colon = phrases.findLast(
    (phrase) => is(phrase, 'colon', 'stop', 'gap') && phrase.from < (subjects.at(-1)?.from ?? 0),
  );
  const phrase = subjects.find((each) => each.from > (colon?.from ?? -1));
  if (!phrase) return undefined;

  const label: Label & Subject = {
    kind: 'subject',
    categories: phrase.categories,
    reason: phrase.reason,
    text: phrase.text,
  };
  return { phrase, label };
}

/** Brackets give the subject only when they hold nothing else: "(Communion Service)". */
export function subjectsIn(phrase: Phrase) {
  const words =
    phrase.kind === 'aside'
      ? significant(phrase.phrases).filter((word) => !is(word, 'place', 'language'))
      : [phrase];
  return words.length === 1 ? words.filter((word) => word.kind === 'subject') : [];
}

function daysLabel(words: Phrase[], line: string): Label | undefined {
  const special = isSeason(words) ? [] : words.filter(isSpecialDay);
  const named = words.filter((word) => is(word, 'days') || special.includes(word));
  if (named.length === 0) return undefined;

  const text = wording(line, named);
  const half = words.find((word) => word.kind === 'half')?.half;
  const doubt = special.length > 0 ? doubtIn(words) : undefined;

  // With no days before it, "except Wednesday at 6pm" gives Wednesday's time.
  const isException = is(
    words.find((word) => is(word, 'days', 'except')),
    'except',
  );
  return { kind: 'days', days: isException ? daysIn(words) : namedDays(words), doubt, half, text };
}

function isSpecialDay(phrase: Phrase): boolean {
  return phrase.kind === 'doubt' && (phrase.doubt === 'holyDay' || phrase.doubt === 'date');
}

/** Whether the words hold a stretch of the year, such as "June 1 - Labor Day". */
function isSeason(words: Phrase[]): boolean {
  return words.some(
    (word, index) =>
      is(word, 'doubt') && is(words[index + 1], 'to', 'until') && is(words[index + 2], 'doubt'),
  );
}

/** What in these words shows that a time is not a plain weekly one. */
export function doubtIn(words: Phrase[]): Doubt | undefined {
  if (isSeason(words)) return 'season';

  const doubts = words.flatMap((word, index) => {
    if (word.kind !== 'doubt') return [];

    // A time for "Sundays and holy days", or "except holidays", is still weekly.
    const before = words.slice(Math.max(0, index - 4), index);
    const isAddition =
      is(before.at(-1), 'and') && before.at(-1)?.text !== ',' && is(before.at(-2), 'days');
    return word.doubt === 'holyDay' && (isAddition || has(before, 'except', 'absence'))
      ? []
      : [word.doubt];
  });

  return doubts.find((doubt) => doubt === 'notHeld' || doubt === 'date') ?? doubts[0];
}

/** The one language in these words, null for several, and undefined for none. */
export function languageIn(words: Phrase[]): string | null | undefined {
  const codes = new Set(words.flatMap((word) => (word.kind === 'language' ? [word.code] : [])));
  return codes.size > 1 ? null : [...codes][0];
}
