import type { Language } from '@parish/liturgy/vocabulary';

/** Mends the brackets, and Spanish questions and exclamations, of which a cut has taken one end. */
export function withPunctuationPaired(passage: string, language: Language): string {
  const text = unpairedIn(passage, '(', ')').reduceRight(without, passage);
  if (language === 'en') return text;

  return withBothEnds(withBothEnds(text, '¿', '?'), '¡', '!');
}

/** The missing mark goes at the other end of the sentence. */
function withBothEnds(passage: string, opening: string, closing: string): string {
  const [index] = unpairedIn(passage, opening, closing);
  if (index === undefined) return passage;

  const before = passage.slice(0, index);
  const after = passage.slice(index);
  const mended = after.startsWith(opening)
    ? before + after.replace(/\.|$/, closing)
    : before.replace(/(?:\p{L}[^.:?!“‘«]*)?$/u, `${opening}$&`) + after;

  return withBothEnds(mended, opening, closing);
}

/** Where the marks without a partner are, in order. */
function unpairedIn(text: string, opening: string, closing: string): number[] {
  const unopened: number[] = [];
  const unclosed: number[] = [];

  for (let index = 0; index < text.length; index++) {
    if (text[index] === opening) unclosed.push(index);
    if (text[index] === closing && unclosed.pop() === undefined) unopened.push(index);
  }

  return [...unopened, ...unclosed];
}

function without(text: string, index: number): string {
  return text.slice(0, index) + text.slice(index + 1);
}
