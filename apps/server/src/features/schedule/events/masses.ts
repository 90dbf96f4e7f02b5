import { massKeyOf, type Occurrence, takesIntention } from '@parish/contract';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { listChurches } from '../../parishes/churches/churches';
import type { ScheduledEvent } from './expand-events';
import { toOccurrence } from './list-occurrences';
import { loadEvents, slotsWithin } from './load-slots';
import type { Span } from './span';
import { withoutCopies } from './without-copies';

/** A parish's Masses in time order, with the cancelled ones, and without their intentions. */
export async function loadMasses(db: Database, parishId: string, span: Span) {
  const events = await loadEvents(db, [parishId], span, ['mass']);
  const churches = await listChurches(db, [parishId]);

  return withoutCopies(await slotsWithin(events.filter(bearsOnMasses), span))
    .sort(
      (a, b) => a.slot.start.instant - b.slot.start.instant || a.event.id.localeCompare(b.event.id),
    )
    .map(({ event, slot }) => toOccurrence(event, slot, churches))
    .filter(takesIntention);
}

/**
 * Every series with a changed date is loaded, and over years those can be too many to expand. A single
 * entry of any category may call a Mass off.
 */
function bearsOnMasses({ category, rrule, changes }: ScheduledEvent): boolean {
  const hasMass =
    category === 'mass' || changes.some(({ details }) => details?.category === 'mass');

  return hasMass || rrule === null;
}

/**
 * By `massKeyOf`. Intentions name the dead and the sick, so an occurrence has none unless its view
 * adds it from here.
 */
export async function loadIntentionTexts(db: Database, parishIds: string[], { first, last }: Span) {
  const rows = await db
    .selectFrom('massIntentions')
    .select(['eventId', 'originalStart', 'text'])
    .where('parishId', '=', anyOf(parishIds))
    .where(({ between }) => between('start', first, last))
    .execute();

  return new Map(rows.map((row) => [massKeyOf(row), row.text]));
}

/** What an intention's row keeps of its Mass. */
export function massColumnsOf(mass: Occurrence) {
  return {
    eventId: mass.eventId,
    seriesId: mass.firstEventId ?? mass.eventId,
    originalStart: mass.originalStart,
    start: mass.start.slice(0, 16),
    title: mass.title,
    churchId: mass.church?.id ?? null,
    waiting: mass.cancelled,
  };
}
export type MassColumns = ReturnType<typeof massColumnsOf>;

export function intentionOf(occurrence: Occurrence, texts: Map<string, string>) {
  return takesIntention(occurrence) ? texts.get(massKeyOf(occurrence)) : undefined;
}
