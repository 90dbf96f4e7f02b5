import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { giveWay } from '../../../give-way';
import type { Holdings } from './decide-event';
import { comingDisagreements } from './disagreements';
import {
  type Destination,
  earlierOf,
  type Known,
  loadApprovedKeys,
  loadKnown,
  loadLeaving,
  loadLikenesses,
} from './known-events';
import { calendarIdOf, loadMissing } from './missing-events';
import type { Plan } from './plan';
import { planRewrites, type SeriesUpdate } from './plan-rewrites';
import { planSeries } from './plan-series';
import type { Calendar } from './reading/read-calendar';
import { type EventAndDates, setDatesAside } from './set-dates-aside';
import { thisMorningAt } from './this-morning';
import { loadTypedEvents } from './typed-twins';

export async function planImport(
  context: Context,
  destination: Destination,
  calendar: Calendar,
  { removeMissing = false } = {},
): Promise<Plan> {
  const { db } = context;
  const { parishId, feedId } = destination;
  const today = await thisMorningAt(context, parishId);
  const { thisMorning } = today;

  const known = await loadKnown(db, parishId, calendar.events);
  const entries = await withDatesAside(db, destination, calendar, known);
  const datesAside = entries.flatMap(({ dates }) => dates);
  const knownDates = await loadKnown(db, parishId, datesAside);

  // A piece of a series that is still in the file leaves unasked, or its dates would show twice.
  const absent = feedId ? [] : await loadMissing(db, parishId, calendar, known, thisMorning);
  const { missing = [], replaced = [] } = Object.groupBy(absent, ({ splitFrom }) =>
    splitFrom && known.has(splitFrom) ? 'replaced' : 'missing',
  );
  const unwanted = (removeMissing ? absent : replaced).map(({ key }) => key);
  const leaving = await loadLeaving(db, destination, {
    ...calendar,
    events: [...calendar.events, ...datesAside],
    withheld: new Set([...calendar.withheld, ...unwanted]),
  });

  const newEvents = calendar.events.filter(({ key }) => !known.has(key));
  const holdings: Holdings = {
    feedId,
    known: new Map([...known, ...knownDates]),
    likenesses: await loadLikenesses(db, parishId, newEvents, leaving),
    typed: await loadTypedEvents(db, parishId, thisMorning),
  };

  const plan: Plan = {
    calendarId: calendarIdOf(calendar, known),
    publish: [],
    hold: [],
    holdDates: [],
    rewrite: [],
    holdAgain: [],
    adopt: [],
    withdraw: leaving.map(({ key }) => key),
    removed: leaving.filter(({ eventId }) => eventId).length,
    unchanged: 0,
    missing,
    disagreements: [],
    skipped: [...calendar.skipped],
    leftOut: calendar.leftOut,
  };

  // A piece that leaves hands staff's changes to the pieces that take over its dates.
  const leavingPieces = leaving.filter(({ splitFrom }) => splitFrom);
  const knownLeaving = await loadKnown(db, parishId, leavingPieces);
  const leavingBySeries = Map.groupBy(leavingPieces, ({ splitFrom }) => splitFrom);
  const bySeries = Map.groupBy(entries, ({ event }) => event.source.splitFrom ?? event.key);
  const updates: SeriesUpdate[] = [];

  for (const [seriesKey, pieces] of bySeries) {
    const update = planSeries(plan, pieces, holdings);

    for (const { key } of leavingBySeries.get(seriesKey) ?? []) {
      update?.earlier.push(...earlierOf(knownLeaving.get(key)));
    }
    if (update) updates.push(update);
    await giveWay();
  }

  plan.rewrite = await planRewrites(db, parishId, updates);
  plan.disagreements = comingDisagreements(
    plan.rewrite.flatMap(({ pieces }) => pieces).flatMap(({ disagreements }) => disagreements),
    today,
  );
  plan.skipped.sort((a, b) => a.row - b.row);
  return plan;
}

async function withDatesAside(
  db: Database,
  { parishId, feedId }: Destination,
  { events }: Calendar,
  known: Map<string, Known>,
) {
  const approvedKeys = await loadApprovedKeys(db, parishId);
  const entries: EventAndDates[] = [];

  for (const event of events) {
    const before = known.get(event.key);

    // A file may be an export of a calendar that is also followed.
    entries.push(
      (feedId ?? before?.feedId)
        ? setDatesAside(event, approvedKeys, before?.shownAs)
        : { event, dates: [] },
    );
    await giveWay();
  }
  return entries;
}
