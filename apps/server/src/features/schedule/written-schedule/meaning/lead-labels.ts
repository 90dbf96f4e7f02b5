import { unknownWords } from '../clauses/cautions';
import { isNamedDays, namesOtherSubject, wordsOf, type Clause } from '../clauses/clause';
import {
  has,
  is,
  isCapitalised,
  significant,
  spanOf,
  unbracketed,
  wording,
} from '../phrases/phrase';
import { reasons } from '../reasons';
import { mayBeEvening } from '../words/clock';
import type { Clock } from '../words/meaning';
import { unknownSubject } from './headings';
import { labelsIn, type Label } from './labels';
import { inForce, type Outline } from './outline';

interface Position {
  line: string;
  opensLine: boolean;
  above: Outline;
  /** The times after this one in its list. */
  later: Clock[];
  next: Clause | undefined;
}

const noDays: Label = { kind: 'days', days: [], text: '', from: 0, to: 0 };
const sunday: Label = { ...noDays, days: [{ weekday: 'SU', week: null }] };

/** The labels that the words before a time state or imply, each marked if it ends with its line. */
export function leadLabels(clause: Clause, position: Position): Label[] {
  const stated = labelsIn(clause.lead, position.line)
    .filter((label) => !onlyRepeatsMass(label, clause, position))
    .filter((label) => !opensAdoration(label, clause, position))
    .map((label) => ({ ...label, endsWithLine: !outlastsLine(label, clause, position) }));

  if (!is(clause.anchor, 'time')) return stated;
  return [...impliedDays(clause, position), ...stated, ...impliedSubject(clause, position)];
}

/** The "Mass" of "Friday Mass 7pm" does not end the heading "Lent" or "Livestream" above it. */
function onlyRepeatsMass(label: Label, clause: Clause, { above }: Position): boolean {
  if (label.kind !== 'subject' || label.categories[0] !== 'mass') return false;

  const { lead } = clause;
  const { subject, doubt } = inForce(above);
  if (subject?.reason === reasons.broadcast) return subject === above.at(-1) && !has(lead, 'colon');

  const followsDay = lead.some((phrase) => isNamedDays(phrase) && phrase.from < label.from);
  const lacksDay = !has(unbracketed(wordsOf(clause)), 'days');
  return doubt !== undefined && (followsDay || lacksDay) && subject?.categories[0] === 'mass';
}

/** Under "Adoration", "Open daily 9-5" gives its hours, and "Church open daily" does not. */
function opensAdoration(label: Label, { lead }: Clause, { above, line }: Position): boolean {
  if (label.kind !== 'subject' || label.reason !== reasons.opening) return false;

  const isOfChurch = /church|iglesia|templo/i.test(wording(line, lead));
  return !isOfChurch && inForce(above).subject?.categories[0] === 'adoration';
}

function outlastsLine(label: Label, clause: Clause, { opensLine, above, next }: Position): boolean {
  if (label.kind === 'days' || label.kind === 'vigil') return true;
  if (label.kind === 'language') return false;

  // A parish's name above its Confessions is not ended by a chapel named among them.
  const { subject, place } = inForce(above);
  const isUnderTitle = place && subject && above.indexOf(place) < above.indexOf(subject);
  if (label.kind === 'place' && isUnderTitle) return false;

  // "Confessions: Saturday 3pm" heads the lines below it. "Rosary 7:30" is one entry of a day.
  const hasColon = has(clause.lead, 'colon') && (opensLine || !is(clause.lead[0], 'gap'));
  const namesDays = has(unbracketed(wordsOf(clause)), 'days', 'doubt', 'vigil');
  const opensSentence = opensLine || (is(clause.lead[0], 'stop') && !has(clause.lead, 'days'));
  if (is(clause.anchor, 'time')) return namesDays && (opensSentence || hasColon);

  // "Confessions before Mass and Saturday 3pm" goes on to a time of the same subject.
  const goesOn = next !== undefined && is(next.anchor, 'time') && !has(next.lead, 'subject');
  return hasColon || (opensSentence && goesOn && (opensLine || !has(next.lead, 'stop')));
}

/** Where a time without a day must not take the day above it. */
function impliedDays(clause: Clause, position: Position): Label[] {
  const { above, opensLine } = position;
  if (inForce(above).doubt || has(unbracketed(wordsOf(clause)), 'days', 'vigil', 'doubt'))
    return [];

  if (opensLine && leavesTheDay(clause, above)) return [{ ...noDays, endsWithLine: true }];
  if (isMorningAfterVigil(clause, position)) return [above.some(namesSunday) ? sunday : noDays];
  return [];
}

function leavesTheDay({ lead, trail }: Clause, above: Outline): boolean {
  // "Nursery at 10:00 Mass" mentions a Mass, whichever day was named last.
  const isMention = has(lead, 'word') && is(trail[0], 'subject');

  // "Confessions 3:30" after the weekend's Masses is hardly on Sunday.
  const { days } = inForce(above);
  return (
    isMention ||
    (namesOtherSubject(lead) && days !== undefined && !days.isHeading && namesSunday(days))
  );
}

/** The 8am of "Sunday Masses: Saturday vigil 5pm, 8am". */
function isMorningAfterVigil({ anchor, lead }: Clause, { above, later }: Position): boolean {
  if (anchor.kind !== 'time' || anchor.end || namesOtherSubject(lead)) return false;

  const { days, isVigil } = inForce(above);
  const isSundaysEve =
    above.some(namesSunday) && days?.days[0]?.weekday === 'SA' && !days.isHeading;
  const { hour, half } = anchor.start;
  const opensMorning = !half && hour >= 6 && later.some((clock) => !mayBeEvening(clock));

  return (isVigil || isSundaysEve) && (opensMorning || !mayBeEvening(anchor.start));
}

function namesSunday(label: Label): boolean {
  return label.kind === 'days' && label.days.some((day) => day.weekday === 'SU');
}

/** Unknown words in place of a subject put it in doubt: "Zumba: Monday 6pm", "Monday 6pm Choir". */
function impliedSubject(clause: Clause, { line, above }: Position): Label[] {
  const { lead, trail } = clause;
  const { subject, doubt } = inForce(above);
  const isExplained = has(wordsOf(clause), 'subject') || has(lead, 'stream', 'doubt');
  if (isExplained || doubt || subject?.categories.length === 0) return [];

  // Names beside a church's are its town's.
  const before = has(lead, 'place') ? unknownWords(lead) : lead.filter((each) => is(each, 'word'));
  const after = significant(trail)[0];
  const isTitle =
    before.length > 0 &&
    before.every(isCapitalised) &&
    !/\b(is|are|will)\b/i.test(wording(line, lead));
  const label = { ...unknownSubject, ...(isTitle && spanOf(before, line)), endsWithLine: true };

  if (subject && !subject.categories.includes('mass')) {
    const isNamed = isTitle || (is(after, 'word') && isCapitalised(after));
    return isNamed ? [{ ...label, categories: [] }] : [];
  }
  return before.length > 0 || is(after, 'word') ? [label] : [];
}
