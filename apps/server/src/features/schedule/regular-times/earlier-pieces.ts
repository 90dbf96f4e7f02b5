// Of a series that was split, only the last piece has no end, so it alone is a row of the regular
// times. What is done to that row is meant for the whole series.
import type { AffectedDate } from '@parish/contract';
import type { Context } from '../../../context';
import { editPieces } from '../events/edit-pieces';
import { loadPieces } from '../events/pieces';
import { advanceVersions } from '../events/revise-event';
import { storePieces } from '../events/store-pieces';
import type { StoredEvent } from '../events/stored-event';
import type { WrittenEvent } from './plan-events';

export async function withEarlierPieces({ db }: Context, events: StoredEvent[]) {
  const pieces = [...events];

  for (const event of events.filter(({ firstEventId }) => firstEventId !== null)) {
    pieces.push(...allBut(event, await loadPieces(db, event)));
  }
  return pieces;
}

export async function editEarlierPieces(context: Context, written: WrittenEvent[]) {
  const affected: AffectedDate[] = [];

  for (const { before, event } of written) {
    if (!before?.firstEventId) continue;

    // Days that become events of their own begin with the last piece. The earlier ones keep them.
    const isDivided = written.some((other) => other.before === before && other.event !== event);
    if (isDivided) continue;

    const pieces = await loadPieces(context.db, before);
    const after = allBut(event, editPieces(pieces, { opened: before, edited: event }));

    affected.push(...(await storePieces(context, { before: allBut(event, pieces), after })));
    await advanceVersions(context, after);
  }
  return affected;
}

function allBut(last: StoredEvent, pieces: StoredEvent[]): StoredEvent[] {
  return pieces.filter(({ id }) => id !== last.id);
}
