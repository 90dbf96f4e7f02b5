import type { RegularTime } from '@parish/contract';
import { without } from '../meaning/days';
import type { Finding } from '../meaning/verdict';
import { is, significant, type Absence, type Day } from '../phrases/phrase';
import { clockTime, minutesOf } from '../words/clock';

/** The weeks that are taken away, under keys such as "mass WE 08:00", "mass WE pm" and "mass WE any". */
type Exceptions = Map<string, Set<Day['week']>>;

/** Whether a finding's times replace others, as "except Wednesday at 6pm" does. */
export function isException({ phrases }: Finding): boolean {
  return is(significant(phrases)[0], 'except');
}

/** What "no Mass on Monday" and "except Wednesday at 6pm" take away. */
export function exceptionsIn(findings: Finding[]): Exceptions {
  const exceptions: Exceptions = new Map();
  const add = (key: string, { week }: Day) => {
    exceptions.set(key, new Set(exceptions.get(key)).add(week));
  };

  for (const finding of findings) {
    const { verdict } = finding;

    if (verdict.kind === 'absence') {
      for (const hour of hoursOf(verdict.absence)) {
        for (const day of verdict.days)
          add(`${verdict.absence.category} ${day.weekday} ${hour}`, day);
      }
    } else if (verdict.kind === 'times' && isException(finding)) {
      for (const time of verdict.times) add(`${time.category} ${time.weekday} any`, time);
    }
  }

  return exceptions;
}

function hoursOf({ clock, half }: Absence): string[] {
  if (!clock) return [half ?? 'any'];

  const halves = clock.half ? [clock.half] : (['am', 'pm'] as const);
  return halves.map((each) => clockTime(minutesOf(clock, each)));
}

/** The times of one clause, less those that are taken away. */
export function lessExceptions(times: RegularTime[], exceptions: Exceptions): RegularTime[] {
  // "No Mass on Wednesday" corrects "Monday to Friday", but not a time given for Wednesday itself,
  // which may be another church's.
  const isSweeping = new Set(times.map((time) => time.weekday)).size > 2;

  return times.flatMap((time) => {
    const { category, weekday, start } = time;
    const excepted = ['any', start, start < '12:00' ? 'am' : 'pm']
      .flatMap((hour) => [...(exceptions.get(`${category} ${weekday} ${hour}`) ?? [])])
      .filter((week) => isSweeping || week !== null)
      .map((week) => ({ weekday, week }));

    return without([time], excepted).map((day) => ({ ...time, week: day.week }));
  });
}
