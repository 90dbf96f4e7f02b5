import type { Client } from '@parish/client';
import { EventFields, eventOfForm, type StaffEvent } from '@parish/contract';
import { isRefusal } from '../../../../data/failures';
import type { EditTarget } from '../edit-target';
import { firstVersion, type EventDraft } from './event-draft';
import { loadEditable } from './load-editable';

export type Outcome =
  | { kind: 'saved' }
  // An earlier try lost its reply, and the draft has been changed since.
  | { kind: 'savedEarlier' }
  | { kind: 'editedMeanwhile'; theirs: StaffEvent }
  | { kind: 'deletedMeanwhile' };

export async function saveNewEvent(
  api: Client,
  parishId: string,
  draft: EventDraft,
): Promise<Outcome> {
  const fields = eventOfForm(draft);
  const made = await api.createEvent(parishId, { ...fields, id: draft.newId });

  return { kind: areAlike(made, fields) ? 'saved' : 'savedEarlier' };
}

export async function saveEdit(
  api: Client,
  target: EditTarget,
  draft: EventDraft,
): Promise<Outcome> {
  try {
    await sendEdit(api, target, draft);

    return { kind: 'saved' };
  } catch (error) {
    // A deleted event has no parish, so nobody is permitted to change it.
    if (isRefusal(error, 'not_permitted')) return { kind: 'deletedMeanwhile' };
    if (!isRefusal(error, 'edited_meanwhile')) throw error;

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
  if (target.scope === 'one') return api.editOccurrence(target.id, target.originalStart, edit);

  // After a lost reply, the answer is the series that the earlier try made.
  const made = await api.editFollowing(target.id, target.originalStart, { ...edit, newId });

  return areAlike(made, edit) ? made : api.editEvent(made.id, { ...edit, version: firstVersion });
}

function areAlike(a: EventFields, b: EventFields) {
  return EventFields.keyof().options.every((name) => a[name] === b[name]);
}
