import type { RegularTime, TimeCategory } from '@parish/contract';
import { standsAlone, wordsOf, type Clause } from '../clauses/clause';
import {
  has,
  is,
  unbracketed,
  type Absence,
  type Day,
  type Subject,
  type WrittenTime,
} from '../phrases/phrase';
import { reasons } from '../reasons';
import type { Clock, Doubt } from '../words/meaning';
import { clockTime, hours } from './clock';
import { aboutTheTime, daysOf } from './days';
import { detailsOf } from './details';
import { doubtIn, subjectsIn } from './labels';
import { inForce, type Outline } from './outline';
import { settle } from './settle-half';

export type Verdict =
  | { kind: 'times'; times: RegularTime[] }
  | { kind: 'note'; categories: TimeCategory[] }
  | { kind: 'absence'; absence: Absence; days: Day[] }
  | { kind: 'unread'; reason: string };

/** A clause with all that surrounds it. */
export interface Setting {
  clause: Clause;
  outline: Outline;
  line: string;
  earlier: Clock[];
  later: Clock[];
}

const unread = (reason: string): Verdict => ({ kind: 'unread', reason });

/** Decides whether a clause gives regular times, is a standing note, or is left unread. */
export function judgeClause(setting: Setting): Verdict {
  const { clause, outline } = setting;
  const { anchor } = clause;
  const { categories, reason } = subjectOf(clause, outline);
  const doubt = doubtOf(clause, outline, categories);

  if (anchor.kind === 'absence' && !doubt) {
    const category = anchor.category ?? categories[0];
    const days = has(unbracketed(wordsOf(clause)), 'days')
      ? daysOf(clause, inForce(outline).days?.days ?? [])
      : [];
    return { kind: 'absence', absence: { ...anchor, category }, days };
  }

  if (categories.length === 0) return unread(reason ?? reasons.unclearSubject);
  if (doubt === 'date' || doubt === 'notHeld') return unread(reasons[doubt]);
  if (doubt || anchor.kind !== 'time')
    return reason ? unread(reason) : { kind: 'note', categories };

  return judgeTime(anchor, { categories, reason }, setting);
}

function subjectOf(clause: Clause, outline: Outline): Subject {
  const end = clause.trail.findIndex((phrase) => is(phrase, 'then', 'with', 'remark'));
  const after = [...(end < 0 ? clause.trail : clause.trail.slice(0, end)), ...clause.shared];
  const above: Subject = inForce(outline).subject ?? { categories: ['mass'] };

  // The office of "by appointment at the office" is not what the appointment is for.
  const named = after
    .flatMap(subjectsIn)
    .find((subject) => is(clause.anchor, 'time') || subject.categories.length > 0);
  const replacesLead =
    !has(clause.lead, 'subject') ||
    named?.reason === reasons.communionService ||
    named?.reason === reasons.broadcast;
  const isOwn = named && replacesLead && above.reason !== reasons.broadcast;
  const subject = isOwn ? named : above;

  const isVigil = has(unbracketed(wordsOf(clause)), 'vigil') && is(clause.anchor, 'time');
  const isStated = isOwn || has(clause.lead, 'subject');
  if (isVigil && !isStated && above.reason !== reasons.broadcast) return { categories: ['mass'] };
  if (!subject.categories.includes('mass')) return subject;

  // Nothing else starts when a Mass does. Under "Confession and Mass Times", a plain time is a Mass.
  return { ...subject, categories: isStated ? subject.categories.slice(0, 1) : ['mass'] };
}

function doubtOf(clause: Clause, outline: Outline, categories: TimeCategory[]): Doubt | undefined {
  const after = [...aboutTheTime(clause.trail), ...unbracketed(clause.shared)];
  const doubt =
    doubtIn([clause.anchor, ...after].filter((word) => word !== clause.anchor)) ??
    inForce(outline).doubt;
  if (doubt || has(after, 'doubt')) return doubt;

  const words = unbracketed(wordsOf(clause));
  const isDenied = words.some(
    (word) => word.kind === 'absence' && (!word.category || categories.includes(word.category)),
  );
  return isDenied ? 'notHeld' : undefined;
}

function judgeTime(time: WrittenTime, { categories, reason }: Subject, setting: Setting): Verdict {
  const { clause, outline, line, earlier, later } = setting;
  const [category = 'mass'] = categories;
  const above = inForce(outline);
  const words = [
    ...unbracketed(clause.lead.filter((word) => !standsAlone(word))),
    ...aboutTheTime(clause.trail),
  ];

  const isEvening =
    time.start.half !== 'am' &&
    time.start.hour >= 2 &&
    time.start.hour <= (time.start.half ? 9 : 7);
  const isVigil = (above.isVigil || has(words, 'vigil')) && isEvening;
  if (has(words, 'vigil') && !isEvening && later.length === 0) return unread(reasons.unlikelyHour);

  const named = daysOf(clause, above.days?.days ?? []);
  const days = isVigil ? vigilDays(named) : named;
  if (days.length === 0) return unread(reasons.noDay);
  if (has(words, 'monthly') && days.every((day) => day.week === null))
    return { kind: 'note', categories };

  const half = isVigil
    ? 'pm'
    : (words.find((word) => word.kind === 'half')?.half ?? above.days?.half);
  const settled = settle(time, {
    category,
    days,
    half: time.start.hour === 12 ? undefined : half,
    earlier,
    later,
  });
  if (!settled) return unread(reasons.unclearHalf);

  const { start, length } = settled;
  const fault = faultOf(category, start, length);
  if (fault) return unread(fault);
  if (reason && (length || !days.every((day) => isUsualSundayMass(day, start))))
    return unread(reason);

  const hour = { start: clockTime(start), end: length ? clockTime(start + length) : null };
  const details = detailsOf(clause, outline, line);
  return {
    kind: 'times',
    times: categories.flatMap((each) =>
      days.map((day) => ({ category: each, ...day, ...hour, ...details })),
    ),
  };
}

/** A vigil is on Saturday, also where it is listed under Sunday or under no day. */
function vigilDays(days: Day[]): Day[] {
  const saturdays = days.filter((day) => day.weekday === 'SA');
  if (saturdays.length > 0) return saturdays;

  return days.some((day) => day.week !== null) ? [] : [{ weekday: 'SA', week: null }];
}

function faultOf(category: TimeCategory, start: number, length = 0): string | undefined {
  if (category === 'adoration') return undefined;
  if (category === 'mass' && length >= hours(1.5)) return reasons.longMass;

  const isUnlikely = start < hours(5) || start > hours(22) || length > hours(12);
  return isUnlikely ? reasons.unlikelyHour : undefined;
}

/** Under an unknown heading, which may be a town's name, only these are taken for Masses. */
function isUsualSundayMass({ weekday, week }: Day, start: number): boolean {
  if (week !== null) return false;
  if (weekday === 'SA') return start >= hours(16) && start <= hours(18);

  return weekday === 'SU' && start <= hours(13);
}
