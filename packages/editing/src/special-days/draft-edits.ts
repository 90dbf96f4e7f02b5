import type { AddedTime, DaySheet } from '@parish/contract';
import { applyDraft, keyOfTime, TimeEdit, type SheetDraft } from './sheet-draft';

// An answer that is changed back is dropped from the draft, or it would undo a colleague's change.

export function withClosed(
  sheet: DaySheet,
  draft: SheetDraft,
  date: string,
  closed: boolean,
): SheetDraft {
  const isAsSaved = sheet.days.some((day) => day.date === date && day.closed === closed);

  return { ...draft, closed: { ...draft.closed, [date]: isAsSaved ? undefined : closed } };
}

export function withEdit(
  sheet: DaySheet,
  draft: SheetDraft,
  key: string,
  edit: TimeEdit,
): SheetDraft {
  const saved = sheet.added.find(({ id }) => id === key);
  const own = draft.own.find(({ id }) => id === key);
  const before: Record<string, unknown> | undefined =
    saved ?? own ?? sheet.times.find((time) => keyOfTime(time) === key);

  const fields = Object.entries({ ...draft.edits[key], ...edit });
  const changed = fields.filter(([name, value]) => value !== before?.[name]);

  return {
    ...draft,
    // The copy keeps this editor's work if a colleague deletes the time.
    own: saved && !own ? [...draft.own, saved] : draft.own,
    edits: { ...draft.edits, [key]: TimeEdit.parse(Object.fromEntries(changed)) },
  };
}

/** A time that is added to a closed day takes place. */
export function withAdded(sheet: DaySheet, draft: SheetDraft, times: AddedTime[]): SheetDraft {
  const days = [sheet.eve, ...applyDraft(sheet, draft).days];
  const added = times.map((time) => ({
    ...time,
    keptIfClosed: days.some((day) => day?.closed && time.start.startsWith(day.date)),
  }));

  return { ...draft, own: [...draft.own, ...added] };
}

export function withRemoved(draft: SheetDraft, id: string, isRemoved: boolean): SheetDraft {
  const others = draft.removedIds.filter((each) => each !== id);

  return { ...draft, removedIds: isRemoved ? [...others, id] : others };
}

export function withTyped(draft: SheetDraft, date: string, text: string): SheetDraft {
  return { ...draft, typed: { ...draft.typed, [date]: text } };
}
