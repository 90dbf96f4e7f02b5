import { isAnchor } from '../clauses/clause';
import { is, skip, wording, type Kind, type Phrase } from '../phrases/phrase';
import { lineOf, type Line } from './line';

/** Starts a new line at each heading inside a line: "Sun 9am Confession Times Sat 3pm". */
export function splitAtHeadings(lines: Line[]): Line[] {
  return lines.flatMap((line) => {
    const starts = [0, ...headingStarts(line)];
    if (starts.length === 1 || line.fault) return [line];

    return starts.map((start, index) => ({
      ...line,
      ...lineOf(line.number, line.text.slice(start, starts[index + 1])),
    }));
  });
}

function headingStarts({ phrases, text }: Line): number[] {
  const starts: number[] = [];
  let followsTime = false;

  for (const [index, phrase] of phrases.entries()) {
    followsTime ||= isAnchor(phrase);
    if (!followsTime || !is(phrase, 'subject')) continue;

    const first = startOfHeading(phrases, index);
    const end = skip(phrases, index + 1, 'filler', 'at', 'language', 'aside');
    const heading = wording(text, phrases.slice(first, end));
    const leadsDays = is(phrases[skip(phrases, end, 'and', 'gap', 'to', 'stop')], 'days');
    const isTitle = /\b(times|schedule|hours|masses|misas|sacrament of)\b/i.test(heading);

    if (is(phrases[end], 'colon') || (isTitle && leadsDays)) {
      starts.push(phrases[first]?.from ?? phrase.from);
      followsTime = false;
    }
  }

  return starts;
}

/** Goes back from a subject over the words that belong to it: "Saturday Vigil", "Sacrament of". */
function startOfHeading(phrases: Phrase[], index: number): number {
  const subject = phrases[index];
  const isMass = subject?.kind === 'subject' && subject.categories[0] === 'mass';

  let first = index;
  const ownKinds: Kind[] = isMass ? ['filler', 'vigil', 'half', 'language', 'stream'] : ['filler'];
  while (is(phrases[first - 1], ...ownKinds)) first--;

  // The "Saturday" of "5pm Saturday Confessions:" is the day of the time before it.
  const before = phrases[first - 1];
  const isPlainDay = before?.kind === 'days' && before.days.every((day) => day.week === null);
  const isOwn = isMass
    ? is(before, 'days', 'doubt', 'word')
    : is(before, 'days', 'doubt') && !isPlainDay;
  const opensEntry = is(before, 'days') && is(phrases[first - 2], 'stop', 'gap');

  return isOwn || opensEntry ? first - 1 : first;
}
