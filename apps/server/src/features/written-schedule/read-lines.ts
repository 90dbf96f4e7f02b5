import { isNamedDays, standsAlone, type Clause } from './clauses/clause';
import { toClauses } from './clauses/to-clauses';
import { phrasesOf, type Finding } from './findings';
import type { Line } from './layout/line';
import {
  headingLabels,
  isUnknownTitle,
  unknownTitle,
  withUnclearSubject,
} from './meaning/headings';
import { judgeClause } from './meaning/judge-clause';
import type { Label } from './meaning/labels';
import { leadLabels } from './meaning/lead-labels';
import { afterLine, firstOutline, inForce, withLabels, type Outline } from './meaning/outline';
import { has, is, significant, type Phrase } from './phrases/phrase';
import { reasons } from './reasons';

interface Reading {
  outline: Outline;
  /** The labels of the headings since the last time. */
  headings: Label[];
  findings: Finding[];
}

/** Reads from top to bottom, each line under the headings above it. */
export function readLines(lines: Line[]): Finding[] {
  const reading: Reading = { outline: firstOutline, headings: [], findings: [] };

  for (const line of lines) {
    if (line.fault) {
      leaveUnread(reading, line, line.phrases, line.fault);
    } else if (line.isCell) {
      applyLabels(reading, []);
      readPhrases({ ...reading }, line, line.phrases);
    } else {
      readPhrases(reading, line, line.phrases);
      reading.outline = afterLine(reading.outline);
    }
  }

  return reading.findings;
}

function readPhrases(reading: Reading, line: Line, phrases: Phrase[]) {
  const { clauses, rest } = toClauses(phrases);

  for (const [index, clause] of clauses.entries()) {
    applyLabels(
      reading,
      leadLabels(clause, line.text, {
        opensLine: index === 0,
        above: [...reading.outline, ...reading.headings],
      }),
    );

    const { outline } = reading;
    const verdict = judgeClause({
      clause,
      outline,
      line: line.text,
      ...neighbours(clauses, index),
    });
    reading.findings.push({ line, phrases: phrasesOf(clause), outline, verdict });

    if (verdict.kind === 'times' || verdict.kind === 'absence')
      readAsides(reading, line, [...clause.lead, ...clause.trail]);
  }

  if (significant(rest).length > 0) readHeading(reading, line, rest);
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
  const labels = headingLabels(phrases, line.text);
  const above = inForce(reading.headings);

  if (labels.length === 0 && !phrases.some(standsAlone)) {
    leaveUnread(reading, line, phrases, reasons.noTime);
    if (isUnknownTitle(phrases) && reading.headings.length === 0)
      reading.headings = [unknownTitle(line.text)];
    return;
  }

  // A bare "Mass" under "Livestream" says what is streamed.
  if (above.subject?.reason === reasons.broadcast && /^\W*(mass|misa)\w{0,2}\W*$/i.test(line.text))
    return;

  if (has(phrases, 'contact') || phrases.filter((phrase) => is(phrase, 'word')).length > 1)
    leaveUnread(reading, line, phrases, reasons.noTime);
  reading.headings = [...reading.headings, ...labels].slice(-12);

  // "Holy Days" often has no times under it, and the next heading is not a part of it.
  if (inForce(labels).doubt === 'holyDay') applyLabels(reading, []);
  readAsides(reading, line, phrases);
}

function applyLabels(reading: Reading, labels: Label[]) {
  reading.outline = withLabels(
    reading.outline,
    withUnclearSubject(reading.outline, [...reading.headings, ...labels]),
  );
  reading.headings = [];
}

function leaveUnread(reading: Reading, line: Line, phrases: Phrase[], reason: string) {
  reading.findings.push({
    line,
    phrases,
    outline: reading.outline,
    verdict: { kind: 'unread', reason },
  });
}

const longestList = 10;

/** The starts of the times before and after a clause that are for the same day and subject. */
function neighbours(clauses: Clause[], index: number) {
  const opensList = (clause: Clause) => has(clause.lead, 'days', 'subject', 'doubt');
  const startsOf = (list: Clause[]) =>
    list.flatMap(({ anchor }) => (anchor.kind === 'time' ? [anchor.start] : []));
  const breaksAt = (place: number) => {
    const [previous, clause] = [clauses[place - 1], clauses[place]];
    return (
      !previous ||
      !clause ||
      opensList(clause) ||
      previous.trail.some(isNamedDays) ||
      Math.abs(place - index) > longestList
    );
  };

  let first = index;
  while (!breaksAt(first)) first--;
  let end = index + 1;
  while (!breaksAt(end)) end++;

  return {
    earlier: startsOf(clauses.slice(first, index)),
    later: startsOf(clauses.slice(index + 1, end)),
  };
}
