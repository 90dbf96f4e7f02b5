import type { Occurrence, StaffEvent } from '@parish/contract';
import type { EditTarget } from './event-draft';

export type EditScope = EditTarget['scope'];

/** A date that staff cancelled is restored before it is changed, or the change would not show. */
export function scopesOfSeries(occurrence: Occurrence): EditScope[] {
  return isCancelledByStaff(occurrence) ? ['following', 'all'] : ['one', 'following', 'all'];
}

/** A single event that was moved is edited where it now is. */
export function scopeOfSingleEvent({ start, originalStart }: Occurrence): EditScope {
  return start.startsWith(originalStart) ? 'all' : 'one';
}

export function isCancelledByStaff({ cancelled, cancelReason }: Occurrence): boolean {
  return cancelled && cancelReason === undefined;
}

/** The pieces of a split series that an edit reaches. */
export function piecesInScope({ id, pieces = [] }: StaffEvent, scope: EditScope) {
  if (scope === 'one') return [];

  return scope === 'all' ? pieces : pieces.slice(pieces.findIndex((piece) => piece.id === id));
}

/** The pieces that take over from this one. */
export function laterPieces(event: StaffEvent) {
  return piecesInScope(event, 'following').slice(1);
}
