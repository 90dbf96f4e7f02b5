import { zodResolver } from '@hookform/resolvers/zod';
import type { ParishSummary, StaffEvent } from '@parish/contract';
import {
  draftSubjectOf,
  EventDraft,
  FinishedDraft,
  openingDraft,
  useEventSaving,
  type EditTarget,
} from '@parish/editing';
import { affectedDatesQuestion } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../data/use-services';
import { useLanguage } from '../../../../i18n/use-language';
import { useConfirm } from '../../../../ui/use-confirm';
import { useKeptDraft } from '../../../account/use-kept-draft';
import { refreshEvents } from '../event-queries';
import { useParishToday } from '../use-parish-today';

export interface Editing {
  parish: ParishSummary;
  /** Both are left out for a new event. */
  target?: EditTarget;
  event?: StaffEvent;
}

export function useEventEditor({ parish, target, event }: Editing) {
  const { t } = useTranslation();
  const services = useServices();
  const { api, device } = services;
  const router = useRouter();
  const language = useLanguage();
  const confirm = useConfirm();
  const today = useParishToday(parish);

  const form = useForm<EventDraft>({
    resolver: zodResolver(FinishedDraft),
    defaultValues: openingDraft({
      event,
      date: today,
      timezone: parish.timezone,
      newId: device.newId(),
    }),
  });
  const { forgetDraft, restored } = useKeptDraft({
    name: `event/${parish.id}/${draftSubjectOf(target)}.v1`,
    schema: EventDraft,
    form,
  });

  const saving = useEventSaving({
    api,
    newId: device.newId,
    parish,
    target,
    form,
    confirmDates: (dates) =>
      confirm({
        ...affectedDatesQuestion(dates, language),
        action: t('staffEvents.save'),
        isDestructive: false,
      }),
    onOutcome({ kind }) {
      if (kind === 'saved') forgetDraft();

      return refreshEvents(services, parish.id);
    },
    close() {
      device.toast(t('staffEvents.saved'), 'done');
      router.dismissTo(`/staff/${parish.id}/events`);
    },
  });

  return { form, forgetDraft, restored, ...saving };
}
