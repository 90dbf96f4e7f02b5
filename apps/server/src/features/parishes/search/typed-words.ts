import { fillers, plainWords } from '../../../text/search-words';
import { stateCodeOf } from '../../../text/states';

/** Phrases that would lose their meaning as plain words. */
const rewrites: [RegExp, string][] = [
  [/(?<=\b[a-z])\.(?=[a-z]\b)/gi, ''], // O.L.P.H., D.C.
  [/\b(near me|around me|cerca de m[ií])(?!\w)/gi, ''],
  [/\b(nyc|(new york|ny\.?) city)(,? (ny|new york))?\b/gi, 'nyc'],
  [/\bmanhattan(,? (nyc?|new york))?$/i, 'new york ny'],
  [/\bqueens(,? (nyc?|new york))?$/i, 'qns'],
  [/(?<!the )\bseas\b/gi, 'elizabeth seton'],
  [/\bblessed virgin mary\b/gi, 'bvm'], // Directories write it either way.
  [/\bjp ?(2|ii)\b/gi, 'john paul ii'],
  [/\bol\.? /gi, 'our lady '],
  [/\b(\d{5})[- ]?\d{0,4}$/, '$1'], // A ZIP+4, whole or half typed.
];

/** What people ask of a church, as they would of a search engine. */
const askingWords = plainWords(`
  mass masses times schedule hours confession bulletin churches parishes rc
  find nearby nearest closest around downtown today tonight tomorrow daily saturday sunday
  misa horario confesiones catolica cerca hoy english spanish ingles espanol
`);

const typedFillers = [...fillers, ...askingWords];

/** Fillers except at the very end, where they may be a state or the beginning of a word. */
const particles = ['in', 'at', 'for', 'de', 'del', 'el', 'en', 'la', 'las', 'los', 'y'];

/** Every plain word that was typed, with its fillers: Falls Church and El Paso need them. */
export function typedWords(text: string): string[] {
  let rewritten = text;
  for (const [phrase, meaning] of rewrites) rewritten = rewritten.replace(phrase, meaning);

  return plainWords(rewritten);
}

/** The words that a church must match. */
export function keywordsOf(typed: string[]): string[] {
  return typed.filter(
    (word, index) => !isFiller(word) || (particles.includes(word) && index === typed.length - 1),
  );
}

export function isFiller(word: string): boolean {
  return typedFillers.includes(word) || particles.includes(word);
}

/** Drops an unfinished filler, such as the "Cath" of "St. Mary Cath". */
export function withoutHalfTypedFiller(typed: string[]): string[] {
  const last = typed.at(-1) ?? '';
  const isHalfTyped =
    typed.length > 1 && last.length > 1 && typedFillers.some((filler) => filler.startsWith(last));

  return isHalfTyped && !stateCodeOf(last) ? typed.slice(0, -1) : typed;
}

export function isZip(word: string): boolean {
  return /^\d{5}$/.test(word);
}
