import { holds, lineOf, type Line } from './line';

const footnote = /^\s*\(?([*†‡]{1,3})([^*†‡()]{1,100})\)?\s*$/;
const mark = /(?<=[\p{L}\d.)] ?)[*†‡]{1,3}(?![*†‡\p{L}\d])/gu;

/** Puts each footnote in brackets where its mark stands: "5pm*" becomes "5pm (summer only)". */
export function withFootnotes(lines: Line[]): Line[] {
  const marked = new Map<string, Line[]>();
  const texts = new Map<Line, string>();
  const footnotes = new Set<Line>();

  for (const line of lines) {
    const [, sign = '', words = ''] = footnote.exec(line.text) ?? [];
    const waiting = marked.get(sign);

    if (waiting && !holds(line, 'time')) {
      const expand = (found: string) => (found === sign ? ` (${words.trim()})` : found);
      for (const each of waiting)
        texts.set(each, (texts.get(each) ?? each.text).replace(mark, expand));

      marked.delete(sign);
      footnotes.add(line);
    }

    for (const found of marksIn(line)) {
      if (!marked.has(found)) marked.set(found, []);
      marked.get(found)?.push(line);
    }
  }

  return lines
    .filter((line) => !footnotes.has(line))
    .map((line) => {
      const text = texts.get(line);
      return text ? lineOf(line.number, text) : line;
    });
}

/** Asterisks that also open the line are its bullet or its bold type. */
function marksIn(line: Line): string[] {
  const marks = holds(line, 'time', 'days') ? new Set(line.text.match(mark)) : [];
  return [...marks].filter((each) => !line.text.trimStart().startsWith(each));
}
