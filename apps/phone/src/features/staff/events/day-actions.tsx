import type { Occurrence } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { refreshEvents, useCancelledDay } from './event-queries';

interface Props {
  parishId: string;
  date: string;
  occurrences: Occurrence[];
}

export function DayActions({ parishId, date, occurrences }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const { api } = services;
  const cancelledDay = useCancelledDay(parishId, date);
  const count = cancelledDay.data?.count ?? 0;
  const calledOff = occurrences.filter(({ cancelled }) => cancelled);

  const {
    mutate: setCancelled,
    isPending,
    error,
  } = useMutation({
    mutationFn: (cancelled: boolean) =>
      cancelled ? api.cancelDay(parishId, date) : api.restoreDay(parishId, date),
    onSuccess: () => refreshEvents(services, parishId),
  });

  return (
    <>
      <ErrorNotice error={error ?? cancelledDay.error} />
      {count > 0 && calledOff.length > 0 && (
        <>
          <Notice icon="megaphone-outline">{t('staffEvents.dayCancelled', { count })}</Notice>
          <TellParishButton parishId={parishId} date={date} occurrences={calledOff} />
          <Button
            variant="outlined"
            label={t('staffEvents.restoreDay')}
            busy={isPending}
            onPress={() => setCancelled(false)}
          />
        </>
      )}
      {calledOff.length < occurrences.length && (
        <>
          <Text tone="faded">{t('staffEvents.cancelDayHint')}</Text>
          <Button
            variant="outlined"
            tone="danger"
            icon="snow-outline"
            label={t('staffEvents.cancelDay')}
            busy={isPending}
            onPress={() => setCancelled(true)}
          />
        </>
      )}
    </>
  );
}

function TellParishButton({ parishId, date, occurrences }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();

  function lineOf({ allDay, start, title, church }: Occurrence) {
    const line = `${allDay ? t('events.allDay') : format.time(start)}: ${title}`;

    return church ? `${line} (${church.name})` : line;
  }

  function compose() {
    const day = { date: format.date(date, 'day') };
    const lines = occurrences.map(lineOf);

    router.push({
      pathname: '/staff/[parishId]/messages/new',
      params: {
        parishId,
        topic: `cancelled-${date}`,
        title: t('staffEvents.announcementTitle', day),
        body: [t('staffEvents.announcementIntro', day), ...lines].join('\n'),
      },
    });
  }

  return <Button label={t('staffEvents.tellParish')} onPress={compose} />;
}
