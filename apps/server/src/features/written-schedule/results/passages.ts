import { limits, type StandingNote } from '@parish/contract';
import type { Finding } from '../findings';
import { capitalise } from '../meaning/details';
import { has, is, skip, unbracketed, wording } from '../phrases/phrase';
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

    if (verdict.kind === 'unread') leave(verdict.reason);
    if (verdict.kind === 'absence') leave(reasons.notHeld);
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

    if (isAlike) previous.phrases.push(...finding.phrases);
    else joined.push({ ...finding, phrases: [...finding.phrases] });
  }

  return joined;
}

/** A note is shown alone under its category, so it drops that label and gains its other headings. */
function noteText({ line, phrases, outline }: Finding): string {
  const afterLabel = skip(phrases, 0, 'subject', 'filler');
  const isLabelled = afterLabel > 0 && is(phrases[afterLabel], 'colon', 'gap');
  const own = wording(line.text, isLabelled ? phrases.slice(afterLabel + 1) : phrases).trim();

  const words = unbracketed(phrases);
  const needsDay = has(words, 'time') && !has(words, 'days');
  const lastDays = outline.findLast((label) => label.kind === 'days');
  const headings = outline.filter((label) => {
    if (label.kind === 'subject' || own.includes(label.text)) return false;
    if (label.kind === 'place') return has(words, 'time') && !has(words, 'place');
    if (label.kind === 'vigil' || label.kind === 'language') return needsDay;
    if (label.doubt) return true;

    // "After Mass" under "Friday" is about Fridays, but "or by appointment" is not.
    const isAboutDay =
      label.isHeading &&
      !has(words, 'days') &&
      /\b(after|before|following|antes|despu)/i.test(own) &&
      !is(phrases[0], 'and');
    return label === lastDays && (needsDay || isAboutDay);
  });

  const prefix = headings.map((label) => label.text).join(', ');
  return capitalise(prefix ? `${prefix}: ${own}` : own).replace(/\s+/g, ' ');
}
