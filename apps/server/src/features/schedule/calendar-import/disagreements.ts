import { calendarLimits, Disagreement } from '@parish/contract/office';
import type { Context } from '../../../context';
import { nextStarts } from '../events/recurrence';
import { thisMorningAt } from './this-morning';

type Today = Awaited<ReturnType<typeof thisMorningAt>>;

/** The first of those that concern a date still to come. */
export function comingDisagreements(all: Disagreement[], { thisMorning, timezone }: Today) {
  const isComing = ({ start, rrule }: Disagreement['here']) =>
    nextStarts({ localStart: start, rrule, timezone }, thisMorning, 1).length > 0;

  return all
    .filter(({ here, there }) => isComing(here) || (!there.rrule && isComing(there)))
    .slice(0, calendarLimits.disagreements);
}

/** Nobody previews a followed calendar's changes, so each is shown until its event is saved again. */
export async function listDisagreements(context: Context, parishId: string) {
  const rows = await context.db
    .selectFrom('importedEvents')
    .innerJoin('events', 'events.id', 'eventId')
    .select('disagreements')
    .where('importedEvents.parishId', '=', parishId)
    .where('feedId', 'is not', null)
    .whereRef('disputedVersion', '=', 'events.version')
    .orderBy('localStart')
    .execute();

  const all = rows.flatMap(({ disagreements }) => Disagreement.array().parse(disagreements));
  return comingDisagreements(all, await thisMorningAt(context, parishId));
}
