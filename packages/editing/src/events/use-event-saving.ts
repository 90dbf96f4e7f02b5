import type { Client } from '@parish/client';
import type { ParishSummary, StaffEvent } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { mergedDraft, type EditTarget, type EventDraft } from './event-draft';
import { saveEdit, saveNewEvent, type SaveOutcome } from './save-event';

interface Options {
  api: Client;
  newId: () => string;
  parish: ParishSummary;
  /** Undefined for a new event. */
  target: EditTarget | undefined;
  form: UseFormReturn<EventDraft>;
  /** Called whenever the server answers, even if the editor was closed meanwhile. */
  onOutcome: (outcome: SaveOutcome) => Promise<unknown>;
  /** Called once the event is saved, if the editor is still open. */
  close: (saved: EventDraft) => void;
}

export function useEventSaving({ api, newId, parish, target, form, onOutcome, close }: Options) {
  function mergeIn(theirs: StaffEvent) {
    const merged = mergedDraft(form.getValues(), theirs, parish.timezone);

    form.reset(merged, { keepDefaultValues: true });
  }

  const saving = useMutation({
    mutationFn: ({ draft, onto }: { draft: EventDraft; onto?: EditTarget }) =>
      onto ? saveEdit(api, onto, draft) : saveNewEvent(api, parish.id, draft),
    onSuccess(outcome) {
      if (outcome.kind === 'savedEarlier') form.setValue('newId', newId());
      if (outcome.kind === 'editedMeanwhile') mergeIn(outcome.theirs);

      return onOutcome(outcome);
    },
  });

  function closeIfSaved({ kind }: SaveOutcome, { draft }: { draft: EventDraft }) {
    if (kind === 'saved') close(draft);
  }

  const saveOnto = (onto?: EditTarget) =>
    form.handleSubmit((draft) => saving.mutate({ draft, onto }, { onSuccess: closeIfSaved }));

  return { saving, save: saveOnto(target), saveAsNew: saveOnto(undefined) };
}
