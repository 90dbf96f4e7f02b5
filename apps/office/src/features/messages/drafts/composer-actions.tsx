import { Button, Group } from '@mantine/core';
import { isBlankMessage, type MessageComposer } from '@parish/editing';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { StickyBar } from '../../../ui/sticky-bar';
import { SurpriseNotice, TestResultNotice } from './composer-notices';

interface ComposerActionsProps {
  composer: MessageComposer;
  canSend: boolean;
}

/** The buttons at the foot of the composer, and what came of the last one pressed. */
export function ComposerActions({ composer, canSend }: ComposerActionsProps) {
  const { values, pending, isBusy, surprise, testResult } = composer;
  const isScheduled = values.base?.status === 'scheduled';
  const laterLabel = isScheduled ? 'Save changes' : 'Schedule';

  async function askThenDelete() {
    const agreed = await confirm({
      title: 'Delete this message?',
      message: 'It will go to nobody, and your colleagues will no longer see it.',
      confirmLabel: 'Delete message',
      cancelLabel: 'Keep it',
    });
    if (agreed) composer.remove();
  }

  return (
    <StickyBar>
      {surprise && <SurpriseNotice surprise={surprise} />}
      <ErrorText error={composer.error} />
      {testResult && <TestResultNotice result={testResult} />}
      <Group gap="sm">
        <Button type="submit" loading={pending === 'send'} disabled={!canSend || isBusy}>
          {values.sendAt === null ? 'Send' : laterLabel}
        </Button>
        <Button
          variant="default"
          loading={pending === 'save'}
          disabled={isBusy || (!values.base && isBlankMessage(values))}
          onClick={() => void composer.save()}
        >
          {isScheduled ? 'Cancel sending' : 'Save draft'}
        </Button>
        <Button
          variant="default"
          loading={composer.isTesting}
          disabled={!canSend || isBusy}
          onClick={() => void composer.sendTest()}
        >
          Send me a test
        </Button>
        {values.base && (
          <Button
            variant="subtle"
            color="red"
            loading={pending === 'delete'}
            disabled={isBusy}
            onClick={() => void askThenDelete()}
          >
            Delete
          </Button>
        )}
      </Group>
    </StickyBar>
  );
}
