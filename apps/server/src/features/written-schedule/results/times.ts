import type { RegularTime } from '@parish/contract';
import type { Finding } from '../findings';
import { clockTime, minutesOf } from '../words/clock';
import { without } from '../meaning/days';
import { inForce } from '../meaning/outline';
import { is, significant, type Absence, type Day, type Phrase } from '../phrases/phrase';

export type ReadTime = RegularTime & { line: number };

interface Exception {
  absence: Absence;
  day: Day;
}

/** The regular times, each once, less those that another part of the text takes back. */
export function timesOf(findings: Finding[]): ReadTime[] {
  const exceptions = exceptionsIn(findings);
  const title = titleOf(findings);

  const times = findings.flatMap(({ verdict, phrases, line }) => {
    if (verdict.kind !== 'times') return [];

    const held = isException(phrases) ? verdict.times : lessExceptions(verdict.times, exceptions);

    return held.map((time) => ({
      ...time,
      location: time.location === title ? null : time.location,
      line: line.number,
    }));
  });

  return distinct(times);
}

function lessExceptions(times: RegularTime[], exceptions: Exception[]): RegularTime[] {
  // "No Mass on Wednesday" corrects "Monday to Friday", but not a time given for Wednesday itself,
  // which may be another church's.
  const isSweeping = new Set(times.map((time) => time.weekday)).size > 2;
  const applying = exceptions.filter(({ day }) => isSweeping || day.week !== null);

  return times.flatMap((time) => {
    const excepted = applying.filter(
      ({ absence, day }) => day.weekday === time.weekday && covers(absence, time),
    );
    return without(
      [time],
      excepted.map(({ day }) => day),
    ).map((day) => ({ ...time, ...day }));
  });
}

/** What "no Mass on Monday" and "except Wednesday at 6pm" take away. */
function exceptionsIn(findings: Finding[]) {
  const exceptions = new Map<string, Exception>();
  const add = ({ category, clock, half }: Absence, { weekday, week }: Day) => {
    const exception = { absence: { category, clock, half }, day: { weekday, week } };
    exceptions.set(JSON.stringify(exception), exception);
  };

  for (const { verdict, phrases } of findings) {
    if (verdict.kind === 'absence') {
      for (const day of verdict.days) add(verdict.absence, day);
    } else if (verdict.kind === 'times' && isException(phrases)) {
      for (const time of verdict.times)
        add({ category: time.category, clock: undefined, half: undefined }, time);
    }
  }

  return [...exceptions.values()];
}

function isException(phrases: Phrase[]): boolean {
  return is(significant(phrases)[0], 'except');
}

function covers({ category, clock, half }: Absence, time: RegularTime): boolean {
  const halfOfTime = time.start < '12:00' ? 'am' : 'pm';
  if (category !== time.category || (half && half !== halfOfTime)) return false;

  return !clock || clockTime(minutesOf(clock, clock.half ?? halfOfTime)) === time.start;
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
  const byHour = new Map<string, ReadTime[]>();
  const agree = (one: string | null, other: string | null) =>
    !one || !other || inEnglish(one) === inEnglish(other);

  for (const time of times) {
    const key = [time.category, time.weekday, time.week, time.start].join();
    const others = byHour.get(key) ?? [];
    const twin = others.find(
      (other) => agree(other.language, time.language) && agree(other.location, time.location),
    );

    if (twin) {
      twin.language ??= time.language;
      twin.end ??= time.end;
    } else {
      byHour.set(key, [...others, time]);
      kept.push(time);
    }
  }

  return kept;
}

function inEnglish(name: string): string {
  return name.toLowerCase().replace('capilla', 'chapel');
}
