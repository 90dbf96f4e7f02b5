import { Id, WallTime, type StaffEvent } from '@parish/contract';
import { z } from 'zod';
import { EventForm, FinishedEventForm, formOfEvent, mergeEventForms } from './event-form';

/** Which dates of which event an editor changes. */
export const EditTarget = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('all'), id: Id }),
  z.object({ scope: z.enum(['one', 'following']), id: Id, originalStart: WallTime }),
]);
export type EditTarget = z.infer<typeof EditTarget>;

const firstVersion = 1;

export const EventDraft = EventForm.extend({
  /** For the event that saving makes, if it makes one. Being kept, it stops a second save making a twin. */
  newId: z.string(),
  /** The event, and its version, as they were when the editing began. */
  base: EventForm,
  version: z.number(),
});
export type EventDraft = z.infer<typeof EventDraft>;

export const FinishedDraft = EventDraft.extend(FinishedEventForm.shape);

interface Opening {
  event: StaffEvent | undefined;
  date: string;
  timezone: string;
  newId: string;
}

/** What an editor opens with: the event, or else a blank date. */
export function openingDraft({ event, date, timezone, newId }: Opening): EventDraft {
  const base = event ? formOfEvent(event, timezone) : blankForm(date);

  return { ...base, base, newId, version: event?.version ?? firstVersion };
}

function blankForm(date: string): EventForm {
  return {
    title: '',
    category: 'mass',
    when: { allDay: false, start: `${date}T09:00`, end: `${date}T10:00` },
    recurrence: { kind: 'once' },
    season: null,
    churchId: null,
    location: '',
    language: null,
    notes: '',
  };
}

/** The draft with a colleague's changes added, ready to be saved over their version. */
export function mergedDraft(mine: EventDraft, theirs: StaffEvent, timezone: string): EventDraft {
  const base = formOfEvent(theirs, timezone);

  return { ...mine, ...mergeEventForms(mine.base, mine, base), base, version: theirs.version };
}

export function draftSubjectOf(target: EditTarget | undefined) {
  if (!target) return 'new';
  if (target.scope === 'all') return target.id;

  return `${target.id}/${target.scope}/${target.originalStart}`;
}
