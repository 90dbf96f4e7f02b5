import {
  correctedOccasion,
  EventDetails,
  faultOfTimes,
  guessOccasion,
  Recurrence,
  recurrenceOfRule,
  Rule,
  ruleOfRecurrence,
  Season,
  type EventFields,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { z } from 'zod';

/** While `allDay` is on, the times of day are ignored and `end` is on the last day. */
const When = z.object({ allDay: z.boolean(), start: z.string(), end: z.string() });
export type When = z.infer<typeof When>;

/** What an event editor holds, finished or not. */
export const EventForm = EventDetails.omit({ allDay: true }).extend({
  title: z.string(),
  /** Left out while it follows the title. */
  occasion: z.boolean().optional(),
  location: z.string(),
  notes: z.string(),
  when: When,
  recurrence: Recurrence,
  season: z.string().nullish(),
});
export type EventForm = z.infer<typeof EventForm>;

export const FinishedEventForm = EventForm.extend({
  title: EventDetails.shape.title,
  location: EventDetails.shape.location.unwrap(),
  notes: EventDetails.shape.notes.unwrap(),
  when: When.refine((when) => faultOfWhen(when) === undefined),
  recurrence: Recurrence.refine(isFinishedRecurrence),
  season: Season.nullish(),
});

export function isFinishedRecurrence(recurrence: Recurrence): boolean {
  return Rule.nullable().safeParse(ruleOfRecurrence(recurrence)).success;
}

export function faultOfWhen(when: When): 'endsBeforeStart' | 'tooLong' | undefined {
  const fault = faultOfTimes(timesOf(when));

  // A form's days are always whole, unless the last is the day before the first.
  return fault === 'notWholeDays' ? 'endsBeforeStart' : fault;
}

export function formOfEvent(event: EventFields, timezone: string): EventForm {
  const { title, category, churchId, language, location, notes, rrule, start } = event;

  return {
    title,
    category,
    churchId,
    language,
    occasion: correctedOccasion(event),
    location: location ?? '',
    notes: notes ?? '',
    when: whenOf(event),
    recurrence: recurrenceOfRule(rrule, start, timezone),
    season: event.season ?? null,
  };
}

export function eventOfForm(form: EventForm): EventFields {
  const { title, category, churchId, language, location, notes, when, recurrence } = form;

  return {
    title,
    category,
    churchId,
    language,
    occasion: form.occasion ?? guessOccasion(title),
    location: location || null,
    notes: notes || null,
    ...timesOf(when),
    rrule: ruleOfRecurrence(recurrence),
    season: recurrence.kind === 'once' ? null : (form.season ?? null),
  };
}

/** Keeps what this editor changed since `base`, and takes the rest from the other editor. */
export function mergeEventForms(base: EventForm, mine: EventForm, theirs: EventForm): EventForm {
  function merged<Name extends keyof EventForm>(name: Name) {
    // Parsing puts the keys in one order.
    const asText = (form: EventForm) => JSON.stringify(EventForm.parse(form)[name]);

    return asText(mine) === asText(base) ? theirs[name] : mine[name];
  }

  return {
    title: merged('title'),
    category: merged('category'),
    occasion: merged('occasion'),
    churchId: merged('churchId'),
    language: merged('language'),
    location: merged('location'),
    notes: merged('notes'),
    when: merged('when'),
    recurrence: merged('recurrence'),
    season: merged('season'),
  };
}

function whenOf({ allDay, start, end }: EventFields): When {
  if (!allDay) return { allDay, start, end };

  const lastDay = addDays(end.slice(0, 10), -1);

  return { allDay, start: `${start.slice(0, 10)}T09:00`, end: `${lastDay}T10:00` };
}

function timesOf({ allDay, start, end }: When) {
  if (!allDay) return { allDay, start, end };

  const dayAfter = addDays(end.slice(0, 10), 1);

  return { allDay, start: `${start.slice(0, 10)}T00:00`, end: `${dayAfter}T00:00` };
}
