// Of a series that was split, only the last piece has no end, so it alone is a row of the regular
// times. What is done to that row is meant for the whole series.
import type { Context } from '../../../context';
import { editPieces } from '../events/edit-pieces';
import { loadPieces } from '../events/pieces';
import { advanceVersions } from '../events/revise-event';
import { storePieces } from '../events/store-pieces';
import type { StoredEvent } from '../events/stored-event';
import type { WrittenEvent } from './plan-events';

export async function deleteEarlierPieces(context: Context, deleted: StoredEvent[]) {
  for (const event of deleted.filter(({ firstEventId }) => firstEventId !== null)) {
    const pieces = await loadPieces(context.db, event);

    await storePieces(context, { before: allBut(event, pieces), after: [] });
  }
}

export async function editEarlierPieces(context: Context, written: WrittenEvent[]) {
  for (const { before, event } of written) {
    if (!before?.firstEventId) continue;

    // Days that become events of their own begin with the last piece. The earlier ones keep them.
    const isDivided = written.some((other) => other.before === before && other.event !== event);
    if (isDivided) continue;

    const pieces = await loadPieces(context.db, before);
    const after = allBut(event, editPieces(pieces, { opened: before, edited: event }));

    await storePieces(context, { before: allBut(event, pieces), after });
    await advanceVersions(context, after);
  }
}

function allBut(last: StoredEvent, pieces: StoredEvent[]): StoredEvent[] {
  return pieces.filter(({ id }) => id !== last.id);
}
