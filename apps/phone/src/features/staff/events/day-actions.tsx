import type { Occurrence } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { refreshEvents, useCancelledDay } from './event-queries';
import { TellParishButton } from './tell-parish-button';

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
          <TellParishButton
            parishId={parishId}
            date={date}
            occurrences={calledOff}
            topic={`cancelled-${date}`}
          />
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
