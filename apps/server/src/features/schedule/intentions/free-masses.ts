import { limits, type Occurrence } from '@parish/contract';
import type { FreeMassesQuery } from '@parish/contract/office';
import { addDays, sundayOnOrAfter } from '@parish/liturgy/dates';
import { eveningBegins } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { parishTimeNow } from '../events/parish-time';
import type { Span } from '../events/span';
import { loadMassesWithIntentions } from './read-intentions';

/** From now to the last day for which an intention may be taken. */
export async function bookableSpan(context: Context, parishId: string): Promise<Span> {
  const now = await parishTimeNow(context, parishId);

  return { first: now, last: `${addDays(now.slice(0, 10), limits.intentionDaysAhead)}T23:59` };
}

export async function loadFreeMasses(context: Context, parishId: string): Promise<Occurrence[]> {
  const span = await bookableSpan(context, parishId);
  const masses = await loadMassesWithIntentions(context.db, parishId, span);

  return masses.filter((mass) => mass.start >= span.first && isFree(mass));
}

export async function listFreeMasses(
  context: Context,
  parishId: string,
  { from = '', on }: FreeMassesQuery,
): Promise<Occurrence[]> {
  return (await loadFreeMasses(context, parishId))
    .filter((mass) => mass.start >= from && (on !== 'sunday' || isSundayMass(mass)))
    .slice(0, limits.listedFreeMasses);
}

/** A funeral or wedding is already offered for someone, and an unconfirmed Mass may not be said. */
function isFree({ intention, cancelled, occasion, unconfirmed, allDay }: Occurrence): boolean {
  return !intention && !cancelled && !occasion && !unconfirmed && !allDay;
}

function isSundayMass({ localDate, start }: Occurrence): boolean {
  const saturday = addDays(sundayOnOrAfter(localDate), -1);

  return start >= `${saturday}T${eveningBegins}`;
}
