import type { Language } from '@parish/liturgy/vocabulary';

const closingMarks = new Map([
  ['“', '”'],
  ['‘', '’'],
  ['«', '»'],
]);

/** English also writes ’ in "don’t" and "Jesus’ feet", though not in "let your ‘Yes’ be". */
const quotationMark: Record<Language, RegExp> = {
  en: /([“”‘«»]|’(?!\p{L})(?!(?<=(?<!‘Ye)s’)\s\p{L}))/gu,
  es: /([“”‘’«»])/g,
};

interface Quotation {
  openingMark: string;
  closingMark: string;
  /** Where its opening mark is. */
  start: number;
}

/**
 * A passage often begins or ends inside a speech, so a mark that has no partner is given one. Then
 * the marks alternate, double outside single, whatever the Bible had around them.
 */
export function withQuotationsPaired(passage: string, language: Language): string {
  const { text, open } = readQuotations(passage, language);
  const paired = closeAt(text, text.length, open);
  let depth = 0;

  return withoutDoubledPairs(paired, language).replace(quotationMark[language], (mark) => {
    if ('“‘'.includes(mark)) return depth++ % 2 === 0 ? '“' : '‘';
    if ('”’'.includes(mark)) return --depth % 2 === 0 ? '”' : '’';

    return mark;
  });
}

/** A speech that is nothing but another speech needs only one pair of marks. */
function withoutDoubledPairs(text: string, language: Language): string {
  return text.replace(/“‘([^‘]*?)’”/g, (doubled, words: string) =>
    words.match(quotationMark[language])?.includes('’') ? doubled : `“${words}”`,
  );
}

/** The quotations that are still open at the end of a text, outermost first. */
export function quotationsOpenAfter(text: string, language: Language): Quotation[] {
  return readQuotations(text, language).open;
}

function readQuotations(passage: string, language: Language) {
  // Spanish may begin each further paragraph of a speech with a closing mark.
  const pieces = passage.replace(/^[”’»]+/gm, '').split(quotationMark[language]);
  const open: Quotation[] = [];
  let text = '';
  let lastMarkAt = 0;

  for (const piece of pieces) {
    const closingMark = closingMarks.get(piece);
    const depth = open.findLastIndex((outer) => outer.closingMark === (closingMark ?? piece));

    if (closingMark) {
      // A long speech repeats its opening mark between sentences, where it has no partner.
      if (depth >= 0 && /[.!?’\n]\s+$/.test(text)) {
        lastMarkAt = text.length;
        continue;
      }

      // A paragraph that does not repeat the mark, and has a speech of its own, is outside the last.
      const paragraphEnd = text.lastIndexOf('\n\n');
      if (open.at(-1)?.openingMark === piece && lastMarkAt < paragraphEnd) {
        text = closeAt(text, paragraphEnd, open.splice(depth));
      }

      lastMarkAt = text.length;
      open.push({ openingMark: piece, closingMark, start: text.length });
      text += piece;
    } else if (depth >= 0) {
      lastMarkAt = text.length;
      text = closeAt(text, text.length, open.splice(depth));
    } else if (piece === '”' || piece === '»') {
      text = withLastSpeechMarked(closeAt(text, text.length, open.splice(0)), piece);
    } else if (piece !== '’') {
      text += piece;
    }
  }

  return { text, open };
}

export function closeAt(text: string, index: number, quotations: Quotation[]): string {
  const marks = quotations.map(({ closingMark }) => closingMark).reverse();

  return text.slice(0, index) + marks.join('') + text.slice(index);
}

/**
 * A speech whose opening mark was left out began with the passage, or after a paragraph that names
 * its speaker. After another speech, it takes the unmarked paragraphs, if there are any.
 */
function withLastSpeechMarked(text: string, closingMark: '”' | '»'): string {
  const lead = /[“«]/.test(text) ? /^.*?\n\n(?=[^“”‘’«»]+$)/s : /^(?:[^‘]*:\n\n)?/;
  const before = lead.exec(text)?.[0];
  if (before === undefined) return text;

  return before + (closingMark === '”' ? '“' : '«') + text.slice(before.length) + closingMark;
}
