import { tidy } from '../words/tokens';
import { joinBrokenLines, joinLabelsBelow } from './broken-lines';
import { withFootnotes } from './footnotes';
import { lineOf, type Line } from './line';
import { splitAtHeadings } from './run-on-lines';
import { markStackedDays, unfoldTables } from './tables';

const steps = [
  withFootnotes,
  unfoldTables,
  joinBrokenLines,
  splitAtHeadings,
  joinLabelsBelow,
  markStackedDays,
];

/** The text as lines that can be read from top to bottom, each under the headings above it. */
export function toLines(text: string): Line[] {
  let lines = text
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .map((each, index) => lineOf(index + 1, tidy(each)))
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));

  for (const step of steps) lines = step(lines);
  return lines;
}
