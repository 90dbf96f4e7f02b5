import { Button, Group, Text } from '@mantine/core';
import type { Bulletin } from '@parish/contract';
import {
  hasChanges,
  useEditionSaving,
  type EditionProblem,
  type OpenEdition,
  type SaveIntent,
} from '@parish/editing';
import { useNavigate } from 'react-router';
import { useStore } from 'zustand';
import { useServices } from '../../data/services';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { StickyBar } from '../../ui/sticky-bar';
import { toast } from '../../ui/toast';
import { bulletinKey, showAsSaved } from './queries';

const problemWords: Record<EditionProblem, string> = {
  title: 'The title is missing.',
  editionDate: 'The edition date is missing.',
  cover: 'The cover is missing.',
  blocks: 'The content is missing. Add at least one block.',
  invalid: 'Correct the fields that are marked.',
};

export function SaveBar(edition: OpenEdition) {
  const { api, queryClient, newId } = useServices();
  const navigate = useNavigate();
  const { bulletin, store } = edition;
  const draft = useStore(store);
  const isDraft = bulletin.status === 'draft';

  const confirmPublishing = () =>
    confirm({
      title: 'Publish this edition?',
      message: bulletin.announced
        ? 'Anyone can read it again. Members get no second notification.'
        : 'Anyone can read it, and members get a notification.',
      confirmLabel: 'Publish',
    });

  function onDone(saved: Bulletin, intent: SaveIntent) {
    if (saved.id !== bulletin.id) {
      toast('Someone deleted this draft, so yours was saved as a new one.');
      void navigate(`../${saved.id}`, { relative: 'path', replace: true });
    } else if (intent === 'publish') {
      toast('Bulletin published');
    } else {
      toast(saved.status === 'draft' ? 'Draft saved' : 'Correction saved');
    }
  }

  const { attempt, problems, pendingIntent, isSendingPhoto, error } = useEditionSaving(edition, {
    api,
    newId,
    confirmPublishing,
    showAsSaved: (saved) => showAsSaved(queryClient, saved),
    reload: () => queryClient.invalidateQueries({ queryKey: bulletinKey(bulletin.id) }),
    onDone,
  });

  function progress() {
    if (pendingIntent) return 'Saving…';
    if (isSendingPhoto) return 'A photo is still being sent.';

    return hasChanges(draft) ? 'Not saved yet, but kept in this browser' : 'All changes are saved';
  }

  return (
    <StickyBar>
      <ErrorText error={problems.map((problem) => problemWords[problem]).join(' ')} />
      {draft.isMerged && (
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
        <Button
          variant={isDraft ? 'default' : 'filled'}
          disabled={isSendingPhoto}
          onClick={() => void attempt('save')}
        >
          {isDraft ? 'Save draft' : 'Save correction'}
        </Button>
        {isDraft && (
          <Button disabled={isSendingPhoto} onClick={() => void attempt('publish')}>
            Publish
          </Button>
        )}
      </Group>
    </StickyBar>
  );
}
