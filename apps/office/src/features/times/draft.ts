import { StandingNote } from '@parish/contract';
import { importOutcomes, Schedule, ScheduleImport, TimeRow } from '@parish/contract/office';
import { z } from 'zod';

const marks = {
  key: z.string(),
  /** What the pasted text does with it. */
  outcome: z.enum(importOutcomes).optional(),
  /** It stays in sight until the save, so that it can be put back. */
  isRemoved: z.boolean(),
};

const DraftRow = TimeRow.extend(marks);
export type DraftRow = z.infer<typeof DraftRow>;

const DraftNote = StandingNote.extend({ ...marks, text: z.string() });
export type DraftNote = z.infer<typeof DraftNote>;

export const ScheduleDraft = z.object({
  /** The schedule as it was when the editing began. */
  base: Schedule,
  text: z.string(),
  /** The text from which the rows and notes were read. */
  readText: z.string(),
  /** True once a row or a note has been changed by hand. */
  isCorrected: z.boolean(),
  rows: z.array(DraftRow),
  notes: z.array(DraftNote),
  unread: ScheduleImport.shape.skipped,
});
export type ScheduleDraft = z.infer<typeof ScheduleDraft>;

export function marked<Thing extends object>(thing: Thing) {
  const isRemoved = 'outcome' in thing && thing.outcome === 'removed';

  return { ...thing, key: crypto.randomUUID(), isRemoved };
}

export function newRow(fields: Partial<TimeRow>): DraftRow {
  return marked({
    category: 'mass',
    eventId: null,
    weekdays: [],
    weeks: [],
    season: null,
    start: '',
    end: null,
    language: null,
    churchId: null,
    location: null,
    notes: null,
    ...fields,
  });
}

export function duplicateOf(row: DraftRow): DraftRow {
  return marked({ ...row, eventId: null, outcome: undefined });
}

/** Replaces the entry that has its key, or else adds it. */
export function withEntry<Entry extends { key: string }>(entries: Entry[], entry: Entry): Entry[] {
  const index = entries.findIndex(({ key }) => key === entry.key);

  return index === -1 ? [...entries, entry] : entries.with(index, entry);
}

/** Adoration for the whole of every day. It is shown as a standing note, and not in the week. */
export function isPerpetual({ category, weekdays, weeks, season, start, end }: TimeRow): boolean {
  const isEveryDay = weekdays.length === 7 && weeks.length === 0 && season === null;
  const isWholeDay = start === '00:00' && (end === '00:00' || end === '23:59');

  return category === 'adoration' && isEveryDay && isWholeDay;
}

export function draftOf(base: Schedule): ScheduleDraft {
  return {
    base,
    text: '',
    readText: '',
    isCorrected: false,
    rows: base.rows.map(marked),
    notes: base.notes.map(marked),
    unread: [],
  };
}

export function draftOfText(text: string, preview: ScheduleImport): ScheduleDraft {
  return {
    ...draftOf(preview.before),
    text,
    readText: text,
    rows: preview.rows.map(marked),
    notes: preview.notes.map(marked),
    unread: preview.skipped,
  };
}

export function scheduleOf({ base, rows, notes }: ScheduleDraft): Schedule {
  return {
    rows: rows.filter(({ isRemoved }) => !isRemoved).map((row) => TimeRow.parse(row)),
    notes: notes
      .filter(({ isRemoved, text }) => !isRemoved && text.trim() !== '')
      .map(({ category, text }) => ({ category, text })),
    version: base.version,
  };
}

export function hasChanges(draft: ScheduleDraft): boolean {
  return !isSame(scheduleOf(draft), draft.base);
}

/** Adds a colleague's changes. Where both changed one event, the draft's change stays. */
export function rebased(draft: ScheduleDraft, latest: Schedule): ScheduleDraft {
  const { base } = draft;
  const mine = scheduleOf(draft);
  const rowsOf = ({ rows }: Schedule, id: string | null) =>
    rows.filter((row) => row.eventId === id);
  const isMine = ({ eventId }: TimeRow) => !isSame(rowsOf(mine, eventId), rowsOf(base, eventId));
  const isIn = ({ notes }: Schedule, { category, text }: StandingNote) =>
    notes.some((note) => isSame(note, { category, text }));

  return {
    ...draft,
    base: latest,
    rows: [...draft.rows.filter(isMine), ...latest.rows.filter((row) => !isMine(row)).map(marked)],
    notes: [
      ...draft.notes.filter((note) => !isIn(base, note) || isIn(latest, note)),
      ...latest.notes.filter((note) => !isIn(base, note) && !isIn(mine, note)).map(marked),
    ],
  };
}

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
