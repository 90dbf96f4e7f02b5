import type { BibleVerse } from '@parish/liturgy/scripture';

// USFM is plain text with backslash markers: https://ubsicap.github.io/usfm/

/** Footnotes, cross references, figures and alternative numbers, with all that they hold. */
const notes = /\\(f|fe|x|fig|rq|ca|va|vp) .*?\\\1\*/gs;

/** Titles, headings, speakers' names and remarks, which each take the rest of their line. */
const headings = /\\(?:d|sp|qa|cl|cp|cd|r|mr|sr|rem|(?:s|ms|mt|mte)\d?)(?![a-z]).*/g;

/** A word's dictionary number: `|strong="H3068"`. */
const attributes = /\|[^\\]*/g;

/** A placeholder for a new paragraph, until `tidy` merges it with the breaks around it. */
const paragraphBreak = '\f';

const lineMarker = /^(?:q[mrc]?|li)\d?$/;
const paragraphMarker = /^(?:b|m|mi|p[a-z]*\d?)$/;

/** One marker and the text up to the next. An opening marker owns the space that follows it. */
const markedText = /\\\+?([a-z]+\d?)(?:\*|\s|$)([^\\]*)/g;

/** The code of the book that a USFM file holds, such as `GEN`. */
export function usfmBookCode(usfm: string): string | undefined {
  return /\\id (\w{3})/.exec(usfm)?.[1];
}

/** A book's verses as plain text that keeps its lines and paragraphs. */
export function usfmVerses(usfm: string): BibleVerse[] {
  const scripture = usfm.replace(notes, '').replace(headings, '').replace(attributes, '');
  const verses: BibleVerse[] = [];
  let chapter = 0;

  for (const [, marker = '', content = ''] of scripture.matchAll(markedText)) {
    const text = content.replace(/\s+/g, ' ');
    const current = verses.at(-1);

    if (marker === 'c') chapter = Number.parseInt(text);
    else if (marker === 'v') verses.push(startVerse(chapter, text, current));
    else if (current) current.text += breakFor(marker) + text;
  }

  return verses.map((verse) => ({ ...verse, text: tidy(verse.text).trim() }));
}

function startVerse(chapter: number, content: string, previous?: BibleVerse): BibleVerse {
  const [, first, last = first, text = ''] = /^(\d+)(?:-(\d+))?(.*)/.exec(content) ?? [];

  return {
    chapter,
    verse: Number(first),
    through: Number(last),
    separator: /\n+$/.exec(tidy(previous?.text ?? ''))?.[0] ?? ' ',
    text,
  };
}

/** Any other marker only styles its words. */
function breakFor(marker: string): string {
  if (paragraphMarker.test(marker)) return paragraphBreak;

  return lineMarker.test(marker) ? '\n' : '';
}

/** Several breaks in a row collapse into the largest. */
function tidy(text: string): string {
  return text.replace(/\s{2,}|\f/g, (gap) => {
    if (gap.includes(paragraphBreak)) return '\n\n';

    return gap.includes('\n') ? '\n' : ' ';
  });
}
