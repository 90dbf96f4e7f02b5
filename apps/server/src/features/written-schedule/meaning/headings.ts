import { has, is, isCapitalised, significant, type Phrase } from '../phrases/phrase';
import { reasons } from '../reasons';
import { labelsIn, type Label } from './labels';
import { inForce, type Outline } from './outline';

/** The subject under a heading that may be a church's name as well as a club's. */
const unknownSubject: Label = {
  kind: 'subject',
  categories: ['mass'],
  reason: reasons.unclearSubject,
  text: '',
};

const mostUnknownWords = 4;

/** The labels of a line without a time. A sentence has none, unless it leads on with a colon. */
export function headingLabels(phrases: Phrase[], line: string): Label[] {
  const words = phrases.filter((phrase) => is(phrase, 'word'));
  const leadsOn = is(phrases.at(-1), 'colon');
  const isLabelled = is(significant(phrases)[0], 'subject');
  if (words.length > mostUnknownWords && !leadsOn && !isLabelled) return [];

  const labels = labelsIn(phrases, line).map((label) => ({ ...label, isHeading: true }));
  return has(phrases, 'contact') && !isLabelled
    ? labels.filter((label) => label.kind === 'place')
    : labels;
}

/** Whether these words are a title that the vocabulary lacks, such as "Quilting Circle". */
export function isUnknownTitle(phrases: Phrase[]): boolean {
  const words = significant(phrases);
  const isName = words.every(
    (word) => is(word, 'word') && isCapitalised(words[0]) && !/\d/.test(word.text),
  );
  const isSentence = has(phrases, 'stop') || has(phrases.slice(0, -1), 'colon');

  return words.length > 0 && words.length <= mostUnknownWords && isName && !isSentence;
}

export function unknownTitle(text: string): Label {
  return { ...unknownSubject, text };
}

/** After one church's Confessions, another church's name may head its Masses or its Confessions. */
export function withUnclearSubject(outline: Outline, labels: Label[]): Label[] {
  const { subject, place } = inForce(outline);
  const namesChurch = labels.some((label) => label.kind === 'place' && label.isHeading);
  if (!subject || !namesChurch || labels.some((label) => label.kind === 'subject')) return labels;

  const listsChurches = place !== undefined && outline.indexOf(place) > outline.indexOf(subject);
  return listsChurches || subject.categories.includes('mass')
    ? labels
    : [unknownSubject, ...labels];
}
