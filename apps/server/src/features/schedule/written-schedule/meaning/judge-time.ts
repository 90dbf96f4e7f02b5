import type { TimeCategory } from '@parish/contract';
import { standsAlone } from '../clauses/clause';
import { has, unbracketed, type Day, type Subject, type WrittenTime } from '../phrases/phrase';
import { reasons } from '../reasons';
import { clockTime, hours, mayBeEvening } from '../words/clock';
import { aboutTheTime, daysOf } from './days';
import { detailsOf } from './details';
import { inForce } from './outline';
import { settle } from './settle-half';
import { unread, type Setting, type Verdict } from './verdict';

/** Gives a time its days and its hour, or says why it has none that can be trusted. */
export function judgeTime(time: WrittenTime, subject: Subject, setting: Setting): Verdict {
  const { clause, outline, line, earlier, later } = setting;
  const { categories } = subject;
  const above = inForce(outline);
  const lead = unbracketed(clause.lead.filter((word) => !standsAlone(word)));
  const words = [...lead, ...aboutTheTime(clause.trail)];

  const isVigil = (above.isVigil || has(words, 'vigil')) && mayBeEvening(time.start);
  if (has(words, 'vigil') && !isVigil && later.length === 0) return unread(reasons.unlikelyHour);

  const named = daysOf(clause, above.days?.days ?? []);
  const days = isVigil ? vigilDays(named) : named;
  if (days.length === 0) return unread(reasons.noDay);

  // "Monthly on a Friday" does not say which Friday.
  if (has(words, 'monthly') && days.every((day) => !day.week)) return { kind: 'note', categories };

  const [category = 'mass'] = categories;
  const partOfDay = words.find((word) => word.kind === 'half')?.half ?? above.days?.half;
  const settled = settle(time, {
    category,
    days,
    half: isVigil ? 'pm' : partOfDay,
    earlier,
    later,
  });
  if (!settled) return unread(reasons.unclearHalf);

  const { start, length } = settled;
  const isSurelyMass = !length && days.every((day) => isUsualSundayMass(day, start, setting));
  const fault = faultOf(category, start, length) ?? (isSurelyMass ? undefined : subject.reason);
  if (fault) return unread(fault);

  const common = {
    start: clockTime(start),
    end: length ? clockTime(start + length) : null,
    ...detailsOf(clause, outline, line),
  };
  const times = categories.flatMap((each) =>
    days.map((day) => ({ category: each, ...day, ...common })),
  );
  return { kind: 'times', times };
}

/** A vigil is on Saturday, also where it is listed under Sunday or under no day. */
function vigilDays(days: Day[]): Day[] {
  const saturdays = days.filter((day) => day.weekday === 'SA');
  if (saturdays.length > 0) return saturdays;

  // The eve of a first Sunday is not always a first Saturday.
  const isForSundays = days.every((day) => day.weekday === 'SU' && day.week === null);
  return isForSundays ? [{ weekday: 'SA', week: null }] : [];
}

function faultOf(category: TimeCategory, start: number, length = 0): string | undefined {
  if (category === 'adoration') return undefined;
  if (category === 'mass' && length >= hours(1.5)) return reasons.longMass;

  const isUnlikely = start < hours(5) || start > hours(22) || length > hours(12);
  return isUnlikely ? reasons.unlikelyHour : undefined;
}

/** Under an unknown heading, which may be a town's name, only these are taken for Masses. */
function isUsualSundayMass({ weekday, week }: Day, start: number, setting: Setting): boolean {
  if (week !== null) return false;
  if (weekday === 'SA') return start >= hours(16) && start <= hours(18);

  return weekday === 'SU' && (start <= hours(13) || isStyledMass(setting));
}

/** "5pm Life Teen" is a Mass, but after another evening time it may be the meeting that follows. */
function isStyledMass({ clause, earlier }: Setting): boolean {
  const words = clause.trail.filter((phrase) => phrase.kind === 'word');
  const followsEvening = earlier.some((clock) => clock.half === 'pm' && mayBeEvening(clock));

  return words.length > 0 && words.every((word) => word.isStyle) && !followsEvening;
}
