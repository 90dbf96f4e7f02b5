import type { StaffEvent } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { useErrorToast } from '../../../i18n/use-error-message';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/use-confirm';
import { refreshEvents } from './event-queries';

export function DeleteEventButton({ event }: { event: StaffEvent }) {
  const { t } = useTranslation();
  const { api } = useServices();

  return (
    <DeleteButton
      parishId={event.parishId}
      label={t(event.rrule === null ? 'staffEvents.deleteEvent' : 'staffEvents.deleteAll')}
      question={t('staffEvents.deleteTitle', { title: event.title })}
      request={() => api.deleteEvent(event.id, event.version)}
    />
  );
}

export function DeleteFollowingButton({
  event,
  originalStart,
}: {
  event: StaffEvent;
  originalStart: string;
}) {
  const { t } = useTranslation();
  const { api } = useServices();
  const date = useFormat().date(originalStart.slice(0, 10), 'day');

  return (
    <DeleteButton
      parishId={event.parishId}
      label={t('staffEvents.deleteFollowing')}
      question={t('staffEvents.deleteFollowingTitle', { title: event.title, date })}
      request={() => api.deleteFollowing(event.id, originalStart, event.version)}
    />
  );
}

interface Props {
  parishId: string;
  label: string;
  question: string;
  request: () => Promise<unknown>;
}

function DeleteButton({ parishId, label, question, request }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const router = useRouter();
  const confirm = useConfirm();

  const deleting = useMutation({
    mutationFn: request,
    onError: useErrorToast(),
    onSettled: () => refreshEvents(services, parishId),
  });

  function close() {
    services.device.toast(t('staffEvents.deleted'), 'done');
    router.dismissTo(`/staff/${parishId}/events`);
  }

  async function askThenDelete() {
    const agreed = await confirm({
      title: question,
      message: t('staffEvents.deleteWarning'),
      action: t('staffEvents.delete'),
    });

    if (agreed) deleting.mutate(undefined, { onSuccess: close });
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      label={label}
      busy={deleting.isPending}
      onPress={() => void askThenDelete()}
    />
  );
}
