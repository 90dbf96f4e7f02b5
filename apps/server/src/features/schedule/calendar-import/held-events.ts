import type { EventCategory } from '@parish/contract';
import type { Approval, HeldEvent } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { giveWay } from '../../../give-way';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeSchedule } from '../events/change-schedule';
import { nextStarts } from '../events/recurrence';
import { yieldListedTimes } from '../regular-times/yield-to-staff';
import { joinPieces } from './imported-pieces';
import { publishDate } from './publish-date';
import { publishEvents } from './publish-events';
import { HeldDate, seriesOf, SourceEvent } from './source-event';
import { thisMorningAt } from './this-morning';

/** Soonest first. Events with no future date are left out. */
export async function listHeldEvents(context: Context, parishId: string): Promise<HeldEvent[]> {
  const { thisMorning, timezone } = await thisMorningAt(context, parishId);
  const held = await selectHeld(context.db)
    .where('parishId', '=', parishId)
    .orderBy('id')
    .execute();

  const coming: HeldEvent[] = [];

  for (const row of held) {
    const source = SourceEvent.parse(row.source);
    const nextStart = nextStartOf(source, thisMorning, timezone);

    if (nextStart) coming.push({ ...source.fields, id: row.id, nextStart });
    await giveWay();
  }

  return coming.sort((a, b) => a.nextStart.localeCompare(b.nextStart));
}

/** A category that differs from our guess counts as an edit by staff, so later imports keep it. */
export function approveEvent(
  context: Context,
  author: Author,
  id: string,
  { category }: Approval,
): Promise<void> {
  return decide(context, id, async (inside, held) => {
    const { parishId, source } = held;

    if ('seriesKey' in source) await publishDate(inside, parishId, source, category);
    else await publishEvent(inside, held, category);

    await inside.db
      .updateTable('importedEvents')
      .set({ held: false, approved: true })
      .where('id', '=', id)
      .execute();
    await recordActivity(inside, author, {
      parishId,
      action: 'approved the event',
      subject: source.fields.title,
    });
  });
}

async function publishEvent(context: Context, held: Held, category: EventCategory) {
  const { db } = context;
  const { parishId, feedId } = held;

  const ids = await publishEvents(context, { parishId, feedId }, [held]);
  await joinPieces(db, parishId, [held]);

  await db.updateTable('events').set({ category }).where('id', '=', anyOf(ids)).execute();
  await yieldListedTimes(context, parishId);
}

/** It may be a private appointment, so nothing of it is kept but its key. */
export function declineEvent(context: Context, author: Author, id: string): Promise<void> {
  return decide(context, id, async (inside, { parishId }) => {
    await inside.db
      .updateTable('importedEvents')
      .set({ held: false, source: null, beforeHold: null })
      .where('id', '=', id)
      .execute();
    await recordActivity(inside, author, {
      parishId,
      action: 'declined an event from a followed calendar',
    });
  });
}

interface Held {
  id: string;
  parishId: string;
  feedId: string | null;
  key: string;
  source: HeldDate | SourceEvent;
  beforeHold: unknown;
}

async function decide(
  context: Context,
  id: string,
  decision: (inside: Context, held: Held) => Promise<void>,
): Promise<void> {
  const findHeld = (db: Database) =>
    selectHeld(db)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(
        () => new Refusal('conflict', 'This event has already been approved or declined'),
      );

  const { parishId } = await findHeld(context.db);

  await changeSchedule(context, parishId, async (inside) => {
    const held = await findHeld(inside.db);

    await decision(inside, { ...held, source: HeldDate.or(SourceEvent).parse(held.source) });
  });
}

function selectHeld(db: Database) {
  return db.selectFrom('importedEvents').selectAll().where('held', '=', true);
}

function nextStartOf({ fields, changes }: SourceEvent, from: string, timezone: string) {
  const gone = changes.filter(({ cancelled, movedStart }) => cancelled || movedStart);
  const goneStarts = new Set(gone.map(({ originalStart }) => originalStart));
  const isAsRuled = (start: string) => !goneStarts.has(start);

  const ruled = nextStarts(seriesOf(fields, timezone), from, changes.length + 1).filter(isAsRuled);
  const moved = changes
    .filter(({ cancelled }) => !cancelled)
    .flatMap(({ movedStart }) => movedStart ?? []);

  return [...ruled, ...moved].sort().find((start) => start >= from);
}
