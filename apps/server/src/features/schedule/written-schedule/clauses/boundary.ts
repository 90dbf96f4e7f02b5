import { has, is, significant, skip, type Kind, type Phrase } from '../phrases/phrase';
import { isNamedDays, isSeparator } from './clause';

/** What is known of a line's way of writing when the words between two of its times are parted. */
export interface Style {
  /** The words before the earlier time. */
  lead: Phrase[];
  /** The days last named before a time in this line. */
  leadingDays: Phrase[];
  /** Whether the earlier time is late enough for a vigil. */
  mayBeVigil: boolean;
  /** The kinds that the line puts after its times: "8am Sunday", "4pm Confession". */
  trailing: Kind[];
}

/** Where the words between two times stop being about the first and begin to be about the second. */
export function boundaryIn(between: Phrase[], style: Style): number {
  const stop = between.findIndex((phrase) => is(phrase, 'stop'));
  if (stop >= 0) return stop;

  const start = endOfTrailingDays(between, style);
  const opener = between.findIndex(
    (_, index) => index >= start && opensClause(between, index, style),
  );
  const end = opener >= 0 ? opener : between.length;

  const separator = between.findLastIndex(
    (phrase, index) => index >= start && index < end && (isSeparator(phrase) || is(phrase, 'with')),
  );
  if (separator < 0) return end;

  // In "4pm, St. Odile Sunday 9am", the place goes with the time before it.
  const passed = significant(between.slice(separator, end));
  const isTrailer =
    passed.length > 0 && passed.every((phrase) => is(phrase, 'aside', ...style.trailing));
  return isTrailer ? end : separator;
}

/** Where the words after a line's last time stop being about it. */
export function boundaryAfter(rest: Phrase[], style: Style): number {
  const stop = rest.findIndex((phrase) => is(phrase, 'stop'));
  const nextSentence = significant(rest.slice(stop));
  const isAfterthought = nextSentence.every((phrase) =>
    is(phrase, 'doubt', 'language', 'place', 'aside'),
  );
  if (stop >= 0 && !isAfterthought) return stop;

  const day = rest.findIndex(isNamedDays);
  const isAnotherDay = day >= 0 && style.leadingDays.length > 0 && !narrows(rest[day], style);
  return isAnotherDay && !has(rest, 'except', 'vigil') ? day : rest.length;
}

/** Where the days end that belong to the earlier time, or 0 if none do. */
function endOfTrailingDays(between: Phrase[], style: Style): number {
  const first = between.findIndex((phrase) => is(phrase, 'days'));
  if (first < 0) return 0;

  const before = between.slice(0, first);
  const isAttached = !before.some(isSeparator);
  const isExcepted = has(before, 'except');
  const needsDays = style.leadingDays.length === 0;
  const isLinesStyle = needsDays && style.trailing.includes('days');
  if (!isAttached && !isExcepted && !isLinesStyle) return 0;

  const list = between.slice(0, skip(between, first, 'days', 'and', 'filler', 'monthly', 'except'));
  const mayTrail = (phrase: Phrase, index: number) =>
    is(phrase, 'days') &&
    !leadsColon(between, index) &&
    (needsDays || isExcepted || narrows(phrase, style));
  const end = list.findLastIndex(mayTrail) + 1;
  if (isLinesStyle || between.slice(end).some(isSeparator)) return end;

  // In "5pm Saturday, Sunday 9am", the last day of the list belongs to the next time.
  const last = between.slice(0, end).findLastIndex(isSeparator);
  const isParted = isExcepted || (needsDays && !has(before, 'to'));
  return isParted && last > first ? last : 0;
}

function leadsColon(phrases: Phrase[], index: number): boolean {
  return is(phrases[skip(phrases, index + 1, 'filler', 'subject', 'vigil', 'aside')], 'colon');
}

/** Whether these days are some of those already named: "Sunday 2pm - 1st Sunday". */
function narrows(phrase: Phrase | undefined, style: Style): boolean {
  const named = style.leadingDays.flatMap((each) => (each.kind === 'days' ? each.days : []));

  return (
    phrase?.kind === 'days' &&
    phrase.days.every((day) => named.some((each) => each.weekday === day.weekday))
  );
}

function opensClause(between: Phrase[], index: number, style: Style): boolean {
  const phrase = between[index];
  if (!phrase || !is(phrase, 'days', 'subject', 'language', 'place', 'doubt', 'vigil', 'stream'))
    return false;

  const next = between[skip(between, index + 1, 'filler', 'subject', 'aside')];
  if (leadsColon(between, index) || isNamedDays(phrase)) return true;
  if (style.trailing.includes(phrase.kind)) return false;

  // "5:30 Adoration and 6:00" is about the earlier time.
  const isAttached = !isSeparator(between[index - 1]);
  if (isAttached && isSeparator(next)) return false;

  if (is(phrase, 'days')) return !style.trailing.includes('subject');
  if (phrase.kind === 'subject')
    return (
      !isAttached ||
      is(next, 'days') ||
      !phrase.categories.includes('mass') ||
      has(style.lead, 'subject')
    );
  if (phrase.kind === 'doubt' && phrase.doubt !== 'season') return phrase.doubt !== 'notHeld';

  return has(style.lead, phrase.kind) || (is(phrase, 'vigil') && !style.mayBeVigil);
}
