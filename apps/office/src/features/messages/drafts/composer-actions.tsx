import { Button, Group } from '@mantine/core';
import { isBlankMessage, type MessageComposer } from '@parish/editing';
import { ErrorText } from '../../../ui/error-text';
import { StickyBar } from '../../../ui/sticky-bar';
import { SurpriseNotice, TestResultNotice } from './composer-notices';

interface ComposerActionsProps {
  composer: MessageComposer;
  canSend: boolean;
}

const sendInDoubt =
  'The server did not answer, but may have the message. Try again: nobody gets it twice.';

/** The buttons at the foot of the composer, and what came of the last one pressed. */
export function ComposerActions({ composer, canSend }: ComposerActionsProps) {
  const { values, pending, isBusy, surprise, testResult } = composer;
  const isScheduled = values.base?.status === 'scheduled';
  const laterLabel = isScheduled ? 'Save changes' : 'Schedule';

  return (
    <StickyBar>
      {surprise && <SurpriseNotice surprise={surprise} />}
      <ErrorText error={composer.isSendInDoubt ? sendInDoubt : composer.error} />
      {testResult && <TestResultNotice result={testResult} />}
      <Group gap="sm">
        <Button type="submit" loading={pending === 'send'} disabled={!canSend || isBusy}>
          {values.sendAt === null ? 'Send' : laterLabel}
        </Button>
        {!isScheduled && (
          <Button
            variant="default"
            loading={pending === 'save'}
            disabled={isBusy || (!values.base && isBlankMessage(values))}
            onClick={() => void composer.save()}
          >
            Save draft
          </Button>
        )}
        <Button
          variant="default"
          loading={composer.isTesting}
          disabled={!canSend || isBusy}
          onClick={() => void composer.sendTest()}
        >
          Send me a test
        </Button>
      </Group>
    </StickyBar>
  );
}
