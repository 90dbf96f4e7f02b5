import { limits, type StandingNote } from '@parish/contract';
import type { Finding } from '../findings';

import { is, wording } from '../phrases/phrase';
import { reasons } from '../reasons';
import { noteText } from './note-text';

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
