import type { RegularTime } from '@parish/contract';
import { inForce } from '../meaning/outline';
import type { Finding } from '../meaning/verdict';
import { exceptionsIn, isException, lessExceptions } from './exceptions';

export type ReadTime = RegularTime & { line: number };

/** The regular times, each once, less those that another part of the text takes back. */
export function timesOf(findings: Finding[]): ReadTime[] {
  const exceptions = exceptionsIn(findings);
  const title = titleOf(findings);

  const times = findings.flatMap((finding) => {
    const { verdict, line } = finding;
    if (verdict.kind !== 'times') return [];

    const held = isException(finding) ? verdict.times : lessExceptions(verdict.times, exceptions);
    return held.map((time) => ({
      ...time,
      location: time.location === title ? null : time.location,
      line: line.number,
    }));
  });

  return distinct(times);
}

/** A church's name that heads every time is the parish's own, and no location. */
function titleOf(findings: Finding[]): string | undefined {
  const read = findings.filter(({ verdict }) => verdict.kind === 'times');
  const names = new Set(
    read.map(({ outline }) => inForce(outline.filter((label) => label.isHeading)).place?.text),
  );
  const [name] = names;

  return names.size === 1 && !/chapel|capilla|mission|misi[oó]n/i.test(name ?? '')
    ? name
    : undefined;
}

/** A schedule in two languages gives each time twice, perhaps once without its language or place. */
function distinct(times: ReadTime[]): ReadTime[] {
  const kept: ReadTime[] = [];
  const byKey = new Map<string, ReadTime>();

  // A detail that is given matches the same one or none. A missing one matches any.
  const soughtAs = (detail: string) => (detail ? [detail, ''] : ['*']);
  const filedAs = (detail: string) => [detail, '*'];

  for (const time of times) {
    const twin = keysOf(time, soughtAs)
      .map((key) => byKey.get(key))
      .find(
        (other) => other && (!other.language || !time.language || other.language === time.language),
      );

    if (twin) {
      twin.language ??= time.language;
      twin.end ??= time.end;
    } else {
      for (const key of keysOf(time, filedAs)) byKey.set(key, time);
      kept.push(time);
    }
  }

  return kept;
}

function keysOf(time: ReadTime, variants: (detail: string) => string[]): string[] {
  const hour = [time.category, time.weekday, time.week, time.start].join();
  const place = (time.location ?? '').toLowerCase().replace('capilla', 'chapel');

  return variants(time.language ?? '').flatMap((language) =>
    variants(place).map((location) => `${hour},${language},${location}`),
  );
}
