import { is, longestPhrase, skip, type Phrase, type Rule } from './phrase';

/** A number beside a name or alone in brackets is no time: "rooms 1 & 2", "12 Larch Ave", "(2)". */
export const strayNumber: Rule = (phrases, index) => {
  if (!isBare(phrases[index])) return undefined;

  let count = 1;
  const goesOn = () => count < longestPhrase && is(phrases[index + count], 'and', 'to');
  while (goesOn() && isBare(phrases[index + count + 1])) count += 2;

  const leadsToTime = goesOn() && is(phrases[index + count + 1], 'clock');
  const followsName = is(phrases[index - 1], 'word', 'contact') && !leadsToTime;
  const leadsName = is(phrases[index + count], 'word') && !is(phrases[index - 1], 'day');
  const isBracketed = is(phrases[index - 1], 'open') && is(phrases[index + 1], 'close');

  return followsName || leadsName || isBracketed ? { meaning: { kind: 'word' }, count } : undefined;
};

function isBare(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'clock' && phrase.bare;
}

/** "8:00", "3-4pm", "de 5 a 6" or "between 3 and 4". */
export const time: Rule = (phrases, index) => {
  const first = phrases[index];
  if (first?.kind !== 'clock') return undefined;

  const lastIndex = endOfRange(phrases, index) ?? index;
  const last = phrases[lastIndex];
  if (lastIndex > index && last?.kind === 'clock' && !isDashedList(phrases, index)) {
    const meaning = { kind: 'time', start: first.clock, end: last.clock } as const;
    return { meaning, count: lastIndex + 1 - index };
  }

  return { meaning: { kind: 'time', start: first.clock, end: undefined }, count: 1 };
};

/** Where the end would stand, if the words after this clock lead to one. */
function endOfRange(phrases: Phrase[], index: number): number | undefined {
  // "9am and ends with Benediction at 5pm"
  const until = skip(phrases, index + 1, 'and');
  if (is(phrases[until], 'until'))
    return skip(phrases, until + 1, 'filler', 'at', 'with', 'activity');

  const joiner = phrases[index + 1];
  const before = `${phrases[index - 2]?.text} ${phrases[index - 1]?.text}`;
  const isBetween = is(joiner, 'and') && /\b(between|entre|entre las?)$/i.test(before);
  const isRange = isBetween || is(joiner, 'to') || /^a las?$/i.test(joiner?.text ?? '');

  return isRange ? skip(phrases, index + 2, 'filler') : undefined;
}

/** "8:00 - 10:00 - 12:00" is three times. */
function isDashedList(phrases: Phrase[], index: number): boolean {
  const continues = is(phrases[index + 3], 'to') && is(phrases[index + 4], 'clock');
  const isContinued = is(phrases[index - 1], 'to') && is(phrases[index - 2], 'clock');
  return continues || isContinued;
}

/** "8:30am (after Mass) - 6pm". */
export const rangeAroundRemark: Rule = (phrases, index) => {
  const first = phrases[index];
  if (first?.kind !== 'time') return undefined;

  const [open, remark, close, joiner, last] = phrases.slice(index + 1, index + 6);
  const isBracketed = is(open, 'open') && is(remark, 'remark') && is(close, 'close');
  if (!isBracketed || !is(joiner, 'to', 'until') || last?.kind !== 'time') return undefined;

  return { meaning: { kind: 'time', start: first.start, end: last.start }, count: 6 };
};
