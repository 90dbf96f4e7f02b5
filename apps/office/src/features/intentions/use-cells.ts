import { limits, massKeyOf, type Occurrence } from '@parish/contract';
import type { IntentionWeek } from '@parish/contract/office';
import { isClash } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../data/services';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { mondayOf, waitingKey, weekQuery } from './queries';

/** What was typed for one Mass, until the server has it. */
export interface CellEdit {
  mass: Occurrence;
  text: string;
  /** The text that the typing began from, and each one sent since, whose reply may have been lost. */
  replaces: string[];
  status: 'typing' | 'saving' | 'failed';
  error?: Error;
}

export type Cells = ReturnType<typeof useCells>;

/** The grid's edits. They belong to the page, so that turning the week loses none. */
export function useCells() {
  const { api, queryClient } = useServices();
  // A store and not state, because a paste types and saves many cells before the next render.
  const [store] = useState(() => createStore(() => ({ edits: new Map<string, CellEdit>() })));
  const { edits } = useStore(store);
  const [savedTexts, setSavedTexts] = useState<Record<string, string>>({});
  useUnsavedWork(edits.size > 0);

  const editOf = (mass: Occurrence) => store.getState().edits.get(massKeyOf(mass));

  function keep(edit: CellEdit) {
    store.setState((state) => ({ edits: new Map(state.edits).set(massKeyOf(edit.mass), edit) }));
  }

  function discard(mass: Occurrence) {
    const remaining = new Map(store.getState().edits);

    remaining.delete(massKeyOf(mass));
    store.setState({ edits: remaining });
  }

  const weekKeyOf = ({ parishId, localDate }: Occurrence) =>
    weekQuery(api, parishId, mondayOf(localDate)).queryKey;
  const isLatest = (edit: CellEdit) => editOf(edit.mass) === edit;

  const { mutate: send } = useMutation({
    // One at a time, so that a cell's second text cannot overtake its first.
    scope: { id: 'intentions' },
    mutationFn: ({ mass, text, replaces }: CellEdit) =>
      api.saveIntention(mass.eventId, mass.originalStart, { text, replaces }),
    onSuccess(saved, edit) {
      const queryKey = weekKeyOf(edit.mass);

      queryClient.setQueryData(queryKey, (week) => week && withMass(week, saved));
      setSavedTexts((texts) => ({ ...texts, [massKeyOf(saved)]: saved.intention ?? '' }));
      if (isLatest(edit)) discard(saved);

      // This replaces any read that began before the save, and brings in colleagues' changes.
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: waitingKey(saved.parishId) });
    },
    async onError(error, edit) {
      const refreshing = queryClient.invalidateQueries({ queryKey: weekKeyOf(edit.mass) });

      // A clash is shown with the colleague's text.
      if (isClash(error)) await refreshing;
      if (isLatest(edit)) keep({ ...edit, status: 'failed', error });
    },
  });

  function type(mass: Occurrence, text: string) {
    const replaces = editOf(mass)?.replaces ?? [mass.intention ?? ''];

    keep({ mass, text, replaces, status: 'typing' });
  }

  function save(mass: Occurrence) {
    const edit = editOf(mass);
    if (!edit || edit.status === 'saving') return;

    const { text, replaces } = edit;

    if (replaces.every((each) => each === text)) {
      discard(mass);
    } else if (text.length > limits.intentionLength) {
      keep({ mass, text, replaces, status: 'failed' });
    } else {
      const known = [...new Set([...replaces, text])].slice(0, limits.replacedIntentions);
      const sent: CellEdit = { mass, text, replaces: known, status: 'saving' };

      keep(sent);
      send(sent);
    }
  }

  return {
    type,
    save,
    discard,
    editOf,
    textOf: (mass: Occurrence) => editOf(mass)?.text ?? mass.intention ?? '',
    isJustSaved: (mass: Occurrence) => savedTexts[massKeyOf(mass)] === (mass.intention ?? ''),
    unsaved: [...edits.values()].filter(({ status }) => status !== 'saving'),
  };
}

function withMass({ days }: IntentionWeek, saved: Occurrence): IntentionWeek {
  const update = (mass: Occurrence) => (massKeyOf(mass) === massKeyOf(saved) ? saved : mass);

  return { days: days.map((day) => ({ ...day, masses: day.masses.map(update) })) };
}
