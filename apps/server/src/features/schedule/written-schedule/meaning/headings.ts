import { isProse, unknownWords } from '../clauses/cautions';
import { has, is, isCapitalised, significant, spanOf, type Phrase } from '../phrases/phrase';
import { reasons } from '../reasons';
import { labelsIn, type Label } from './labels';
import { deepest, inForce, type Outline } from './outline';

/** The subject under a name that may be a church's as well as a club's. */
export const unknownSubject = {
  kind: 'subject',
  categories: ['mass'],
  reason: reasons.unclearSubject,
  text: '',
  from: 0,
  to: 0,
} satisfies Label;

const longestTitle = 4;

/** Whether a line without a time heads the lines below it, and is not a sentence among them. */
export function isHeading(phrases: Phrase[], line: string): boolean {
  if (is(phrases.at(-1), 'colon')) return true;
  if (has(phrases, 'stream') && /\b(is|are|will)\b/i.test(line)) return false;

  return (
    is(significant(phrases)[0], 'subject', 'days', 'doubt') || unknownWords(phrases).length <= 1
  );
}

/** The labels of a heading. `above` holds the headings since the last time. */
export function headingLabels(
  phrases: Phrase[],
  line: string,
  outline: Outline,
  above: Label[],
): Label[] {
  const labels = isUnknownTitle(phrases)
    ? titleLabels(phrases, line, outline, above)
    : labelsIn(phrases, line);

  // The "Spring" or "Sun" of an address is neither a season nor a day.
  const isAddress = has(phrases, 'contact') || /\b[A-Z]{2},? \d{5}\b/.test(line);
  const kept = isAddress ? labels.filter(({ kind }) => kind === 'subject') : labels;

  return kept
    .filter((label) => !(isProse(phrases) && isIncidental(label)))
    .map((label) => ({ ...label, isHeading: true }));
}

/** A paragraph may say "most" or "Spanish" without meaning the times below it. */
function isIncidental(label: Label): boolean {
  return label.kind === 'language' || (label.kind === 'season' && label.doubt === 'irregular');
}

/** Whether these words are a title that the vocabulary lacks, such as "Quilting Circle". */
export function isUnknownTitle(phrases: Phrase[]): boolean {
  const words = significant(phrases);
  const isName =
    isCapitalised(words[0]) && words.every((word) => is(word, 'word') && !/\d/.test(word.text));
  const isSentence = has(phrases, 'stop') || has(phrases.slice(0, -1), 'colon');

  return isName && words.length <= longestTitle && !isSentence;
}

/** A name just under "Mass Times" is a town's, and so are those after it. Any other may be a club's. */
function titleLabels(phrases: Phrase[], line: string, outline: Outline, above: Label[]): Label[] {
  const title = spanOf(significant(phrases), line);
  const isTown =
    above.at(-1)?.kind === 'subject' || (above.length === 0 && inForce(outline).place?.isGuess);

  if (isTown) return has(phrases, 'filler') ? [] : [{ kind: 'place', isGuess: true, ...title }];

  // After "Gift Shop", an unknown name is more of the same.
  const followsActivity = inForce(outline).subject?.categories.length === 0;
  const categories = followsActivity ? [] : unknownSubject.categories;
  return above.length === 0 ? [{ ...unknownSubject, ...title, categories }] : [];
}

/** Adds a heading's labels to those of the headings just above it. */
export function underHeadings(above: Label[], labels: Label[], line: string): Label[] {
  if (!labels.some((label) => label.kind === 'subject'))
    return [...above, ...labels].slice(-deepest);

  // A bare "Mass" under "Livestream" says what is streamed.
  const isBareMass = /^\W*(mass|misa)\w{0,2}\W*$/i.test(line);
  if (isBareMass && inForce(above).subject?.reason === reasons.broadcast) return above;

  // The date or feast at the top of a bulletin is not what its "Weekend Masses" are for.
  const isRegular = /regular|week(end|day)|daily/i.test(line);
  const datesBulletin = (label: Label) =>
    label.kind === 'days' && (label.doubt === 'date' || (label.doubt === 'feast' && isRegular));

  return [...above.filter((label) => !datesBulletin(label)), ...labels].slice(-deepest);
}

/** Adds a doubt where a heading may as well end the Confessions above it as go on with them. */
export function withUnclearSubject(outline: Outline, labels: Label[]): Label[] {
  const { subject, place } = inForce(outline);
  const next = inForce(labels);
  if (!subject || subject.categories.includes('mass') || next.subject) return labels;

  const listsChurches = place !== undefined && outline.indexOf(place) > outline.indexOf(subject);
  const isAnotherChurch = next.place?.isHeading && !listsChurches;
  const outranksSubject = next.days?.isHeading && !subject.isHeading;

  return isAnotherChurch || outranksSubject ? [unknownSubject, ...labels] : labels;
}
