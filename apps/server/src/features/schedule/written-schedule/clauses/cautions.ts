import { has, is, type Phrase } from '../phrases/phrase';
import { reasons } from '../reasons';
import { beforeSequel, type Clause } from './clause';

const mostUnknownWords = 3;

/** The clauses of a line whose wording is not safe to read, each with the reason. */
export function cautionsIn(clauses: Clause[]): Map<Clause, string> {
  const cautions = new Map<Clause, string>();

  for (const sentence of sentencesOf(clauses)) {
    for (const clause of withTwoSubjects(sentence)) cautions.set(clause, reasons.unclearSubject);
    for (const clause of inProse(sentence)) cautions.set(clause, reasons.prose);
  }

  return cautions;
}

/** The words that the vocabulary lacks. Those with a capital are taken for names. */
export function unknownWords(phrases: Phrase[]): Phrase[] {
  return phrases.filter((phrase) => is(phrase, 'word') && /^\p{Ll}/u.test(phrase.text));
}

export function isProse(phrases: Phrase[]): boolean {
  return unknownWords(phrases).length > mostUnknownWords;
}

function sentencesOf(clauses: Clause[]): Clause[][] {
  const sentences: Clause[][] = [[]];

  for (const clause of clauses) {
    if (has(clause.lead, 'stop')) sentences.push([]);
    sentences.at(-1)?.push(clause);
  }

  return sentences;
}

/** Unknown words may say anything of a time, such as that it has moved. So may talk of "the 9:00". */
function inProse(sentence: Clause[]): Clause[] {
  const times = sentence.filter(({ anchor }) => is(anchor, 'time'));
  const words = times.flatMap(({ lead, trail }) => [
    ...lead.slice(lead.findLastIndex((phrase) => is(phrase, 'stop', 'colon')) + 1),
    ...beforeSequel(trail),
  ]);
  if (isProse(words)) return times;

  const mention = times.findIndex(({ lead }) => /^(the|our)$/i.test(lead.at(-1)?.text ?? ''));
  return mention < 0 ? [] : times.slice(mention);
}

/** In "Adoration: Tue 9-5 Confession, Sat 3pm", the Confession may be of either time. */
function withTwoSubjects(sentence: Clause[]): Clause[] {
  let leading: string | undefined;
  let isUnclear = false;

  return sentence.filter((clause, index) => {
    const before = categoriesIn(clause.lead).at(-1);
    const after = categoriesIn(beforeSequel(clause.trail)).at(0);
    leading = before ?? leading;
    if (!before && !after) return isUnclear;

    // In "Masses: Mon 9am Adoration, 10am Mass", the first subject is only a heading.
    const next = sentence[index + 1];
    const isUnderHeading = !before || has(clause.lead, 'colon');
    const isSettled = isUnderHeading && (!next || hasOwnSubject(next));

    isUnclear = Boolean(leading && after) && after !== leading && !isSettled;
    return isUnclear;
  });
}

function hasOwnSubject({ lead, anchor, trail }: Clause): boolean {
  return is(anchor, 'time') && (has(trail, 'subject') || categoriesIn(lead).includes('mass'));
}

function categoriesIn(phrases: Phrase[]): string[] {
  return phrases.flatMap((phrase) =>
    phrase.kind === 'subject' ? phrase.categories.slice(0, 1) : [],
  );
}
