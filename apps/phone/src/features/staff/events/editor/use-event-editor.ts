import { zodResolver } from '@hookform/resolvers/zod';
import type { EventSuggestion, ParishSummary, StaffEvent } from '@parish/contract';
import {
  blankForm,
  draftSubjectOf,
  EventDraft,
  FinishedDraft,
  firstVersion,
  formOfEvent,
  formOfSuggestion,
  mergedDraft,
  saveEdit,
  saveNewEvent,
  type EditTarget,
  type SaveOutcome,
} from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../data/use-services';
import { useKeptDraft } from '../../../account/use-kept-draft';
import { refreshEvents } from '../event-queries';
import { useParishToday } from '../use-parish-today';

export interface Editing {
  parish: ParishSummary;
  /** Both are left out for a new event. */
  target?: EditTarget;
  event?: StaffEvent;
  /** What a schedule check fills a new event with. It has a draft apart from any other. */
  suggestion?: EventSuggestion;
}

export function useEventEditor({ parish, target, event, suggestion }: Editing) {
  const { t } = useTranslation();
  const services = useServices();
  const { api, device } = services;
  const router = useRouter();
  const today = useParishToday(parish);

  const subject = suggestion ? `suggested/${suggestion.start}` : draftSubjectOf(target);
  const newForm = suggestion ? formOfSuggestion(suggestion) : blankForm(today);
  const base = event ? formOfEvent(event, parish.timezone) : newForm;
  const form = useForm<EventDraft>({
    resolver: zodResolver(FinishedDraft),
    defaultValues: {
      ...base,
      base,
      newId: device.newId(),
      version: event?.version ?? firstVersion,
    },
  });
  const forgetDraft = useKeptDraft({
    name: `event/${parish.id}/${subject}.v1`,
    schema: EventDraft,
    form,
  });

  function mergeIn(theirs: StaffEvent) {
    const merged = mergedDraft(form.getValues(), theirs, parish.timezone);

    form.reset(merged, { keepDefaultValues: true });
  }

  const saving = useMutation({
    mutationFn: ({ draft, onto }: { draft: EventDraft; onto?: EditTarget }) =>
      onto ? saveEdit(api, onto, draft) : saveNewEvent(api, parish.id, draft),
    onSuccess(outcome) {
      if (outcome.kind === 'saved') forgetDraft();
      if (outcome.kind === 'savedEarlier') form.setValue('newId', device.newId());
      if (outcome.kind === 'editedMeanwhile') mergeIn(outcome.theirs);

      return refreshEvents(services, parish.id);
    },
  });

  function closeIfSaved({ kind }: SaveOutcome) {
    if (kind !== 'saved') return;

    device.toast(t('staffEvents.saved'), 'done');
    router.dismissTo(`/staff/${parish.id}/${suggestion ? 'checks' : 'events'}`);
  }

  const saveOnto = (onto?: EditTarget) =>
    form.handleSubmit((draft) => saving.mutate({ draft, onto }, { onSuccess: closeIfSaved }));

  return { form, forgetDraft, saving, save: saveOnto(target), saveAsNew: saveOnto(undefined) };
}
