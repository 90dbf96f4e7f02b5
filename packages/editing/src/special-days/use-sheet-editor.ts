import type { DaySheet, SuggestedTime } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { DraftStorage } from '../draft-storage';
import { withAdded, withClosed, withEdit, withRemoved, withTyped } from './draft-edits';
import { newTime } from './new-time';
import { problemOfDraft, saveSheet, type OpenSheet } from './save-sheet';
import { awaitsConfirmation, daysOfSheet, type SheetDay, type SheetRow } from './sheet-days';
import {
  applyDraft,
  blankDraft,
  hasTypedText,
  type SheetDraft,
  type TimeEdit,
} from './sheet-draft';
import { sheetFieldWords } from './sheet-words';
import { hasUnreadTimes, readTypedTimes } from './typed-times';
import { useSheetDraft } from './use-sheet-draft';

interface Options extends OpenSheet {
  storage: DraftStorage<SheetDraft>;
  newId: () => string;
  /** Called whenever the server answers a save. It must hand `latest` back in as `sheet`. */
  onOutcome: (outcome: { latest: DaySheet; isSaved: boolean }) => void;
}

export type SheetEditor = ReturnType<typeof useSheetEditor>;

export function useSheetEditor({ storage, newId, onOutcome, ...open }: Options) {
  const { sheet, language } = open;
  const { draft, begunFrom, hasChanges, update, markSaved, discard } = useSheetDraft(
    sheet,
    storage,
    newId,
  );
  const [openingDraft] = useState(draft);
  // Faults are pointed out once Add or Save has met them, and not during typing.
  const [checked, setChecked] = useState<SheetDraft>();
  const needsSaving = hasChanges || awaitsConfirmation(sheet);

  const saving = useMutation({
    mutationFn: (sent: SheetDraft) => saveSheet(open, sent),
    onSuccess(outcome, sent) {
      onOutcome(outcome);
      if (outcome.isSaved) markSaved(sent, outcome.latest);
    },
  });

  function withNew(before: SheetDraft, times: SuggestedTime[]) {
    const added = times.map((time) => ({ ...time, id: newId() }));

    return withAdded(sheet, before, added);
  }

  /** What cannot be read stays in the day's field. */
  function withTextRead(before: SheetDraft, date: string) {
    const { times, unread } = readTypedTimes(before.typed[date] ?? '');
    const read = times.map((time) => newTime(sheet, date, time, language));

    return withTyped(withNew(before, read), date, unread.join(', '));
  }

  function save() {
    const finished = update((before) => Object.keys(before.typed).reduce(withTextRead, before));

    setChecked(finished);
    if (!problemOfDraft(sheet, finished) && !saving.isPending) saving.mutate(finished);
  }

  function add(time: SuggestedTime) {
    update((before) => withNew(before, [time]));
  }

  function edit({ key }: SheetRow, changes: TimeEdit) {
    update((before) => withEdit(sheet, before, key, changes));
  }

  function setOn({ closed }: SheetDay, rows: SheetRow[], isOn: boolean) {
    for (const row of rows) edit(row, closed ? { keptIfClosed: isOn } : { kept: isOn });
  }

  function offersFor({ date, rows }: SheetDay) {
    const isListed = ({ title, start }: SuggestedTime) =>
      rows.some((row) => row.origin === 'added' && (row.title === title || row.start === start));

    return sheet.suggestions.filter((time) => time.start.startsWith(date) && !isListed(time));
  }

  function typedFor({ date }: SheetDay) {
    const text = draft.typed[date] ?? '';

    return { text, isUnread: text === checked?.typed[date] && hasUnreadTimes(text) };
  }

  /** The saved times that the next save deletes. */
  function removedFrom({ date }: SheetDay) {
    return sheet.added.filter(
      ({ id, start }) => start.startsWith(date) && draft.removedIds.includes(id),
    );
  }

  const days = daysOfSheet(applyDraft(sheet, draft), draft.own);
  const rows = days.flatMap((day) => day.rows);
  const hasFeastMass = rows.some((row) => row.mayCountForFeast && row.countsForFeast);

  return {
    sheet,
    days,
    lacksFeastMass: sheet.kind !== 'ordinary' && !hasFeastMass && !hasTypedText(draft),
    hasChanges,
    needsSaving,
    isFromLastYear: hasChanges && begunFrom === 'lastYear',
    restored:
      hasChanges && begunFrom === 'keptDraft'
        ? { saved: blankDraft(sheet), draft: openingDraft, discard }
        : undefined,
    describe: (each: SheetDraft) => sheetFieldWords(sheet, each, language),
    wasChangedMeanwhile: needsSaving && draft.version !== sheet.version,
    problem: checked === draft ? problemOfDraft(sheet, draft) : undefined,
    isSaving: saving.isPending,
    error: needsSaving ? saving.error : null,
    offersFor,
    typedFor,
    removedFrom,
    add,
    edit,
    setOn,
    save,
    discard,
    addAt: (date: string, start: string) => add(newTime(sheet, date, { start }, language)),
    addTyped: (date: string) => setChecked(update((before) => withTextRead(before, date))),
    type: (date: string, text: string) => void update((before) => withTyped(before, date, text)),
    setClosed: (date: string, closed: boolean) =>
      void update((before) => withClosed(sheet, before, date, closed)),
    setRemoved: (id: string, isRemoved: boolean) =>
      void update((before) => withRemoved(before, id, isRemoved)),
  };
}
