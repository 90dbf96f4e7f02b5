import { EventForm, FinishedEventForm } from '@parish/contract';
import { z } from 'zod';
import type { EditTarget } from '../edit-target';

export const firstVersion = 1;

export const EventDraft = EventForm.extend({
  /** For the event that saving makes, if it makes one. Being kept, it stops a second save making a twin. */
  newId: z.string(),
  /** The event, and its version, as they were when the editing began. */
  base: EventForm,
  version: z.number(),
});
export type EventDraft = z.infer<typeof EventDraft>;

export const FinishedDraft = EventDraft.extend(FinishedEventForm.shape);

export function blankForm(date: string): EventForm {
  return {
    title: '',
    category: 'mass',
    when: { allDay: false, start: `${date}T09:00`, end: `${date}T10:00` },
    recurrence: { kind: 'once' },
    churchId: null,
    location: '',
    language: null,
    notes: '',
  };
}

export function draftSubjectOf(target: EditTarget | undefined) {
  if (!target) return 'new';
  if (target.scope === 'all') return target.id;

  return `${target.id}/${target.scope}/${target.originalStart}`;
}
