import { weekdays, type Weekday, type WeekOfMonth } from '@parish/contract';
import { is, longestPhrase, skip, type Phrase, type Rule } from './phrase';

/** "W" is a day in "M, W, F" and "W 6pm", but not in "530 W Mill St". */
export const strayLetter: Rule = (phrases, index) => {
  const phrase = phrases[index];
  if (phrase?.kind !== 'day' || !phrase.short || phrases.length === 1) return undefined;

  const next = phrases[skip(phrases, index + 1, 'and', 'to', 'colon', 'gap', 'at')];
  const previous = phrases[index - (is(phrases[index - 1], 'and', 'to') ? 2 : 1)];
  const endsList = is(previous, 'day', 'ordinal', 'clock') && !is(phrases[index + 1], 'word');

  return is(next, 'day', 'clock') || endsList ? undefined : { meaning: { kind: 'word' }, count: 1 };
};

/** The date in "Monday 11th" and in "Sun 10 8:00am". */
export const dayOfMonth: Rule = (phrases, index) => {
  const [phrase, next] = [phrases[index], phrases[index + 1]];
  const isNumber = /^\d{1,2}(st|nd|rd|th)?$/i.test(phrase?.text ?? '');
  if (!isNumber || !is(phrases[index - 1], 'day')) return undefined;

  const leadsEarlierTime =
    phrase?.kind === 'clock' &&
    next?.kind === 'clock' &&
    !next.bare &&
    next.clock.hour <= phrase.clock.hour;
  return is(phrase, 'word') || leadsEarlierTime
    ? { meaning: { kind: 'doubt', doubt: 'date' }, count: 1 }
    : undefined;
};

/** "Sunday", "Mon-Fri", "weekdays" or "1st & 3rd Sunday". */
export const days: Rule = (phrases, index) => {
  const { weeks, next } = ordinalsAt(phrases, index);
  const first = phrases[next];
  if (first?.kind !== 'day' && first?.kind !== 'dayGroup') return undefined;

  const range = rangeAt(phrases, next);
  const named = range?.weekdays ?? first.weekdays;
  const everyWeek = weeks.length === 0 ? sharedWeek(phrases, index) : weeks;

  return {
    meaning: {
      kind: 'days',
      days: named.flatMap((weekday) => everyWeek.map((week) => ({ weekday, week }))),
      loose: first.kind === 'dayGroup',
    },
    count: (range?.last ?? next) + 1 - index,
  };
};

function ordinalsAt(phrases: Phrase[], index: number) {
  const weeks: WeekOfMonth[] = [];
  let next = index;

  for (let phrase = phrases[next]; phrase?.kind === 'ordinal'; phrase = phrases[next]) {
    if (next > index + longestPhrase) break;
    weeks.push(phrase.week);

    const last = phrases[next + 2];
    if (is(phrases[next + 1], 'to') && last?.kind === 'ordinal') {
      weeks.push(...([2, 3, 4] as const).filter((week) => week > phrase.week && week < last.week));
    }
    next = skip(phrases, next + 1, 'and', 'to');
  }

  return { weeks, next };
}

/** "First Friday and Saturday" means the first Saturday too. */
function sharedWeek(phrases: Phrase[], index: number): (WeekOfMonth | null)[] {
  const [ordinal, day, joiner] = [phrases[index - 3], phrases[index - 2], phrases[index - 1]];
  const isShared = is(day, 'day') && is(joiner, 'and') && joiner?.text !== ',';

  return [isShared && ordinal?.kind === 'ordinal' ? ordinal.week : null];
}

function rangeAt(phrases: Phrase[], index: number) {
  if (!is(phrases[index + 1], 'to', 'until')) return undefined;

  const last = skip(phrases, index + 2, 'filler', 'to');
  const [from, to] = [weekdayOf(phrases[index]), weekdayOf(phrases[last])];
  if (!from || !to) return undefined;

  // "Mon-Wed-Fri" is a list.
  const continues = is(phrases[last + 1], 'to') && is(phrases[last + 2], 'day');
  const isContinued = is(phrases[index - 1], 'to') && is(phrases[index - 2], 'day');
  if (continues || isContinued) return undefined;

  const fortnight = [...weekdays, ...weekdays];
  const start = fortnight.indexOf(from);
  return { weekdays: fortnight.slice(start, fortnight.indexOf(to, start) + 1), last };
}

function weekdayOf(phrase: Phrase | undefined): Weekday | undefined {
  return phrase?.kind === 'day' ? phrase.weekdays[0] : undefined;
}

/** The "before First Friday" of "Thursday before First Friday", which is in no fixed week. */
export const dayBesideDay: Rule = (phrases, index) => {
  if (!is(phrases[index], 'relative')) return undefined;
  if (!is(phrases[index - (is(phrases[index - 1], 'open') ? 2 : 1)], 'days')) return undefined;

  const last = skip(phrases, index + 1, 'filler', 'to');
  const isOfMass =
    is(phrases[last + 1], 'subject', 'vigil', 'half') || is(phrases[last + 2], 'subject');
  if (!is(phrases[last], 'days') || isOfMass) return undefined;

  return { meaning: { kind: 'doubt', doubt: 'irregular' }, count: last + 1 - index };
};

/** An ordinal that counts no day is a plain word, as in "2nd floor". */
export const strayOrdinal: Rule = (phrases, index) =>
  is(phrases[index], 'ordinal') && is(phrases[index + 1], 'word', 'patron', 'category', 'activity')
    ? { meaning: { kind: 'word' }, count: 1 }
    : undefined;
