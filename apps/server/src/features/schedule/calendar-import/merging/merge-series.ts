import { isDeepStrictEqual } from 'node:util';
import type { EventFields } from '@parish/contract';
import { giveWay } from '../../../../give-way';
import {
  byStart,
  dateOf,
  fieldsOfDate,
  isUnchanged,
  seriesOf,
  type SourceEvent,
} from '../source-event';
import { mergeDates } from './merge-dates';
import { mergeFields } from './merge-fields';
import { type OurPiece, type Pair, pairPieces, type TheirPiece } from './pair-pieces';
import { fieldsOfTiming, timingOf } from './timing';
import { each } from './versions';

export interface MergedPiece extends SourceEvent {
  eventId: string;
  /** The key of the outside calendar's piece that it follows. */
  key: string;
  /** Whether it is that piece's own event, and not one that staff split off. */
  isImported: boolean;
  /** Where both changed the same thing, and staff's change was kept. */
  disagreements: { here: EventFields; there: EventFields }[];
}

/**
 * Keeps what staff changed, and takes all else from the outside calendar. An event that was never
 * split is a series of one piece.
 */
export async function mergeSeries(ours: OurPiece[], theirs: TheirPiece[], timezone: string) {
  await giveWay();

  const pairs = pairPieces(ours, theirs, timezone);
  const isUntouched = ({ isStaffs, shown, base }: OurPiece) =>
    !isStaffs && isSameEvent(shown, base, timezone);
  if (ours.every(isUntouched)) return pairs.map(asTheyHaveIt);

  const versions = {
    base: ours.filter(({ isStaffs }) => !isStaffs).map(({ base }) => base),
    ours: ours.map(({ shown }) => shown),
    theirs: theirs.map(({ source }) => source),
  };
  const pieces = pairs
    .map((pair) => ({ pair, ...mergeFields(fieldsOf(pair), pair, timezone) }))
    .sort(byStart);

  const merged: MergedPiece[] = [];

  for (const [index, { pair, fields, isDisputed }] of pieces.entries()) {
    // A changed date belongs to the piece that now has its day, whichever piece had it before.
    const from = index === 0 ? '' : dateOf(fields.start);
    const before = dateOf(pieces[index + 1]?.fields.start ?? '9999-12-31');
    const inItsDays = each(versions, (all) => all.map((piece) => cutTo(piece, from, before)));
    const { changes, disputed } = await mergeDates(inItsDays, seriesOf(fields, timezone));

    const there = pair.theirs.source.fields;
    const disagreements = disputed.map((date) => ({
      here: fieldsOfDate(fields, date.kept),
      there: fieldsOfDate(there, date.theirs),
    }));
    if (isDisputed) disagreements.unshift({ here: fields, there });

    merged.push({ ...asTheyHaveIt(pair), fields, changes, disagreements });
  }
  return merged;
}

/** Two spellings of one rule are the same, and a change that changes nothing is none. */
export function isSameEvent(one: SourceEvent, other: SourceEvent, timezone: string): boolean {
  const plain = ({ fields, changes }: SourceEvent) => ({
    ...fields,
    ...fieldsOfTiming(timingOf(fields, timezone)),
    season: fields.season ?? null,
    changes: changes.filter((change) => !isUnchanged(change)),
  });

  return isDeepStrictEqual(plain(one), plain(other));
}

function asTheyHaveIt({ eventId, isImported, theirs: { key, source } }: Pair): MergedPiece {
  return { ...source, eventId, key, isImported, disagreements: [] };
}

function fieldsOf({ ours, theirs }: Pair) {
  return { base: ours.base.fields, ours: ours.shown.fields, theirs: theirs.source.fields };
}

function cutTo({ fields, changes }: SourceEvent, from: string, before: string): SourceEvent {
  return {
    fields,
    changes: changes.filter(({ originalStart }) => originalStart >= from && originalStart < before),
  };
}
