import { weekdays, type Weekday } from '@parish/contract';
import { minutesOf } from '../words/clock';
import type { Clock } from '../words/meaning';
import { is, skip, type Phrase, type Rule } from './phrase';

/** "Friday 9pm - 7am Saturday". */
export const rangeIntoNextDay: Rule = (phrases, index) => {
  const time = phrases[index];
  if (time?.kind !== 'time' || !time.end) return undefined;

  const day = skip(phrases, index + 1, 'filler');
  const next = skip(phrases, day + 1, 'filler', 'half', 'monthly');
  const endsEntry =
    next >= phrases.length ||
    is(phrases[next], 'stop') ||
    is(phrases[skip(phrases, next, 'at', 'filler')], 'place');
  const [from, to] = [weekdayOf(dayBefore(phrases, index)), weekdayOf(phrases[day])];
  if (!from || !to || from === to || !endsEntry) return undefined;

  return {
    meaning: stretch({ day: from, clock: time.start }, { day: to, clock: time.end }),
    count: day + 1 - index,
  };
};

/** "Friday 9am until Saturday 8am", or "9am Friday to 8am Saturday". */
export const dayToDay: Rule = (phrases, index) => {
  const first = phrases[index];
  if (first?.kind !== 'time' || first.end) return undefined;

  const joiner = skip(phrases, index + 1, 'filler', 'days', 'half');
  if (!is(phrases[joiner], 'to', 'until')) return undefined;

  const second = skip(phrases, joiner + 1, 'filler', 'at');
  const last = skip(phrases, second + 1, 'filler', 'at', 'half');
  const ending = [phrases[second], phrases[last]];
  const end = ending.find((each) => each?.kind === 'time');
  const to = weekdayOf(ending.find((each) => is(each, 'days')));

  const dayAfter = phrases.slice(index, joiner).find((each) => is(each, 'days'));
  const from = weekdayOf(dayAfter ?? dayBefore(phrases, index));
  if (!from || !to || from === to || !end || end.end) return undefined;

  // A dash also parts the entries of a list, as in "Sat 5pm - Sun 9am".
  const isDash = !/\p{L}/u.test(phrases[joiner]?.text ?? '');
  const around = [
    ...phrases.slice(Math.max(0, index - 4), index),
    ...phrases.slice(last + 1, last + 4),
  ];
  if (isDash && (from === 'SA' || around.some((each) => is(each, 'time')))) return undefined;

  // The first day lies inside this phrase, where only a remark keeps it.
  if (dayAfter) return { meaning: { kind: 'remark' }, count: last + 1 - index };

  return {
    meaning: stretch({ day: from, clock: first.start }, { day: to, clock: end.start }),
    count: last + 1 - index,
  };
};

function dayBefore(phrases: Phrase[], index: number): Phrase | undefined {
  return phrases
    .slice(Math.max(0, index - 8), index)
    .findLast((each) => is(each, 'days', 'time', 'stop'));
}

function weekdayOf(phrase: Phrase | undefined): Weekday | undefined {
  return phrase?.kind === 'days' && !phrase.loose ? phrase.days[0]?.weekday : undefined;
}

interface Moment {
  day: Weekday;
  clock: Clock;
}

/** A regular time lasts a day at most, so a longer stretch is a remark. */
function stretch(from: Moment, to: Moment) {
  const [start, end] = [from.clock, to.clock];
  const isNextDay = (weekdays.indexOf(from.day) + 1) % 7 === weekdays.indexOf(to.day);
  const isWithinDay =
    start.half && end.half && minutesOf(end, end.half) <= minutesOf(start, start.half);

  return isNextDay && isWithinDay
    ? ({ kind: 'time', start, end } as const)
    : ({ kind: 'remark' } as const);
}
