import { limits } from '@parish/contract';
import { shorten } from '@parish/presentation';
import type { PdfPage } from './read-pages';

/** What a font gives if it does not say which letters it draws, and what symbol fonts give. */
const unreadable = /[\p{Control}\p{Private_Use}\p{Surrogate}\ufffd]/gu;

/** A page's first words in the file's own order, to describe its picture. Empty if they are garbled. */
export function pageWords({ text: pieces }: PdfPage): string {
  let text = '';
  for (const [index, { str, hasEOL }] of pieces.entries()) {
    // Words with a shadow or an outline are written twice.
    const isShadow = str.length > 3 && str === pieces[index - 1]?.str;

    if (!isShadow) text += str;
    if (hasEOL) text += ' ';
  }

  const readable = text.replace(unreadable, '');
  if (readable.length < text.length * 0.9) return '';

  return shorten(readable.replace(/\s+/g, ' ').trim(), limits.descriptionLength);
}
