// A change may give a Mass another event id or original start. These rules say which of the
// Masses that appeared is one that went.
import { massKeyOf, type Occurrence } from '@parish/contract';
import { sundayOnOrAfter } from '@parish/liturgy/dates';
import { type MassColumns, massColumnsOf } from './masses';

/** Equal for two Masses that may be one. Undefined where the rule does not apply. */
type Likeness = (mass: Occurrence) => string | undefined;

const seriesOf = (mass: Occurrence) => mass.firstEventId ?? mass.eventId;
const usualDateOf = (mass: { originalStart: string }) => mass.originalStart.slice(0, 10);

/** The surest first. A funeral is never taken for another Mass of its hour or day. */
function likenessesOn(today: string): Likeness[] {
  return [
    (mass) => `${seriesOf(mass)} ${mass.originalStart}`,
    (mass) => `${seriesOf(mass)} ${usualDateOf(mass)}`,
    (mass) => (mass.repeats ? undefined : mass.eventId),
    (mass) => (mass.occasion ? undefined : `${mass.start} ${mass.church?.id}`),
    (mass) => (mass.occasion ? undefined : `${mass.localDate} ${mass.church?.id}`),
    // An intention must not follow its series to a weekday that has already passed.
    (mass) => `${seriesOf(mass)} ${sundayOnOrAfter(usualDateOf(mass))} ${mass.localDate < today}`,
  ];
}

/**
 * The successor of each Mass that has one, by `massKeyOf`. Both lists are in time order. Masses that
 * are alike are paired only if as many came as went, since anything else would be a guess.
 */
export function pairMasses(went: Occurrence[], came: Occurrence[], today: string) {
  const successors = new Map<string, Occurrence>();

  for (const likenessOf of likenessesOn(today)) {
    const paired = new Set(successors.values());
    const gone = went.filter((mass) => !successors.has(massKeyOf(mass)));
    const arrived = Map.groupBy(
      came.filter((mass) => !paired.has(mass)),
      likenessOf,
    );

    for (const [likeness, alike] of Map.groupBy(gone, likenessOf)) {
      const candidates = arrived.get(likeness) ?? [];
      if (likeness === undefined || candidates.length !== alike.length) continue;

      for (const [index, mass] of alike.entries()) {
        const successor = candidates[index];
        if (successor) successors.set(massKeyOf(mass), successor);
      }
    }
  }
  return successors;
}

/** Whether a new Mass restores one that an earlier change removed. */
export function restores(mass: Occurrence, removed: MassColumns): boolean {
  const { seriesId, start, churchId } = massColumnsOf(mass);
  if (seriesId === removed.seriesId) return usualDateOf(mass) === usualDateOf(removed);

  return !mass.occasion && start === removed.start && churchId === removed.churchId;
}
