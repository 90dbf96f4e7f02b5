import { wordsOf } from '../clauses/clause';
import { has, unbracketed, type Absence } from '../phrases/phrase';
import { reasons } from '../reasons';
import { aboutTheTime, daysOf } from './days';
import { doubtOf, rulesOut } from './doubts';
import { judgeTime } from './judge-time';
import { inForce } from './outline';
import { subjectOf } from './subject';
import { unread, type Setting, type Verdict } from './verdict';

/** Decides whether a clause gives regular times, is a standing note, or is left unread. */
export function judgeClause(setting: Setting): Verdict {
  const { clause, outline } = setting;
  const { anchor } = clause;
  const { categories, reason } = subjectOf(clause, outline);
  const doubt = doubtOf(clause, inForce(outline).doubt, categories);

  if (anchor.kind === 'absence' && !doubt) {
    return absent(
      { ...anchor, category: anchor.category ?? categories[0] },
      reasons.notHeld,
      setting,
    );
  }
  if (anchor.kind === 'time' && reason === reasons.communionService && !doubt) {
    return absent({ category: 'mass', clock: anchor.start, half: undefined }, reason, setting);
  }

  if (categories.length === 0) return unread(reason ?? reasons.unclearSubject);
  if (doubt && rulesOut(doubt)) return unread(reasons[doubt]);
  if (doubt || anchor.kind !== 'time')
    return reason ? unread(reason) : { kind: 'note', categories };
  if (setting.caution) return unread(setting.caution);

  // "3:00 Confessions (until 3:45)". After a Mass, such an end is that of something else.
  const until = aboutTheTime(clause.trail).find((word) => word.kind === 'remark')?.until;
  const end = anchor.end ?? (categories.includes('mass') ? undefined : until);

  return judgeTime({ start: anchor.start, end }, { categories, reason }, setting);
}

function absent(absence: Absence, reason: string, { clause, outline }: Setting): Verdict {
  const namesDays = has(unbracketed(wordsOf(clause)), 'days');
  const days = namesDays ? daysOf(clause, inForce(outline).days?.days ?? []) : [];

  return { kind: 'absence', absence, days, reason };
}
