import { Button, Group, Text } from '@mantine/core';
import type { Bulletin } from '@parish/contract';
import {
  stageOf,
  useEditionSaving,
  type EditionProblem,
  type OpenEdition,
  type SaveIntent,
} from '@parish/editing';
import { useNavigate } from 'react-router';
import { useServices } from '../../data/services';
import { ErrorText } from '../../ui/error-text';
import { StickyBar } from '../../ui/sticky-bar';
import { toast } from '../../ui/toast';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { usePublishDialog } from './publish-dialog';
import { bulletinKey, showAsSaved } from './queries';

const problemWords: Record<EditionProblem, string> = {
  title: 'The title is missing.',
  editionDate: 'The edition date is missing.',
  cover: 'The cover is missing.',
  blocks: 'The content is missing. Add at least one block.',
  week: 'A schedule lists another week. Fill it from the calendar again.',
  photo: 'A photo is missing. Choose it again, or remove its block.',
  invalid: 'Correct the fields that are marked.',
};

const saveWords = {
  draft: { label: 'Save draft', done: 'Draft saved' },
  scheduled: { label: 'Save changes', done: 'Changes saved' },
  published: { label: 'Save correction', done: 'Correction saved' },
};

const leavePhotoQuestion = {
  title: 'Leave without the photo?',
  message: 'It is still being sent. Your other changes are kept in this browser.',
  confirmLabel: 'Leave',
};

export function SaveBar(edition: OpenEdition) {
  const { api, queryClient, newId } = useServices();
  const navigate = useNavigate();
  const { bulletin } = edition;
  const stage = stageOf(bulletin);
  const publishing = usePublishDialog(bulletin);

  function onDone(saved: Bulletin, intent: SaveIntent) {
    if (saved.id !== bulletin.id) {
      toast('This draft had been deleted, so yours was saved as a new one.');
      void navigate(`../${saved.id}`, { relative: 'path', replace: true });
    } else if (intent === 'publish') {
      publishing.reset();
      toast(saved.schedule ? 'Bulletin scheduled' : 'Bulletin published');
    } else {
      toast(saveWords[stageOf(saved)].done);
    }
  }

  const saving = useEditionSaving(edition, {
    api,
    newId,
    confirmPublishing: publishing.ask,
    showAsSaved: (saved) => showAsSaved(queryClient, saved),
    reload: () => queryClient.invalidateQueries({ queryKey: bulletinKey(bulletin.id) }),
    onDone,
  });
  const { attempt, problems, pendingIntent, isSendingPhoto, error } = saving;

  useUnsavedWork(isSendingPhoto, leavePhotoQuestion);

  function progress() {
    if (pendingIntent) return 'Saving…';
    if (isSendingPhoto) return 'A photo is still being sent.';

    return saving.isChanged ? 'Not saved yet, but kept in this browser' : 'All changes are saved';
  }

  return (
    <StickyBar>
      <ErrorText error={problems.map((problem) => problemWords[problem]).join(' ')} />
      {saving.wasOutOfDate && (
        <Text role="alert" fw={600}>
          This page was out of date. The edition is now {stage === 'draft' ? 'a draft' : stage}.
          Look it over, then try again.
        </Text>
      )}
      {saving.isMerged && (
        <Text role="alert" fw={600}>
          Someone else changed this edition. Their changes have been added to yours, and where you
          both changed a block, both versions are kept. Look it over, then save again.
        </Text>
      )}
      <ErrorText error={error} />

      <Group gap="sm" justify="end">
        <Text c="dimmed" size="sm" mr="auto">
          {progress()}
        </Text>
        {stage === 'scheduled' && (
          <Button
            variant="default"
            disabled={isSendingPhoto}
            onClick={() => void attempt('publish')}
          >
            Change the time or email
          </Button>
        )}
        <Button
          variant={stage === 'draft' ? 'default' : 'filled'}
          disabled={isSendingPhoto}
          onClick={() => void attempt('save')}
        >
          {saveWords[stage].label}
        </Button>
        {stage === 'draft' && (
          <Button disabled={isSendingPhoto} onClick={() => void attempt('publish')}>
            Publish
          </Button>
        )}
      </Group>
      {publishing.dialog}
    </StickyBar>
  );
}
