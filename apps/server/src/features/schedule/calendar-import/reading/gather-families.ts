import { createHash } from 'node:crypto';
import type { ImportReport } from '@parish/contract/office';
import ICAL from 'ical.js';
import { textOf } from './read-entry';
import type { Section } from './split-calendar';
import { malformedReason } from './unreadable';

export interface Parsed {
  row: number;
  component: ICAL.Component;
}

/** An event and the entries that each replace one of its dates. */
interface Family extends Parsed {
  key: string;
  exceptions: Parsed[];
}

export function gatherFamilies(sections: Section[]) {
  const skipped: ImportReport['skipped'] = [];
  const unreadable = new Set<string>();
  const entries = [];

  for (const { row, text } of sections) {
    try {
      const component = ICAL.Component.fromString(text);
      const uid = uidIn(text) ?? `${textOf(component, 'summary')} ${lineOf(component, 'dtstart')}`;
      const revision = Number(textOf(component, 'sequence'));

      entries.push({ row, component, uid, revision, replaces: lineOf(component, 'recurrence-id') });
    } catch {
      unreadable.add(keyOf(uidIn(text) ?? ''));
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
function uidIn(text: string): string | undefined {
  const unfolded = text.replace(/\r\n[ \t]/g, '');
  const pieces = unfolded.split(/^(?:BEGIN|END):VALARM/im);
  const outsideAlarms = pieces.filter((_, index) => index % 2 === 0).join('');

  return /^UID(?:;[^:\r]*)?:(.+)/im.exec(outsideAlarms)?.[1]?.trim();
}

function lineOf(component: ICAL.Component, name: string): string {
  return component.getFirstProperty(name)?.toICALString() ?? '';
}

/** A UID may be of any length, and may hold its owner's address. */
export function keyOf(uid: string): string {
  return createHash('sha256').update(uid).digest('hex');
}
