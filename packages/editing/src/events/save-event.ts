import { ApiError, type Client } from '@parish/client';
import { type AffectedDate, EventFields, type StaffEvent } from '@parish/contract';
import { isCancelledByStaff } from './edit-scopes';
import type { EditTarget, EventDraft } from './event-draft';
import { eventOfForm } from './event-form';
import { loadEditable } from './load-editable';

export type SaveOutcome =
  | { kind: 'saved' }
  // An earlier try lost its reply, and the draft has been changed since.
  | { kind: 'savedEarlier' }
  | { kind: 'editedMeanwhile'; theirs: StaffEvent }
  | { kind: 'deletedMeanwhile' }
  // The series was given other days or times, and no longer has the date that was being edited.
  | { kind: 'dateGone' };

export async function saveNewEvent(
  api: Client,
  parishId: string,
  draft: EventDraft,
): Promise<SaveOutcome> {
  const fields = eventOfForm(draft);
  const made = await api.createEvent(parishId, { ...fields, id: draft.newId });

  return { kind: areAlike(made, fields) ? 'saved' : 'savedEarlier' };
}

export async function saveEdit(
  api: Client,
  target: EditTarget,
  draft: EventDraft,
): Promise<SaveOutcome> {
  try {
    return await saveOrCompare(api, target, draft);
  } catch (error) {
    // A deleted event has no parish, so nobody is permitted to change it.
    if (codeOf(error) === 'not_permitted') return { kind: 'deletedMeanwhile' };
    if (codeOf(error) === 'no_such_occurrence') return { kind: 'dateGone' };

    throw error;
  }
}

/** The cancelled, moved or changed dates that saving would take the series off. */
export async function affectedDatesOf(
  api: Client,
  target: EditTarget,
  draft: EventDraft,
): Promise<AffectedDate[]> {
  const [before, after] = [eventOfForm(draft.base), eventOfForm(draft)];
  const hasNewDates =
    after.rrule !== before.rrule ||
    after.season !== before.season ||
    after.start.slice(0, 10) !== before.start.slice(0, 10);
  if (target.scope === 'one' || before.rrule === null || !hasNewDates) return [];

  const originalStart = target.scope === 'following' ? target.originalStart : undefined;

  try {
    return (await api.listAffectedDates(target.id, { ...after, originalStart })).dates;
  } catch (error) {
    // Only saving can tell whether a colleague took the date away, or an earlier try did.
    if (codeOf(error) === 'not_permitted' || codeOf(error) === 'no_such_occurrence') return [];

    throw error;
  }
}

/** True when nothing is left to save onto, so that the work can only become a new event. */
export function isStranded(outcome: SaveOutcome | undefined): boolean {
  return outcome?.kind === 'deletedMeanwhile' || outcome?.kind === 'dateGone';
}

async function saveOrCompare(
  api: Client,
  target: EditTarget,
  draft: EventDraft,
): Promise<SaveOutcome> {
  try {
    await sendEdit(api, target, draft);

    return { kind: 'saved' };
  } catch (error) {
    if (codeOf(error) !== 'edited_meanwhile') throw error;

    const theirs = await loadEditable(api, target);

    // When they are alike, the other editor was an earlier try whose reply was lost.
    return areAlike(theirs, eventOfForm(draft))
      ? { kind: 'saved' }
      : { kind: 'editedMeanwhile', theirs };
  }
}

async function sendEdit(api: Client, target: EditTarget, draft: EventDraft) {
  const { newId, version } = draft;
  const edit = { ...eventOfForm(draft), version };

  if (target.scope === 'all') return api.editEvent(target.id, edit);

  if (target.scope === 'one') {
    // An edit that left `cancelled` out would restore a date that a colleague has cancelled.
    // One that only the Triduum cancelled takes place once staff change it.
    const { occurrence } = await api.getOccurrence(target.id, target.originalStart);
    const cancelled = isCancelledByStaff(occurrence);

    return api.editOccurrence(target.id, target.originalStart, { ...edit, cancelled });
  }

  return api.editFollowing(target.id, target.originalStart, { ...edit, newId });
}

function areAlike(a: EventFields, b: EventFields) {
  return EventFields.keyof().options.every((name) => a[name] === b[name]);
}

function codeOf(error: unknown) {
  return error instanceof ApiError ? error.code : undefined;
}
