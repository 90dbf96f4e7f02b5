import { createHash } from 'node:crypto';
import type { ImportReport } from '@parish/contract/office';
import type ICAL from 'ical.js';
import { parseEvent, usedLinesOf } from './parse-event';
import { textOf, titleOf } from './read-entry';
import type { Section } from './split-calendar';
import { malformedReason } from './unreadable';

export interface Parsed {
  row: number;
  component: ICAL.Component;
  damaged: string[];
}

/** An event and the entries that each replace one of its dates. */
export interface Family extends Parsed {
  uid: string;
  key: string;
  exceptions: Parsed[];
}

export function gatherFamilies(sections: Section[]) {
  const skipped: ImportReport['skipped'] = [];
  const unreadable = new Set<string>();
  const entries = [];

  for (const { row, lines } of sections) {
    const usedLines = usedLinesOf(lines);

    try {
      const parsed = parseEvent(usedLines);
      const { component } = parsed;
      const uid = uidIn(usedLines) ?? madeUpUid(component);
      const revision = Number(textOf(component, 'sequence'));

      entries.push({ ...parsed, row, uid, revision, replaces: lineOf(component, 'recurrence-id') });
    } catch {
      unreadable.add(keyOf(uidIn(usedLines) ?? ''));
      skipped.push({ row, reason: malformedReason });
    }
  }

  // An exception may come before its series, and a later revision before an earlier one.
  entries.sort((a, b) => a.revision - b.revision);
  const families = new Map<string, Family>();

  for (const entry of entries.filter(({ replaces }) => !replaces)) {
    const earlier = families.get(entry.uid);
    if (earlier) {
      skipped.push({ row: earlier.row, reason: `The same event is at line ${entry.row}` });
    }

    families.set(entry.uid, { ...entry, key: keyOf(entry.uid), exceptions: [] });
  }

  for (const entry of entries.filter(({ replaces }) => replaces)) {
    const family = families.get(entry.uid);
    const ownId = `${entry.uid} ${entry.replaces}`;

    if (family) {
      family.exceptions.push(entry);
    } else if (unreadable.has(keyOf(entry.uid))) {
      skipped.push({ row: entry.row, reason: 'Its series cannot be read' });
    } else {
      // Someone who is invited to one date of a series is given that date alone.
      families.set(ownId, { ...entry, key: keyOf(ownId), exceptions: [] });
    }
  }

  return { families: [...families.values()], skipped, unreadable };
}

/** Found without the parser, so that a damaged event is not mistaken for a deleted one. */
function uidIn(lines: string[]): string | undefined {
  return /^UID(?:;[^:\n]*)?:(.+)/im.exec(lines.join('\n'))?.[1]?.trim();
}

/** It stays the same when "Cancelled" is added to the title. */
function madeUpUid(component: ICAL.Component): string {
  return `${titleOf(component).title} ${lineOf(component, 'dtstart')}`;
}

function lineOf(component: ICAL.Component, name: string): string {
  return component.getFirstProperty(name)?.toICALString() ?? '';
}

/** A UID may be of any length, and may hold its owner's address. */
export function keyOf(uid: string): string {
  return createHash('sha256').update(uid).digest('hex');
}
