import { is, type Kind } from '../phrases/phrase';
import { holds, holdsOnly, lineOf, type Line } from './line';

/** Joins a line that was wrapped, and one that only adds to the time above it: "(in the chapel)". */
export function joinBrokenLines(lines: Line[]): Line[] {
  return join(lines, (line, above) => isUnfinished(above, line) || addsTo(line, above));
}

function isUnfinished(line: Line, below: Line): boolean {
  const last = line.phrases.at(-1);
  if (is(last, 'aside')) return !/[)\]}]\s*$/.test(line.text) && /^[^(]*\)/.test(below.text);
  if (is(last, 'to')) return is(line.phrases.at(-2), below.phrases[0]?.kind ?? 'to');

  return is(last, 'and', 'at', 'then', 'with', 'except');
}

function addsTo(line: Line, above: Line): boolean {
  if (!holds(above, 'time', 'remark')) return false;
  if (holds(line, 'time')) return /^\s*to\b/i.test(line.text) && is(above.phrases.at(-1), 'time');

  const isHeading = is(line.phrases.at(-1), 'colon');
  const goesOn =
    is(line.phrases[0], 'except', 'then', 'with') ||
    /^\s*(in|at|on|en|during|durante|only)\b/.test(line.text);
  return !isHeading && (goesOn || holdsOnly(line, 'aside'));
}

/** Some pages put the day, the language or the church on the line below its time. */
export function joinLabelsBelow(lines: Line[]): Line[] {
  let joined = joinSubjectsBelow(lines);

  // The language may stand above the church or below it.
  for (const kind of ['days', 'language', 'place', 'language', 'doubt'] as const) {
    const below = new Set(labelsBelow(joined, kind));
    joined = join(joined, (line, above) => below.has(line) && holds(above, 'time'));
  }

  return joined;
}

function isLabel(line: Line, kind: Kind): boolean {
  const beside: Kind[] = kind === 'place' ? ['word', 'contact'] : ['vigil', 'half', 'monthly'];
  return holdsOnly(line, kind, 'aside', ...beside) && !is(line.phrases.at(-1), 'colon');
}

/** In a section, labels stand below their times when the first follows a time and the last heads none. */
function labelsBelow(lines: Line[], kind: Kind): Line[] {
  const sections = sectionsOf(lines);

  return sections.flatMap((section) => {
    const labels = section.filter((line) => isLabel(line, kind));
    const above = section[section.findIndex((line) => line === labels[0]) - 1];
    if (!holds(above, 'time') || holds(above, kind)) return [];

    const rest = section.slice(section.findIndex((line) => line === labels.at(-1)) + 1);
    const headsTime = rest.some((line) => holds(line, 'time', 'absence'));
    if (labels.length > 1)
      return !headsTime || (kind === 'language' && holdsOnly(above, 'time')) ? labels : [];

    // One label alone may be the heading of the next section.
    return !headsTime && section === sections.at(-1) ? labels : [];
  });
}

function sectionsOf(lines: Line[]): Line[][] {
  const sections: Line[][] = [[]];

  for (const line of lines) {
    if (holds(line, 'subject') && !holds(line, 'time')) sections.push([]);
    sections.at(-1)?.push(line);
  }

  return sections;
}

/** "3:30 PM", "Confession", "5:00 PM", "Mass", each on a line of its own. */
function joinSubjectsBelow(lines: Line[]): Line[] {
  const isBelow = (line: Line, above?: Line) =>
    holdsOnly(line, 'subject', 'vigil', 'language', 'aside') && holdsOnly(above, 'time');
  const nextLines = lines.flatMap((line, index) =>
    isBelow(line, lines[index - 1]) ? [lines[index + 1]] : [],
  );

  const alternate = nextLines.some((next) => holdsOnly(next, 'time'));
  return alternate && !holds(nextLines.at(-1), 'time', 'days', 'remark')
    ? join(lines, isBelow)
    : lines;
}

function join(lines: Line[], continues: (line: Line, above: Line) => boolean): Line[] {
  const groups: [Line, ...Line[]][] = [];

  for (const [index, line] of lines.entries()) {
    const above = lines[index - 1];
    if (above && !above.fault && !line.fault && continues(line, above)) groups.at(-1)?.push(line);
    else groups.push([line]);
  }

  return groups.map((group) => {
    const [first] = group;
    if (group.length === 1) return first;

    return { ...first, ...lineOf(first.number, group.map((line) => line.text.trim()).join(' ')) };
  });
}
