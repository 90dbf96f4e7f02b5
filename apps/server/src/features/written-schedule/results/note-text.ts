import type { Finding } from '../findings';
import { capitalise } from '../meaning/details';
import type { Label } from '../meaning/labels';
import { inForce } from '../meaning/outline';
import { has, is, skip, unbracketed, wording, type Phrase } from '../phrases/phrase';

/** A note is shown alone under its category, so it drops that label and gains its other headings. */
export function noteText({ line, phrases, outline }: Finding): string {
  const afterLabel = skip(phrases, 0, 'subject', 'filler');
  const isLabelled = afterLabel > 0 && is(phrases[afterLabel], 'colon', 'gap', 'to');
  const own = wording(line.text, isLabelled ? phrases.slice(afterLabel + 1) : phrases).trim();

  const { days } = inForce(outline);
  const words = unbracketed(phrases);
  const headings = outline
    .filter((label) => label.kind !== 'days' || label.doubt || label === days)
    .filter((label) => !own.includes(label.text) && isNeeded(label, words))
    .map((label) => label.text);

  const text = headings.length > 0 ? `${headings.join(', ')}: ${own}` : own;
  return capitalise(text).replace(/\s+/g, ' ');
}

function isNeeded(label: Label, words: Phrase[]): boolean {
  if (label.kind === 'subject') return false;
  if ('doubt' in label && label.doubt) return true;
  if (label.kind === 'season' || has(words, label.kind)) return false;
  if (has(words, 'time')) return label.kind !== 'vigil' || label.isHeading === true;

  // "After Mass" under "Friday" is about Fridays, but "or by appointment" is not.
  const isRelative = words.some((word) => word.kind === 'remark' && word.isRelative);
  return label.kind === 'days' && label.isHeading === true && isRelative && !is(words[0], 'and');
}
