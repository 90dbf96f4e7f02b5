import { EventSuggestion, type StaffEvent } from '@parish/contract';
import {
  blankForm,
  EventDraft,
  FinishedDraft,
  firstVersion,
  formOfEvent,
  formOfSuggestion,
  mergedDraft,
  saveEdit,
  saveNewEvent,
  type EditTarget,
} from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { useServices } from '../../../data/services';
import { useKeptDraft, useRestoredDraft } from '../../../data/tab-drafts';
import { useGrant } from '../../../data/use-grant';
import { toast } from '../../../ui/toast';
import { afterSaving, useUnsavedWork } from '../../../ui/unsaved-work';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { refreshEvents, useChosenDate, useEventsPath } from '../event-queries';

/** Both are left out for a new event. */
export interface Editing {
  target?: EditTarget;
  event?: StaffEvent;
}

export function useEventEditor({ target, event }: Editing) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const navigate = useNavigate();
  const eventsPath = useEventsPath();
  const chosenDate = useChosenDate();
  const [search] = useSearchParams();

  // A schedule check puts its suggestion in the page's address.
  const suggestion = EventSuggestion.safeParse(Object.fromEntries(search)).data;
  const newForm = suggestion ? formOfSuggestion(suggestion) : blankForm(chosenDate);
  const base = event ? formOfEvent(event, parish.timezone) : newForm;
  const untouched = {
    ...base,
    base,
    newId: crypto.randomUUID(),
    version: event?.version ?? firstVersion,
  };
  const restored = useRestoredDraft(EventDraft);
  const form = useSchemaForm(FinishedDraft, restored ?? untouched);

  const hasWork = form.formState.isDirty || restored !== undefined;
  useUnsavedWork(hasWork);
  useKeptDraft(useWatch({ control: form.control }), hasWork);

  const saving = useMutation({
    mutationFn: ({ draft, onto }: { draft: EventDraft; onto?: EditTarget }) =>
      onto ? saveEdit(api, onto, draft) : saveNewEvent(api, parish.id, draft),
    onSuccess(outcome) {
      if (outcome.kind === 'savedEarlier') form.setValue('newId', crypto.randomUUID());
      if (outcome.kind === 'editedMeanwhile') {
        form.reset(mergedDraft(form.getValues(), outcome.theirs, parish.timezone), {
          keepDefaultValues: true,
        });
      }

      return refreshEvents(queryClient);
    },
  });

  function close({ when }: EventDraft) {
    // A whole series may have begun years ago.
    const date = target?.scope === 'all' && event?.rrule ? chosenDate : when.start.slice(0, 10);

    toast('Event saved');
    void navigate(
      suggestion ? `/parishes/${parish.id}/checks` : `${eventsPath}?date=${date}`,
      afterSaving,
    );
  }

  const saveOnto = (onto?: EditTarget) =>
    form.handleSubmit((draft) =>
      saving.mutate(
        { draft, onto },
        {
          onSuccess({ kind }) {
            if (kind === 'saved') close(draft);
          },
        },
      ),
    );

  return { form, saving, save: saveOnto(target), saveAsNew: saveOnto(undefined) };
}
