import { has, is, skip, type Phrase, type Rule } from './phrase';

/** "30 minutes before each Mass" or "after the 8:00 Mass until noon". Its times start nothing. */
export const relativeTime: Rule = (phrases, index) => {
  const relative = skip(phrases, index, 'duration');
  if (!is(phrases[relative], 'relative')) return undefined;

  // "During Lent" tells the season, not the time.
  const object = skip(phrases, relative + 1, 'filler', 'to');
  if (is(phrases[object], 'doubt')) return { meaning: { kind: 'filler' }, count: 1 };

  const end = endOfUntil(phrases, endOfEvent(phrases, relative + 1));
  return { meaning: { kind: 'remark', isRelative: true }, count: end - index };
};

/** Passes "the Friday 7am Mass" or "la misa de las 7". */
function endOfEvent(phrases: Phrase[], index: number): number {
  const first = skip(phrases, index, 'filler', 'to');
  if (is(phrases[first], 'and')) return index;

  const name = skip(phrases, first, 'filler', 'days', 'time', 'and', 'half', 'vigil', 'language');
  const event = is(phrases[name], 'word') ? name + 1 : name;
  if (!is(phrases[event], 'subject')) return skip(phrases, first, 'time', 'vigil');

  const hour = skip(phrases, event + 1, 'filler', 'at');
  const time = phrases[hour];
  const isEventsHour =
    hour > event + 1 &&
    time?.kind === 'time' &&
    (!time.end || /^de/i.test(phrases[event + 1]?.text ?? ''));
  return isEventsHour ? endOfTimes(phrases, hour) : event + 1;
}

function endOfTimes(phrases: Phrase[], index: number): number {
  const end = skip(phrases, index, 'time', 'and');
  return is(phrases[end - 1], 'and') ? end - 1 : end;
}

/** Passes "until noon" or "until Benediction at 5", if that comes next. */
function endOfUntil(phrases: Phrase[], index: number): number {
  if (!is(phrases[index], 'to', 'until')) return index;

  const hour = is(phrases[index], 'until')
    ? skip(phrases, index + 1, 'filler', 'at', 'with', 'subject')
    : skip(phrases, index + 1, 'filler');
  const time = phrases[hour];
  return time?.kind === 'time' && !time.end ? hour + 1 : index;
}

/** "By appointment", or an end with no start: "until 5pm". */
export const otherRemark: Rule = (phrases, index) => {
  if (!is(phrases[index], 'arrangement', 'until')) return undefined;

  const end = endOfUntil(phrases, index);
  const last = phrases[end - 1];
  if (end > index && last?.kind === 'time')
    return { meaning: { kind: 'remark', until: last.start }, count: end - index };

  if (is(phrases[index], 'arrangement')) {
    // "Perpetual Adoration: Monday 9-5" has hours after all.
    const hasHours =
      is(phrases[index + 1], 'subject') && has(phrases.slice(index, index + 8), 'time');
    return {
      meaning: {
        kind: hasHours && /^perp/i.test(phrases[index]?.text ?? '') ? 'filler' : 'remark',
      },
      count: 1,
    };
  }

  // The Mass of "3:30 until Mass" is not what happens at 3:30.
  const count = skip(phrases, index + 1, 'filler', 'word', 'vigil', 'subject') - index;
  return { meaning: { kind: 'remark' }, count };
};
