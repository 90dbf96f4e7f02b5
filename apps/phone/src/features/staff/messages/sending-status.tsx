import type { SentMessage } from '@parish/contract';
import { progressOf, totalTally, useSendingControl } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { ErrorNotice } from '../../../ui/error-notice';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';
import { TallyText } from './tally-text';
import { showAsSent } from './use-sent-messages';

export function SendingStatus({ message }: { message: SentMessage }) {
  const { t } = useTranslation();
  const { heldFor, waitingFor, status } = message;

  return (
    <Callout>
      <View accessible>
        <ProgressSummary message={message} />
      </View>
      {heldFor && <Text>{t(`staffReports.heldFor.${heldFor}`)}</Text>}
      {waitingFor.map((channel) => (
        <Text key={channel}>{t(`staffReports.waitingFor.${channel}`)}</Text>
      ))}
      {totalTally(message).failed > 0 && (
        <Text variant="caption" tone="faded">
          {t('staffReports.seeOffice')}
        </Text>
      )}
      {status === 'queued' && <Controls message={message} />}
    </Callout>
  );
}

export function ProgressSummary({ message }: { message: SentMessage }) {
  const { t } = useTranslation();
  const progress = progressOf(message);
  const needsAttention = progress === 'held' || message.status === 'failed';

  return (
    <>
      <Text variant="strong" tone={needsAttention ? 'danger' : undefined}>
        {t(`staffReports.progress.${progress}`)}
      </Text>
      <TallyText tally={totalTally(message)} />
    </>
  );
}

function Controls({ message }: { message: SentMessage }) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const control = useSendingControl(services.api, message, (sent) => showAsSent(services, sent));
  const running = control.isPending && control.variables;

  async function askToStop() {
    const isElsewhereToo = message.otherParishes.length > 0;

    const agreed = await confirm({
      title: t(message.heldFor ? 'staffReports.dropQuestion' : 'staffReports.stopQuestion'),
      message: t(isElsewhereToo ? 'staffReports.stopsEverywhere' : 'staffReports.stopsHere'),
      action: t('staffReports.sendNoMore'),
    });
    if (agreed) control.mutate('stop');
  }

  return (
    <>
      <ErrorNotice error={control.error} />
      {message.heldFor && (
        <Button
          label={t('staffReports.release')}
          busy={running === 'release'}
          onPress={() => control.mutate('release')}
        />
      )}
      <Button
        label={t(message.heldFor ? 'staffReports.drop' : 'staffReports.stop')}
        variant="outlined"
        tone="danger"
        busy={running === 'stop'}
        onPress={() => void askToStop()}
      />
    </>
  );
}
