// A draft holds only what this editor changed. It is laid over the server's latest sheet, so that
// a colleague's changes need no merging and are never written back as they were.
import {
  AddedTime,
  TimeAnswer,
  type DaySheet,
  type DaySheetEdit,
  type SheetTime,
} from '@parish/contract';
import { z } from 'zod';

const DraftTime = AddedTime.extend({ title: z.string() });

export const TimeEdit = DraftTime.omit({ id: true }).partial();
export type TimeEdit = z.infer<typeof TimeEdit>;

export const SheetDraft = z.object({
  /** The sheet's version, and its added times, when the editing began. */
  version: z.string(),
  knownIds: z.array(z.string()),
  /** By date. */
  closed: z.record(z.string(), z.boolean().optional()),
  /** By date: text in a day's field that is not yet made into times. */
  typed: z.record(z.string(), z.string()),
  /** The added times that this editor made or changed, as they were before any edit. */
  own: z.array(DraftTime),
  /** By an added time's id, or another time's `keyOfTime`. */
  edits: z.record(z.string(), TimeEdit),
  removedIds: z.array(z.string()),
});
export type SheetDraft = z.infer<typeof SheetDraft>;

export function keyOfTime({ occurrence, date }: SheetTime): string {
  return `${occurrence.eventId}/${occurrence.originalStart}/${date}`;
}

export function blankDraft({ version, added }: DaySheet): SheetDraft {
  const knownIds = added.map(({ id }) => id);

  return { version, knownIds, closed: {}, typed: {}, own: [], edits: {}, removedIds: [] };
}

/** The sheet as saving the draft would leave it. */
export function applyDraft(sheet: DaySheet, draft: SheetDraft): DaySheet {
  const edited = (time: AddedTime) => ({ ...time, ...draft.edits[time.id] });

  const addedMeanwhile = sheet.added.filter(({ id }) => !draft.knownIds.includes(id));
  const unsaved = draft.own
    .filter(({ id }) => !sheet.added.some((time) => time.id === id))
    .map(edited)
    .filter((mine) => !addedMeanwhile.some((theirs) => areTwins(mine, theirs)));
  const added = [...sheet.added.map(edited), ...unsaved];

  return {
    ...sheet,
    days: sheet.days.map((day) => ({ ...day, closed: draft.closed[day.date] ?? day.closed })),
    times: sheet.times.map((time) => ({ ...time, ...draft.edits[keyOfTime(time)] })),
    added: added.filter(({ id }) => !draft.removedIds.includes(id)),
  };
}

export function changesSheet(sheet: DaySheet, draft: SheetDraft): boolean {
  return hasTypedText(draft) || JSON.stringify(applyDraft(sheet, draft)) !== JSON.stringify(sheet);
}

export function hasTypedText({ typed }: SheetDraft): boolean {
  return Object.values(typed).some((text) => text.trim() !== '');
}

export function toSheetEdit({ version, days, times, added }: DaySheet): DaySheetEdit {
  return {
    version,
    closedDates: days.filter(({ closed }) => closed).map(({ date }) => date),
    times: times.map((time) => ({
      ...TimeAnswer.parse(time),
      eventId: time.occurrence.eventId,
      originalStart: time.occurrence.originalStart,
      date: time.date,
    })),
    added,
  };
}

function areTwins(a: AddedTime, b: AddedTime) {
  return (
    a.start === b.start &&
    a.title === b.title &&
    a.churchId === b.churchId &&
    a.language === b.language
  );
}
