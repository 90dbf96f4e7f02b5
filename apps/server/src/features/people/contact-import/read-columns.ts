import type { ColumnCorrection, ContactColumn } from '@parish/contract/office';
import { Refusal } from '../../../refusal';
import type { GuessedColumn } from './guess-uses';
import { isEmailUse } from './headings';
import { readRefusal, type RefusalReading } from './refusal-answers';

export interface Column extends Omit<ContactColumn, 'answers'> {
  refusal?: RefusalReading;
}

const valuesNamedInQuestion = 3;

export function correctColumns(
  guesses: GuessedColumn[],
  corrections: ColumnCorrection[],
): Column[] {
  const stray = corrections.find(({ index }) => !guesses.some((guess) => guess.index === index));
  if (stray) throw new Refusal('bad_input', `The file has no column ${lettersOf(stray.index)}.`);

  return guesses.map((guess) => {
    const { index, heading, samples } = guess;
    const correction = corrections.find((each) => each.index === index);
    const { readAs } = correction ?? guess;

    return {
      index,
      heading: heading || `Column ${lettersOf(index)}`,
      samples,
      readAs,
      refusal: readAs === 'refusal' ? readRefusal(guess, correction?.answers) : undefined,
    };
  });
}

export function describeColumn({ refusal, ...column }: Column): ContactColumn {
  return { ...column, answers: refusal?.answers ?? [] };
}

/** What staff must say before the rows can be read. */
export function questionsAbout(columns: Column[]): string[] {
  const questions = columns.flatMap(questionAboutRefusal);
  if (columns.some(({ readAs }) => isEmailUse(readAs))) return questions;

  return ['Which column holds the email addresses?', ...questions];
}

function questionAboutRefusal({ heading, refusal }: Column): string[] {
  const unknown = refusal?.answers.filter(({ meaning }) => meaning === null) ?? [];
  if (unknown.length === 0) return [];

  const named = unknown.slice(0, valuesNamedInQuestion).map(({ value }) => `“${value}”`);
  if (unknown.length > named.length) named.push(`${unknown.length - named.length} more`);

  const values = new Intl.ListFormat('en').format(named);
  return [`The column “${heading}” may say who must not be emailed. What is meant by ${values}?`];
}

/** As Excel names a column: 0 is A, and 26 is AA. */
function lettersOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));

  return index < 26 ? last : lettersOf(Math.floor(index / 26) - 1) + last;
}
