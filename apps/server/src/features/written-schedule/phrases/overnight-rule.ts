import { weekdays } from '@parish/contract';
import { minutesOf } from '../meaning/clock';
import { is, skip, type Phrase, type Rule } from './phrase';

/**
 * "Friday 9am until Saturday 8am" is one time, which ends on the next day. A stretch of more than
 * a day cannot be a regular time, and becomes a remark.
 */
export const overnight: Rule = (phrases, index) => {
  const first = phrases[index];
  if (first?.kind !== 'time') return undefined;

  const dayBefore = phrases
    .slice(Math.max(0, index - 4), index)
    .findLast((each) => is(each, 'days', 'time'));
  const afterTime = skip(phrases, index + 1, 'filler');

  // "Friday 9pm - 7am Saturday"
  if (first.end) {
    const leadsTime = is(
      phrases[
        skip(
          phrases,
          afterTime + 1,
          'filler',
          'at',
          'colon',
          'to',
          'and',
          'gap',
          'days',
          'half',
          'subject',
        )
      ],
      'time',
      'relative',
    );
    if (!is(dayBefore, 'days') || !is(phrases[afterTime], 'days') || leadsTime) return undefined;
    return stretch([dayBefore, first, phrases[afterTime]], afterTime + 1 - index);
  }

  const joiner = skip(phrases, afterTime, 'days', 'half');
  if (!is(phrases[joiner], 'to', 'until')) return undefined;

  const second = skip(phrases, joiner + 1, 'filler', 'at');
  const third = skip(phrases, second + 1, 'filler', 'at', 'half');
  const ending = [phrases[second], phrases[third]];
  if (
    !ending.some((each) => is(each, 'days')) ||
    !ending.some((each) => each?.kind === 'time' && !each.end)
  )
    return undefined;

  // A dash also parts the entries of a list, as in "Sat 5pm - Sun 9am".
  const isDash = !/\p{L}/u.test(phrases[joiner]?.text ?? '');
  if (isDash) return undefined;

  const firstDay = joiner > afterTime ? phrases[afterTime] : dayBefore;
  return stretch([firstDay, first, ...ending], third + 1 - index);
};

function stretch(parts: (Phrase | undefined)[], count: number): ReturnType<Rule> {
  const [start, end] = parts.flatMap((part) =>
    part?.kind === 'time' ? [part.start, part.end ?? []].flat() : [],
  );
  const [from, to] = parts.flatMap((part) => (part?.kind === 'days' ? part.days.slice(0, 1) : []));
  if (!start || !end || !from || !to || from.weekday === to.weekday) return undefined;
  if (parts.some((part) => part?.kind === 'days' && part.loose)) return undefined;

  const isNextDay = (weekdays.indexOf(from.weekday) + 1) % 7 === weekdays.indexOf(to.weekday);
  const isWithinDay =
    start.half && end.half && minutesOf(end, end.half) <= minutesOf(start, start.half);

  return {
    meaning: isNextDay && isWithinDay ? { kind: 'time', start, end } : { kind: 'remark' },
    count,
  };
}
