import { toLines } from './layout/to-lines';
import { readLines } from './read-lines';
import { questionEmptyHeadings } from './results/empty-headings';
import { questionInterrupted, questionRanges } from './results/interruptions';
import { passagesOf, type ReadNote, type Unread } from './results/passages';
import { timesOf, type ReadTime } from './results/times';

export { doubtAbout, readDays, readLanguage } from './read-cell';

export interface ReadSchedule {
  times: ReadTime[];
  notes: ReadNote[];
  unread: Unread[];
}

/**
 * Reads a schedule as a parish writes it, in English or Spanish. What is in doubt is left unread.
 *
 * The steps, a folder each: `words` turns a line into tokens, and `phrases` joins those into days,
 * times and subjects. `layout` undoes tables and broken lines. `clauses` gives each time the words
 * that are about it. `meaning` judges a clause under its headings, and `results` gathers the verdicts.
 */
export function readSchedule(text: string): ReadSchedule {
  const firstFindings = readLines(toLines(text));
  const findings = questionEmptyHeadings(questionRanges(questionInterrupted(firstFindings)));

  // A table was read column by column.
  findings.sort((one, other) => one.line.number - other.line.number);

  return { times: timesOf(findings), ...passagesOf(findings) };
}
