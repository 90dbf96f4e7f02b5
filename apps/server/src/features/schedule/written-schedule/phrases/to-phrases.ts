import { toTokens } from '../words/tokens';
import { dayBesideDay, dayOfMonth, days, strayLetter, strayOrdinal } from './day-rules';
import { dayToDay, rangeIntoNextDay } from './overnight-rules';
import { is, spanOf, type Phrase, type Rule } from './phrase';
import { address, place } from './place-rules';
import { otherRemark, relativeTime } from './remark-rules';
import { absence, subject } from './subject-rules';
import { rangeAroundRemark, strayNumber, time } from './time-rules';

/** In order: each rule sees what the earlier ones made. */
const rules = [
  strayLetter,
  address,
  dayOfMonth,
  strayNumber,
  strayOrdinal,
  place,
  days,
  time,
  subject,
  rangeIntoNextDay,
  dayToDay,
  absence,
  dayBesideDay,
  relativeTime,
  rangeAroundRemark,
  otherRemark,
];

/** Reads a tidied line as phrases: days, times, subjects, places and the words between them. */
export function toPhrases(line: string): Phrase[] {
  let phrases: Phrase[] = toTokens(line);
  for (const rule of rules) phrases = applyRule(rule, phrases, line);

  return gatherAsides(phrases, line);
}

function applyRule(rule: Rule, phrases: Phrase[], line: string): Phrase[] {
  const result: Phrase[] = [];

  let index = 0;
  for (let phrase = phrases[0]; phrase; phrase = phrases[index]) {
    const match = rule(phrases, index);
    result.push(
      match
        ? { ...spanOf(phrases.slice(index, index + match.count), line), ...match.meaning }
        : phrase,
    );
    index += match?.count ?? 1;
  }

  return result;
}

/** A bracket that is never closed runs to the end of the line. Inner brackets are dropped. */
function gatherAsides(phrases: Phrase[], line: string): Phrase[] {
  const groups: Phrase[][] = [];
  let depth = 0;

  for (const phrase of phrases) {
    if (depth > 0) groups.at(-1)?.push(phrase);
    else groups.push([phrase]);

    if (is(phrase, 'open')) depth++;
    if (is(phrase, 'close') && depth > 0) depth--;
  }

  return groups.flatMap((group): Phrase[] => {
    const inner = group.filter((phrase) => !is(phrase, 'open', 'close'));
    return is(group[0], 'open')
      ? [{ kind: 'aside', phrases: inner, ...spanOf(group, line) }]
      : inner;
  });
}
