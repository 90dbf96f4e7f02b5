import type { DaySheet } from '@parish/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { DraftStorage } from '../draft-storage';
import { withAdded } from './draft-edits';
import { blankDraft, changesSheet, type SheetDraft } from './sheet-draft';

interface OpenDraft {
  draft: SheetDraft;
  /** Where the unsaved work that the sheet opened with came from. */
  begunFrom: 'keptDraft' | 'lastYear' | null;
}

/** Holds a sheet's draft, and keeps it in `storage` for as long as it changes anything. */
export function useSheetDraft(
  sheet: DaySheet,
  storage: DraftStorage<SheetDraft>,
  newId: () => string,
) {
  const [store] = useState(() => createStore(() => openDraft(sheet, storage.read(), newId)));
  const open = useStore(store);
  const hasChanges = changesSheet(sheet, open.draft);

  // This also drops a draft that was saved though the reply was lost.
  const forget = useEffectEvent(storage.remove);
  useEffect(() => {
    if (!hasChanges) forget();
  }, [hasChanges]);

  function update(change: (draft: SheetDraft) => SheetDraft) {
    const before = store.getState().draft;
    const draft = change(changesSheet(sheet, before) ? before : blankDraft(sheet));

    store.setState({ draft });
    if (changesSheet(sheet, draft)) storage.write(draft);

    return draft;
  }

  function startAfresh(from: DaySheet) {
    store.setState({ draft: blankDraft(from), begunFrom: null });
    storage.remove();
  }

  function markSaved(sent: SheetDraft, saved: DaySheet) {
    const wasEditedWhileSaving = store.getState().draft !== sent;

    if (wasEditedWhileSaving) update((draft) => ({ ...draft, version: saved.version }));
    else startAfresh(saved);
  }

  return { ...open, hasChanges, update, markSaved, discard: () => startAfresh(sheet) };
}

function openDraft(sheet: DaySheet, kept: SheetDraft | undefined, newId: () => string): OpenDraft {
  if (kept && changesSheet(sheet, kept)) return { draft: kept, begunFrom: 'keptDraft' };

  // The usual hours are only a guess, so they are offered and not filled in.
  const lastYears = sheet.suggestionsFrom === 'lastYear' ? sheet.suggestions : [];
  const times = lastYears.map((time) => ({ ...time, id: newId() }));

  return {
    draft: withAdded(sheet, blankDraft(sheet), times),
    begunFrom: times.length > 0 ? 'lastYear' : null,
  };
}
