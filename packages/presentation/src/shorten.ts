// Lengths are in UTF-16 units, as the contract's limits are.

// What a reader sees as one character: a flag, or a sign with its accents, skin tone and joined
// emoji. Hermes has no Intl.Segmenter.
const characters =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

// A longer run is not dropped as a word, since Chinese and Thai are written without spaces.
const lastWord = /\s+\S{1,24}$/;

/** As many whole characters as fit. */
export function clip(text: string, length: number): string {
  if (text.length <= length) return text;

  let kept = '';
  for (const [character] of text.matchAll(characters)) {
    if (kept.length + character.length > length) break;
    kept += character;
  }
  return kept.trimEnd();
}

/** As many whole words as fit. */
export function clipToWords(text: string, length: number): string {
  const kept = clip(text, length);
  const isInsideWord = /\S/.test(text.charAt(kept.length));

  return isInsideWord ? kept.replace(lastWord, '') : kept;
}

/** Ends a text that is too long with an ellipsis, which counts toward the length. */
export function shorten(text: string, length: number): string {
  return text.length <= length ? text : `${clipToWords(text, length - 1)}…`;
}
