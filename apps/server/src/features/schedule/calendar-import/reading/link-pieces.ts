// "This and following" leaves a calendar with two events where staff see one series.
import type ICAL from 'ical.js';
import { nextStarts } from '../../events/recurrence';
import { seriesOf, type SourceEvent } from '../source-event';

export interface Piece {
  event: { key: string; source: SourceEvent };
  /** Pieces that share one of these belong together. */
  names: string[];
}

/** Google adds `_R` and a time to the first piece's UID. Apple and Nextcloud use RELATED-TO. */
export function namesOfSeries(uid: string, component: ICAL.Component): string[] {
  const related = component.getAllProperties('related-to').map((each) => each.getFirstValue());

  return [uid.replace(/_R\d{8}(T\d{6}Z?)?(?=@|$)/, ''), ...related.map(String)];
}

/** Sets `splitFrom` on each series that begins after a related one has ended. */
export function linkPieces(pieces: Piece[], timezone: string): void {
  for (const related of groupRelated(pieces)) {
    const inOrder = related
      .map(({ event }) => event)
      .sort((a, b) => a.source.fields.start.localeCompare(b.source.fields.start));

    for (const [index, { source }] of inOrder.entries()) {
      const earlier = inOrder[index - 1];
      if (!earlier) continue;

      const overlap = nextStarts(seriesOf(earlier.source.fields, timezone), source.fields.start, 1);
      if (overlap.length === 0) source.splitFrom = earlier.source.splitFrom ?? earlier.key;
    }
  }
}

function groupRelated(pieces: Piece[]): Set<Piece[]> {
  const groups = new Map<string, Piece[]>();

  for (const piece of pieces) {
    const [group = [], ...others] = new Set(
      piece.names.map((name) => groups.get(name)).filter((each) => each !== undefined),
    );

    for (const joining of [piece, ...others.flat()]) {
      group.push(joining);
      for (const name of joining.names) groups.set(name, group);
    }
  }
  return new Set(groups.values());
}
