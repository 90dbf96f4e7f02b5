import { reasons } from '../reasons';
import { has, is, longestPhrase, skip, type Phrase, type Rule, type Subject } from './phrase';

/** "Mass", "Confession and Adoration", "Rosary & Holy Hour" or "funeral Mass". */
export const subject: Rule = (phrases, index) => {
  if (!is(phrases[index], 'category', 'activity')) return undefined;

  const before = phrases.slice(Math.max(0, index - 6), index);
  const opener = before.findLast(
    (each) => !is(each, 'filler', 'days', 'time', 'half', 'vigil', 'to'),
  );
  const followsTime =
    has(before.slice(-3), 'time') && !is(before.at(-1), 'and', 'stop', 'gap', 'then', 'with');

  let end = index + 1;
  while (end < index + longestPhrase) {
    const next = skip(phrases, end, 'and', 'filler', 'with');
    if (!is(phrases[next], 'category', 'activity')) break;

    // In "8:00 Mass and Confessions 9:00" or "after Mass, Adoration 9-5", the second has its own time.
    const isSpokenFor =
      is(opener, 'relative', 'no') ||
      (followsTime && (next > end || is(phrases[next], 'category')));
    if (isSpokenFor && leadsTime(phrases, next)) break;
    end = next + 1;
  }

  return {
    meaning: { kind: 'subject', ...subjectOf(phrases.slice(index, end)) },
    count: end - index,
  };
};

function leadsTime(phrases: Phrase[], index: number): boolean {
  const next = skip(
    phrases,
    index,
    'category',
    'activity',
    'at',
    'colon',
    'filler',
    'days',
    'to',
    'duration',
  );
  return is(phrases[next], 'time', 'relative', 'until') || has(phrases.slice(index, next), 'colon');
}

function subjectOf(words: Phrase[]): Subject {
  const categories = words.flatMap((word) => (word.kind === 'category' ? [word.category] : []));
  const activities = words.filter((word) => word.kind === 'activity');
  const overruling = activities.find((activity) => activity.overrules);

  // "Mass Times and Office Hours" heads both. With "Mass or Communion Service" there may be no Mass.
  const isList =
    words.some((word) => is(word, 'and')) && overruling?.reason !== reasons.communionService;
  if (categories.length > 0 && (!overruling || isList))
    return { categories: [...new Set(categories)] };

  return { categories: [], reason: (overruling ?? activities[0])?.reason };
}

/** "No Mass", "no 8:00 Mass" or "none". The "no" of "no music" is a plain word. */
export const absence: Rule = (phrases, index) => {
  if (!is(phrases[index], 'no')) return undefined;

  let last = skip(phrases, index + 1, 'filler', 'time', 'half', 'vigil', 'language');
  const daily = phrases[last];
  if (daily?.kind === 'days' && daily.loose && is(phrases[last + 1], 'subject')) last++;

  const denied = phrases[last];
  const category = denied?.kind === 'subject' ? denied.categories[0] : undefined;
  if (!category && is(denied, 'word', 'subject', 'stream', 'arrangement')) {
    const deniesMass = /^public/i.test(denied?.text ?? '');
    return {
      meaning: deniesMass ? { kind: 'doubt', doubt: 'notHeld' } : { kind: 'word' },
      count: last + 1 - index,
    };
  }

  const words = phrases.slice(index, category ? last + 1 : last);
  const clock = words.find((word) => word.kind === 'time')?.start;
  const half = words.find((word) => word.kind === 'half')?.half;
  return { meaning: { kind: 'absence', category, clock, half }, count: words.length };
};
