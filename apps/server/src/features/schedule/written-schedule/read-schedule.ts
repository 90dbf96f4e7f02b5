import { toLines } from './layout/to-lines';
import { readLines } from './read-lines';
import { passagesOf, type ReadNote, type Unread } from './results/passages';
import { review } from './results/review';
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
 * The steps, a folder each, for "Confessions: Mon-Fri 5-6pm (chapel), Sat 3pm":
 * - `words` splits the line into tokens, and looks each up: "Mon", "-", "Fri".
 * - `phrases` joins tokens: the subject "Confessions", the days "Mon-Fri", the time "5-6pm".
 * - `layout` rewrites tables, footnotes and broken lines as plain lines like this one.
 * - `clauses` gives each time, its anchor, the words about it: the lead "Sat", the trail "(chapel)".
 * - `meaning` keeps an outline of the labels in force, so that 3pm too is Confession, and gives each
 *   clause a verdict: times, a note, or unread with a reason.
 * - `results` reviews the verdicts against the whole text, and gathers them.
 */
export function readSchedule(text: string): ReadSchedule {
  const findings = review(readLines(toLines(text)));

  // Tables were read column by column, so the order of the lines is restored.
  findings.sort((one, other) => one.line.number - other.line.number);

  return { times: timesOf(findings), ...passagesOf(findings) };
}
