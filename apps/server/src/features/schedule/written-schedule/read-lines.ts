import { cautionsIn } from './clauses/cautions';
import { phrasesOf, standsAlone } from './clauses/clause';
import { neighbours } from './clauses/lists';
import { toClauses } from './clauses/to-clauses';
import type { Line } from './layout/line';
import { headingLabels, isHeading, underHeadings, withUnclearSubject } from './meaning/headings';
import { judgeClause } from './meaning/judge-clause';
import { labelsIn, type Label } from './meaning/labels';
import { leadLabels } from './meaning/lead-labels';
import { afterLine, firstOutline, inForce, withLabels, type Outline } from './meaning/outline';
import type { Finding } from './meaning/verdict';
import { significant, type Phrase } from './phrases/phrase';
import { reasons } from './reasons';

/** Copies share `findings`. A change to a copy's labels does not affect the original. */
interface Reading {
  outline: Outline;
  /** The labels of the headings since the last time. */
  headings: Label[];
  findings: Finding[];
}

/** Reads from top to bottom, each line under the headings above it. */
export function readLines(lines: Line[]): Finding[] {
  const page: Reading = { outline: firstOutline, headings: [], findings: [] };
  let table: Reading | undefined;

  for (const line of lines) {
    if (table && !line.isInTable) applyLabels(page, []);
    table = line.isInTable ? (table ?? { ...page }) : undefined;
    const reading = table ?? page;

    if (line.fault) {
      const verdict = { kind: 'unread', reason: line.fault } as const;
      reading.findings.push({ line, phrases: line.phrases, outline: reading.outline, verdict });
    } else {
      readPhrases(reading, line, line.phrases);
      reading.outline = afterLine(reading.outline);
    }
  }

  return page.findings;
}

function readPhrases(reading: Reading, line: Line, phrases: Phrase[]) {
  const { clauses, rest } = toClauses(phrases);
  const cautions = cautionsIn(clauses);

  for (const [index, clause] of clauses.entries()) {
    const above = [...reading.outline, ...reading.headings];
    const { earlier, later } = neighbours(clauses, index);
    const opensLine = index === 0 && phrases === line.phrases;
    applyLabels(
      reading,
      leadLabels(clause, { line: line.text, opensLine, above, later, next: clauses[index + 1] }),
    );

    const { outline } = reading;
    const caution = cautions.get(clause);
    const verdict = judgeClause({ clause, outline, line: line.text, earlier, later, caution });
    reading.findings.push({ line, phrases: phrasesOf(clause), outline, verdict });

    if (verdict.kind === 'times' || verdict.kind === 'absence')
      readAsides(reading, line, [...clause.lead, ...clause.trail]);
  }

  if (significant(rest).length === 0) return;

  if (isHeading(rest, line.text)) readHeading(reading, line, rest);
  else passSentence(reading, line, rest);
}

/** Brackets are read under the labels of their clause, and change none for what follows. */
function readAsides(reading: Reading, line: Line, phrases: Phrase[]) {
  for (const phrase of phrases) {
    if (phrase.kind !== 'aside' || !standsAlone(phrase)) continue;

    applyLabels(reading, []);
    readPhrases({ ...reading }, line, phrase.phrases);
  }
}

function readHeading(reading: Reading, line: Line, phrases: Phrase[]) {
  const { outline, headings } = reading;
  const labels = headingLabels(phrases, line.text, outline, headings);

  reading.headings = underHeadings(headings, labels, line.text);
  if (!significant(phrases).every(standsAlone))
    reading.findings.push({ line, phrases, outline, verdict: { kind: 'heading', labels } });

  // "Holy Days" often has no times under it, and the next heading is not a part of it.
  if (inForce(labels).doubt === 'holyDay') applyLabels(reading, []);
  readAsides(reading, line, phrases);
}

/** A sentence heads nothing, but what it is about may put the next lines in doubt. */
function passSentence(reading: Reading, line: Line, phrases: Phrase[]) {
  const subjects = labelsIn(phrases, line.text).filter((label) => label.kind === 'subject');
  const outline = [
    ...reading.outline,
    ...reading.headings,
    ...subjects.map((label) => ({ ...label, endsWithLine: true })),
  ];

  reading.findings.push({
    line,
    phrases,
    outline,
    verdict: { kind: 'unread', reason: reasons.noTime },
  });
}

function applyLabels(reading: Reading, labels: Label[]) {
  const met = withUnclearSubject(reading.outline, [...reading.headings, ...labels]);

  reading.outline = withLabels(reading.outline, met);
  reading.headings = [];
}
