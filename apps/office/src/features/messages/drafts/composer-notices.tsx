import { Alert, Button, Stack, Text, Textarea } from '@mantine/core';
import type { Channel, TestResult } from '@parish/contract';
import type { ComposerSurprise, MessageComposer } from '@parish/editing';
import { missedCauseWords } from '@parish/presentation';
import { dateAndTime } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { channelNames } from '../channel-names';

/** Says that the saved message is scheduled, or that it was and did not go. */
export function DraftStatusNotice({ composer }: { composer: MessageComposer }) {
  const draft = composer.values.base;

  if (draft?.missed) {
    return (
      <Alert color="red" title={`This did not go on ${dateAndTime(draft.missed.sendAt)}`}>
        {missedCauseWords[draft.missed.cause].en} Send it now, choose a new time or delete it.
      </Alert>
    );
  }
  if (draft?.status !== 'scheduled' || !draft.sendAt) return null;

  return (
    <Alert role="status" variant="default" title={`Scheduled for ${dateAndTime(draft.sendAt)}`}>
      <Stack gap="xs" align="flex-start">
        It will go as it was last saved.
        <Button
          variant="default"
          loading={composer.pending === 'save'}
          disabled={composer.isBusy}
          onClick={() => void composer.save()}
        >
          Cancel sending
        </Button>
      </Stack>
    </Alert>
  );
}

const surprises = {
  sentOtherwise:
    'This message went out before your last changes. Press Send again to send this version as a second message.',
  alreadySent: 'This message has already gone out. What is here is now a new message.',
  gone: 'A colleague has deleted this draft. What is here is now a new message.',
};

export function SurpriseNotice({ surprise }: { surprise: ComposerSurprise }) {
  if (surprise.kind !== 'clashed') return <ErrorText error={surprises[surprise.kind]} />;

  const { draft, theirWords } = surprise;

  return (
    <Alert title={`${draft.savedBy ?? 'A colleague'} changed this message while you had it open`}>
      Your changes are kept, with theirs added. Check the message, then try again.
      {theirWords.length > 0 && ' Where you both wrote, their words are under yours.'}
    </Alert>
  );
}

/** What a colleague wrote in the fields that this editor also changed. */
export function TheirWords({ surprise }: { surprise: ComposerSurprise | undefined }) {
  if (surprise?.kind !== 'clashed' || surprise.theirWords.length === 0) return null;

  return (
    <Textarea
      label={`What ${surprise.draft.savedBy ?? 'a colleague'} wrote, which will not be sent`}
      variant="filled"
      readOnly
      autosize
      minRows={2}
      value={surprise.theirWords.join('\n\n')}
    />
  );
}

export function TestResultNotice({ result: { sent, failed } }: { result: TestResult }) {
  if (sent.length + failed.length === 0) {
    return <ErrorText error="Your account has no address or phone that a test can reach." />;
  }

  return (
    <>
      {sent.length > 0 && <Text role="status">A test went to you alone, by {listed(sent)}.</Text>}
      {failed.length > 0 && <ErrorText error={`The test could not go by ${listed(failed)}.`} />}
    </>
  );
}

function listed(channels: Channel[]): string {
  const names = channels.map((channel) => channelNames[channel].toLowerCase());

  return new Intl.ListFormat('en-US').format(names);
}
