import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import type { HoldCause, SentMessage } from '@parish/contract';
import { type Progress, progressOf, useSendingControl } from '@parish/editing';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { deliveryWords } from './delivery-summary';
import { showReport } from './use-report';
import { waitingWords } from './words';

const holdAdvice: Record<HoldCause, string> = {
  late: 'It could not go out in time, and may be out of date. Is it still worth sending?',
  dead_addresses:
    'Many of the addresses so far do not exist, so the list may be an old one. Mailing it can put your later messages in people’s spam folders.',
};

export function StatusPanel({ message }: { message: SentMessage }) {
  const { color, title, advice } = describe(message);

  return (
    <Alert role="group" aria-label="Status" color={color}>
      <Group justify="space-between">
        <Stack gap={4} maw="32rem">
          <Text role="status" ff="heading" fz="xl" fw={600}>
            {title}
          </Text>
          <Text>{deliveryWords(message)}</Text>
          {advice && <Text>{advice}</Text>}
        </Stack>
        {message.status === 'queued' && <Controls message={message} />}
      </Group>
    </Alert>
  );
}

function describe(message: SentMessage) {
  const { heldFor, waitingFor } = message;

  const descriptions: Record<Progress, { color: string; title: string; advice?: string | null }> = {
    held: { color: 'red', title: 'Held for your answer', advice: heldFor && holdAdvice[heldFor] },
    waiting: {
      color: 'yellow',
      title: waitingWords(waitingFor),
      advice: 'Nothing is lost. The rest will go by themselves, so there is no need to send again.',
    },
    sending: { color: 'violet', title: 'Sending' },
    stopped: {
      color: 'yellow',
      title: 'Stopped',
      advice: 'No more copies will go. It is still in the app’s inbox.',
    },
    sent: { color: 'green', title: 'Sent' },
    missedSome: { color: 'yellow', title: 'Sent, but it missed some' },
    missedMost: { color: 'red', title: 'Mostly not sent' },
    missedAll: { color: 'red', title: 'Not sent' },
  };

  return descriptions[progressOf(message)];
}

function Controls({ message }: { message: SentMessage }) {
  const { api, queryClient } = useServices();
  const control = useSendingControl(api, message, (changed) => showReport(queryClient, changed));
  const running = control.isPending && control.variables;

  async function askToStop() {
    const elsewhere =
      message.otherParishes.length > 0 ? ', here or at the other parishes that you work for' : '';

    const agreed = await confirm({
      title: message.heldFor ? 'Drop this message?' : 'Stop this message?',
      message: `No more copies will go${elsewhere}. It cannot be started again. Copies already sent cannot be taken back, and it stays in the app’s inbox.`,
      confirmLabel: 'Send no more',
    });
    if (agreed) control.mutate('stop');
  }

  return (
    <Stack gap="xs">
      <Group gap="sm">
        <Button variant="default" loading={running === 'stop'} onClick={() => void askToStop()}>
          {message.heldFor ? 'Drop it' : 'Stop'}
        </Button>
        {message.heldFor && (
          <Button loading={running === 'release'} onClick={() => control.mutate('release')}>
            Send to the rest
          </Button>
        )}
      </Group>
      <ErrorText error={control.error} />
    </Stack>
  );
}
