import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { giveWay } from '../../../give-way';
import { hasAnswers } from '../events/day-answers';
import { seriesIdOf } from '../events/pieces';
import { selectEvents, toStaffEvent } from '../events/stored-event';
import type { Answered } from './merging/keep-answers';
import { SourceEvent } from './source-event';

export interface AsShown extends Answered {
  seriesId: string;
  timezone: string;
}

/** By id, events as they stand on the parish's calendar. */
export async function loadAsShown(db: Database, eventIds: string[]) {
  const events = await selectEvents(db).where('events.id', '=', anyOf(eventIds)).execute();
  const changes = await db
    .selectFrom('occurrenceChanges')
    .selectAll()
    .where('eventId', '=', anyOf(eventIds))
    .orderBy('originalStart')
    .execute();

  const changesByEvent = Map.groupBy(changes, ({ eventId }) => eventId);
  const stored = new Map<string, AsShown>();

  for (const event of events) {
    const { id, timezone } = event;
    const rows = changesByEvent.get(id) ?? [];

    stored.set(id, {
      shown: SourceEvent.parse({ fields: toStaffEvent(event), changes: rows }),
      answered: rows.filter(hasAnswers),
      seriesId: seriesIdOf(event),
      timezone,
    });
    await giveWay();
  }
  return stored;
}
