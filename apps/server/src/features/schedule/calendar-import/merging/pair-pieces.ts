// Staff and the outside calendar may each have split a series, and at different dates.
import { randomUUID } from 'node:crypto';
import { nextStarts, startsOn } from '../../events/recurrence';
import { dateOf, seriesOf, type SourceEvent } from '../source-event';
import type { Position } from './merge-fields';

export interface TheirPiece {
  key: string;
  source: SourceEvent;
}

/** An event on the parish's calendar that came from an outside one. */
export interface OurPiece {
  eventId: string;
  shown: SourceEvent;
  /** Whether staff split it off. Its key and base are then those of the piece that it came from. */
  isStaffs: boolean;
  key: string;
  base: SourceEvent;
}

/** What one piece of the merged series is made from, and the event that is to hold it. */
export interface Pair extends Position {
  eventId: string;
  ours: OurPiece;
  theirs: TheirPiece;
  isImported: boolean;
}

/** A pair for each piece of theirs, and for each of staff's. Both lists are in order of time. */
export function pairPieces(ourPieces: OurPiece[], theirPieces: TheirPiece[], timezone: string) {
  const stays = ({ key }: OurPiece) => theirPieces.some((theirs) => theirs.key === key);
  const unpaired = new Set(ourPieces.filter((ours) => ours.isStaffs && stays(ours)));
  const pairs: Pair[] = [];

  function pairOf(ours: OurPiece, theirs: TheirPiece): Pair {
    const isContinued = theirs !== theirPieces.at(-1);

    return { eventId: ours.eventId, ours, theirs, isContinued, isImported: true };
  }

  function nextDate({ fields }: SourceEvent, from: string) {
    return nextStarts(seriesOf(fields, timezone), `${from}T00:00`, 1).map(dateOf)[0];
  }

  for (const theirs of theirPieces) {
    const same = ourPieces.find(({ key, isStaffs }) => key === theirs.key && !isStaffs);
    if (same) {
      pairs.push(pairOf(same, theirs));
      continue;
    }

    // A new piece takes staff's changes from the piece that has its dates now.
    const firstDate = dateOf(theirs.source.fields.start);
    const ours = ourPieces.find(({ shown }) => nextDate(shown, firstDate)) ?? ourPieces.at(-1);
    if (!ours) continue;

    const isSameSplit = unpaired.has(ours) && dateOf(ours.shown.fields.start) >= firstDate;
    if (isSameSplit) unpaired.delete(ours);

    const eventId = isSameSplit ? ours.eventId : randomUUID();
    pairs.push({ ...pairOf(ours, theirs), eventId, firstDate });
  }

  for (const ours of unpaired) {
    const date = dateOf(ours.shown.fields.start);
    const theirs =
      theirPieces.findLast(({ source }) => dateOf(source.fields.start) <= date) ?? theirPieces[0];
    if (!theirs) continue;

    // A piece that began on one of the calendar's dates stays in step with them.
    const wasInStep = startsOn(seriesOf(ours.base.fields, timezone), date).length > 0;
    const firstDate = wasInStep ? (nextDate(theirs.source, date) ?? date) : date;

    pairs.push({ ...pairOf(ours, theirs), firstDate, isImported: false });
  }

  return pairs;
}
