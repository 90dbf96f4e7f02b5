import { Alert, Stack, Text, Textarea } from '@mantine/core';
import type { Channel, MessageDraft, TestResult } from '@parish/contract';
import type { ComposerSurprise } from '@parish/editing';
import { missedCauseWords } from '@parish/presentation';
import { ErrorText } from '../../../ui/error-text';
import { channelNames } from '../channel-names';
import { sendTimeWords } from './send-time';

/** Says that the saved message is scheduled, or that it was and did not go. */
export function DraftStatusNotice({ draft }: { draft: MessageDraft | null }) {
  if (draft?.missed) {
    return (
      <Alert color="red" title={`This did not go on ${sendTimeWords(draft.missed.sendAt)}`}>
        {missedCauseWords[draft.missed.cause].en} Send it now, choose a new time or delete it.
      </Alert>
    );
  }
  if (draft?.status !== 'scheduled' || !draft.sendAt) return null;

  return (
    <Alert role="status" variant="default" title={`Scheduled for ${sendTimeWords(draft.sendAt)}`}>
      It will go as it was last saved, unless you save changes or cancel it before then.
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
      <Stack gap="xs">
        <Text size="sm">
          Your changes are kept, with theirs added. Check the message, then try again.
          {theirWords.length > 0 && ' Where you both wrote, they had:'}
        </Text>
        {theirWords.length > 0 && (
          <Textarea
            aria-label="What they wrote"
            readOnly
            rows={3}
            value={theirWords.join('\n\n')}
          />
        )}
      </Stack>
    </Alert>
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
