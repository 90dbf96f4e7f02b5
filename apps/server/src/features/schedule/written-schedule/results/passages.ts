import { limits, type StandingNote } from '@parish/contract';
import { capitalized } from '../meaning/details';
import type { Label } from '../meaning/labels';
import { inForce } from '../meaning/outline';
import type { Finding } from '../meaning/verdict';
import { has, is, skip, unbracketed, wording, type Phrase } from '../phrases/phrase';
import { reasons } from '../reasons';

export type ReadNote = StandingNote & { line: number };

export interface Unread {
  line: number;
  text: string;
  reason: string;
}

/** All that is not a regular time, in the parish's wording: standing notes, and what was left unread. */
export function passagesOf(findings: Finding[]): { notes: ReadNote[]; unread: Unread[] } {
  const notes = new Map<string, ReadNote>();
  const unread: Unread[] = [];

  for (const finding of joinAlike(findings)) {
    const { verdict, phrases, line } = finding;
    const leave = (reason: string) =>
      unread.push({ line: line.number, text: wording(line.text, phrases).trim(), reason });

    if (verdict.kind === 'unread' || verdict.kind === 'absence') leave(verdict.reason);
    if (verdict.kind !== 'note') continue;

    const text = noteText(finding);
    if (text.length > limits.standingNoteLength) {
      leave(reasons.longNote);
      continue;
    }

    for (const category of verdict.categories) {
      const key = `${category} ${text.toLowerCase()}`;
      if (!notes.has(key)) notes.set(key, { category, text, line: line.number });
    }
  }

  return { notes: [...notes.values()], unread };
}

/** Neighbours in a line with the same verdict are one passage: "Holy days: 8:00 and 7:00". */
function joinAlike(findings: Finding[]): Finding[] {
  const joined: Finding[] = [];

  for (const finding of findings) {
    const previous = joined.at(-1);
    const isAlike =
      previous?.line === finding.line &&
      finding.verdict.kind !== 'times' &&
      JSON.stringify(previous.verdict) === JSON.stringify(finding.verdict);

    if (isAlike) {
      previous.phrases.push(...finding.phrases);
      continue;
    }

    // "Followed by Adoration until noon" needs the Mass that it follows.
    const isSequel =
      finding.verdict.kind === 'note' &&
      previous?.line === finding.line &&
      is(finding.phrases[0], 'then', 'with');
    joined.push({
      ...finding,
      phrases: [...(isSequel ? previous.phrases : []), ...finding.phrases],
    });
  }

  return joined;
}

/** A note is shown alone under its category, so it drops that label and gains its other headings. */
function noteText({ line, phrases, outline }: Finding): string {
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
  return capitalized(text).replace(/\s+/g, ' ');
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
