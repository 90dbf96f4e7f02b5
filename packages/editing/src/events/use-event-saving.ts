import type { Client } from '@parish/client';
import type { AffectedDate, ParishSummary, StaffEvent } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { mergedDraft, type EditTarget, type EventDraft } from './event-draft';
import { affectedDatesOf, saveEdit, saveNewEvent, type SaveOutcome } from './save-event';

interface Options {
  api: Client;
  newId: () => string;
  parish: ParishSummary;
  /** Undefined for a new event. */
  target: EditTarget | undefined;
  form: UseFormReturn<EventDraft>;
  /** Asks whether to save an edit that affects these dates. */
  confirmDates: (dates: AffectedDate[]) => Promise<boolean>;
  /** Called whenever the server answers, even if the editor was closed meanwhile. */
  onOutcome: (outcome: SaveOutcome) => Promise<unknown>;
  /** Called once the event is saved, if the editor is still open. */
  close: (saved: EventDraft) => void;
}

export function useEventSaving(options: Options) {
  const { api, newId, parish, target, form, confirmDates, onOutcome, close } = options;

  function mergeIn(theirs: StaffEvent) {
    const merged = mergedDraft(form.getValues(), theirs, parish.timezone);

    form.reset(merged, { keepDefaultValues: true });
  }

  /** Resolves to undefined if staff decide not to save after all. */
  async function send({ draft, onto }: { draft: EventDraft; onto?: EditTarget }) {
    if (!onto) return saveNewEvent(api, parish.id, draft);

    const dates = await affectedDatesOf(api, onto, draft);
    if (dates.length > 0 && !(await confirmDates(dates))) return undefined;

    return saveEdit(api, onto, draft);
  }

  const saving = useMutation({
    mutationFn: send,
    onSuccess(outcome) {
      if (!outcome) return undefined;

      if (outcome.kind === 'savedEarlier') form.setValue('newId', newId());
      if (outcome.kind === 'editedMeanwhile') mergeIn(outcome.theirs);

      return onOutcome(outcome);
    },
  });

  function closeIfSaved(outcome: SaveOutcome | undefined, { draft }: { draft: EventDraft }) {
    if (outcome?.kind === 'saved') close(draft);
  }

  const saveOnto = (onto?: EditTarget) =>
    form.handleSubmit((draft) => saving.mutate({ draft, onto }, { onSuccess: closeIfSaved }));

  return { saving, save: saveOnto(target), saveAsNew: saveOnto(undefined) };
}
