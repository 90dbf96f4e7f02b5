import type { Occurrence, StaffOccurrence } from '@parish/contract';
import { scopeOfSingleEvent, scopesOfSeries, type EditScope } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { DeleteEventButton, DeleteFollowingButton } from './delete-buttons';
import { editorHref } from './editor-href';
import { refreshEvents } from './event-queries';
import { TellParishButton } from './tell-parish-button';
import { WaitingIntentions } from './waiting-intentions';

export function OccurrenceActions({ event, occurrence }: StaffOccurrence) {
  const { t } = useTranslation();
  const router = useRouter();
  const { originalStart } = occurrence;
  const repeats = event.rrule !== null;

  function edit(scope: EditScope) {
    router.push(editorHref(event.parishId, { scope, id: event.id, originalStart }));
  }

  return (
    <>
      {repeats ? (
        <Section title={t('staffEvents.change')}>
          {scopesOfSeries(occurrence).map((scope) => (
            <Row
              key={scope}
              title={t(`staffEvents.scope.${scope}`)}
              detail={t(`staffEvents.scopeHint.${scope}`)}
              onPress={() => edit(scope)}
            />
          ))}
        </Section>
      ) : (
        <Button
          label={t('staffEvents.changeEvent')}
          onPress={() => edit(scopeOfSingleEvent(occurrence))}
        />
      )}
      <CancelOrRestore occurrence={occurrence} />
      <View>
        {repeats && <DeleteFollowingButton event={event} originalStart={originalStart} />}
        <DeleteEventButton event={event} />
      </View>
    </>
  );
}

function CancelOrRestore({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const services = useServices();
  const { eventId, parishId, originalStart, cancelled } = occurrence;

  const change = useMutation({
    mutationFn: () =>
      services.api.editOccurrence(eventId, originalStart, { cancelled: !cancelled }),
    onSuccess: () => refreshEvents(services, parishId),
  });

  return (
    <View style={{ gap: space.s }}>
      <ErrorNotice error={change.error} />
      {cancelled && <WaitingIntentions parishId={parishId} dates={[occurrence.localDate]} />}
      {cancelled && (
        <TellParishButton
          parishId={parishId}
          date={occurrence.localDate}
          occurrences={[occurrence]}
          topic={`cancelled-${eventId}-${originalStart}`}
        />
      )}
      <Button
        variant="outlined"
        tone={cancelled ? 'accent' : 'danger'}
        label={t(cancelled ? 'staffEvents.restoreOne' : 'staffEvents.cancelOne')}
        busy={change.isPending}
        onPress={() => change.mutate()}
      />
      {!cancelled && (
        <Text variant="caption" tone="faded">
          {t('staffEvents.cancelHint')}
        </Text>
      )}
    </View>
  );
}
