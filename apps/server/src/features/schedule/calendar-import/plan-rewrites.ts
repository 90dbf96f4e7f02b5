import type { Database } from '../../../db/database';
import { type AsShown, loadAsShown } from './as-shown';
import { batchesOf, countRows } from './batches';
import { loadStaffPieces, type StaffPieces } from './imported-pieces';
import { withAnswers } from './merging/keep-answers';
import { isSameEvent, type MergedPiece, mergeSeries } from './merging/merge-series';
import type { OurPiece, TheirPiece } from './merging/pair-pieces';
import { byStart, type SourceEvent } from './source-event';
import type { ShownEvent } from './store-imported';

/** An event on the parish's calendar, and how its outside calendar had it when last imported. */
export interface Earlier {
  key: string;
  eventId: string;
  base: SourceEvent;
}

/** One event, or all the pieces of one series, before and after its outside calendar changed. */
export interface SeriesUpdate {
  earlier: Earlier[];
  arriving: (TheirPiece & { wasTyped?: boolean })[];
}

export interface Rewrite {
  arriving: SeriesUpdate['arriving'];
  /** A piece is `joined` if it only becomes part of its series, which staff would not notice. */
  pieces: (MergedPiece & ShownEvent & { outcome: 'updated' | 'joined' | 'unchanged' })[];
}

/** Merges each update with staff's changes. It changes nothing and takes no lock. */
export async function planRewrites(db: Database, parishId: string, updates: SeriesUpdate[]) {
  if (updates.length === 0) return [];

  const staffPieces = await loadStaffPieces(db, parishId);
  const rewrites: Rewrite[] = [];
  const sizeOf = ({ earlier }: SeriesUpdate) => countRows(earlier.map(({ base }) => base));

  for (const batch of batchesOf(updates, sizeOf)) {
    const pieces = batch.flatMap(({ earlier }) => withStaffPieces(earlier, staffPieces));
    const stored = await loadAsShown(
      db,
      pieces.map(({ eventId }) => eventId),
    );

    for (const { earlier, arriving } of batch) {
      const ours = withStaffPieces(earlier, staffPieces).flatMap((piece) => {
        const event = stored.get(piece.eventId);

        // During a preview, staff may delete an event.
        return event ? [{ ...piece, ...event }] : [];
      });

      rewrites.push({ arriving, pieces: await rewrite(ours, arriving) });
    }
  }
  return rewrites;
}

function withStaffPieces(earlier: Earlier[], staffPieces: StaffPieces) {
  return earlier.flatMap((imported) => [
    { ...imported, isStaffs: false },
    ...(staffPieces.get(imported.key) ?? []).map(({ eventId }) => ({
      ...imported,
      eventId,
      isStaffs: true,
    })),
  ]);
}

async function rewrite(
  ours: (OurPiece & AsShown)[],
  theirs: TheirPiece[],
): Promise<Rewrite['pieces']> {
  const [first] = ours.sort((a, b) => byStart(a.shown, b.shown));
  if (!first) return [];

  const { seriesId, timezone } = first;

  function outcomeOf(piece: MergedPiece) {
    const before = ours.find(({ eventId }) => eventId === piece.eventId);

    if (!before || !isSameEvent(before.shown, piece, timezone)) return 'updated';
    return before.seriesId === seriesId ? 'unchanged' : 'joined';
  }

  return (await mergeSeries(ours, theirs, timezone)).map((piece) => ({
    ...piece,
    changes: withAnswers(piece, ours, timezone),
    timezone,
    firstEventId: piece.eventId === seriesId ? null : seriesId,
    outcome: outcomeOf(piece),
  }));
}
