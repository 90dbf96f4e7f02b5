import { beforeSequel, wordsOf, type Clause } from '../clauses/clause';
import { has, is, skip, unbracketed, type Subject } from '../phrases/phrase';
import { reasons } from '../reasons';
import { aboutTheTime } from './days';
import { subjectsIn } from './labels';
import { inForce, type Outline } from './outline';

const mass: Subject = { categories: ['mass'] };

/** What a clause's time is for: what the words after it say, or else its label. */
export function subjectOf(clause: Clause, outline: Outline): Subject {
  const above: Subject = inForce(outline).subject ?? mass;
  if (above.reason === reasons.broadcast) return above;

  const after = subjectAfter(clause);
  const { categories, reason } = after ?? above;
  const isStated = after !== undefined || has(clause.lead, 'subject');

  const isVigil = is(clause.anchor, 'time') && has(unbracketed(wordsOf(clause)), 'vigil');
  if (isVigil && !isStated) return mass;
  if (!categories.includes('mass')) return { categories, reason };

  // "Confession and Mass 6pm" starts with Confession. Under such a heading, a plain time is a Mass.
  return { categories: isStated ? categories.slice(0, 1) : ['mass'], reason };
}

function subjectAfter({ lead, anchor, trail, shared }: Clause): Subject | undefined {
  const subjects = [...beforeSequel(trail), ...shared].flatMap(subjectsIn);

  // The office of "by appointment at the office" is not what the appointment is for.
  if (!is(anchor, 'time')) {
    return has(lead, 'subject')
      ? undefined
      : subjects.find(({ categories }) => categories.length > 0);
  }

  const mentioned = aboutTheTime(trail).filter((word) => word.kind === 'subject');
  const service = mentioned.find(({ reason }) => reason === reasons.communionService);
  const broadcast = subjects.find(({ reason }) => reason === reasons.broadcast);
  if (service ?? broadcast) return service ?? broadcast;

  // In "Daily Mass: Mon 9am Adoration, 10am Mass", the subject before the time is only a heading.
  const overridesHeading = has(lead, 'colon') && is(trail[skip(trail, 0, 'to')], 'subject');
  return !has(lead, 'subject') || overridesHeading ? subjects[0] : undefined;
}
