import type { StaffEvent } from '@parish/contract';
import {
  EventDraft,
  FinishedDraft,
  openingDraft,
  useEventSaving,
  type EditTarget,
} from '@parish/editing';
import { useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { useServices } from '../../../data/services';
import { useDiscardableDraft, useKeptDraft, useRestoredDraft } from '../../../data/tab-drafts';
import { useGrant } from '../../../data/use-grant';
import { toast } from '../../../ui/toast';
import { afterSaving, useUnsavedWork } from '../../../ui/unsaved-work';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { confirmDates } from '../confirm-dates';
import { refreshEvents, useChosenDate, useEventsPath } from '../event-queries';

/** Both are left out for a new event. */
export interface Editing {
  target?: EditTarget;
  event?: StaffEvent;
}

export function useEventEditor({ target, event }: Editing) {
  const { api, queryClient, newId } = useServices();
  const { parish } = useGrant();
  const navigate = useNavigate();
  const eventsPath = useEventsPath();
  const chosenDate = useChosenDate();

  const untouched = openingDraft({
    event,
    date: chosenDate,
    timezone: parish.timezone,
    newId: newId(),
  });
  const kept = useRestoredDraft(EventDraft);
  const form = useSchemaForm(FinishedDraft, kept ?? untouched);
  const restored = useDiscardableDraft(untouched, kept, form.reset);

  const hasWork = form.formState.isDirty || restored !== undefined;
  useUnsavedWork(hasWork);
  useKeptDraft(useWatch({ control: form.control }), hasWork);

  function close({ when }: EventDraft) {
    // A whole series may have begun years ago.
    const date = target?.scope === 'all' && event?.rrule ? chosenDate : when.start.slice(0, 10);

    toast('Event saved');
    void navigate(`${eventsPath}?date=${date}`, afterSaving);
  }

  const onOutcome = () => refreshEvents(queryClient);

  const saving = useEventSaving({
    api,
    newId,
    parish,
    target,
    form,
    confirmDates,
    onOutcome,
    close,
  });

  return { form, restored, ...saving };
}
