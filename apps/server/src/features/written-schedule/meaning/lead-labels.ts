import type { Clause } from '../clauses/clause';
import { has, is, unbracketed } from '../phrases/phrase';
import { isUnknownTitle, unknownTitle } from './headings';
import { labelsIn, type Label } from './labels';
import { inForce, type Outline } from './outline';

interface Position {
  opensLine: boolean;
  above: Outline;
}

/** The labels in the words before a time, each marked with whether it outlasts its line. */
export function leadLabels(clause: Clause, line: string, { opensLine, above }: Position): Label[] {
  const { lead, anchor, trail, shared } = clause;
  const { subject, place } = inForce(above);
  const labels = labelsIn(lead, line);

  // "Confessions: Saturday 3pm" heads the lines below it. "Rosary 7:30" is one entry of a day.
  const namesDays = has(unbracketed([...lead, ...trail, ...shared]), 'days', 'doubt', 'vigil');
  const hasColon = has(lead, 'colon');
  const isHeading = is(anchor, 'time') ? namesDays && (opensLine || hasColon) : hasColon;

  // A parish's name above its Confessions is not ended by a chapel named among them.
  const isUnderTitle = place && subject && above.indexOf(place) < above.indexOf(subject);
  const lasts = (label: Label) => {
    if (label.kind === 'days' || label.kind === 'vigil') return true;
    if (label.kind === 'language') return false;
    return isHeading && !(label.kind === 'place' && isUnderTitle);
  };
  const marked = labels.map((label) => ({ ...label, endsWithLine: !lasts(label) }));

  const title = lead.filter((phrase) => !is(phrase, 'days', 'colon', 'stop', 'half', 'aside'));
  const isAmongMasses = subject?.categories.includes('mass') ?? true;
  return isAmongMasses && isUnknownTitle(title) && is(anchor, 'time')
    ? [...marked, { ...unknownTitle(''), endsWithLine: true }]
    : marked;
}
