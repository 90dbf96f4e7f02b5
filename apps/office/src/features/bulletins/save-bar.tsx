import { Button, Group, Stack, Text } from '@mantine/core';
import { missingParts, NewBulletin, type Bulletin, type BulletinPart } from '@parish/contract';
import { hasChanges } from '@parish/editing';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isClash } from '../../data/is-clash';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import classes from './editor.module.css';
import { photoUpload } from './photo-fields';
import type { DraftStore } from './use-draft';
import { useSaving, type Intent } from './use-saving';

const missing: Record<BulletinPart, string> = {
  title: 'The title is missing.',
  editionDate: 'The edition date is missing.',
  cover: 'The cover is missing.',
  blocks: 'The content is missing. Add at least one block.',
};

export function SaveBar({ bulletin, store }: { bulletin: Bulletin; store: DraftStore }) {
  const draft = useStore(store);
  const saving = useSaving(bulletin, store);
  const isSendingPhoto = useIsMutating(photoUpload) > 0;
  const [tried, setTried] = useState<Intent>();
  const isDraft = bulletin.status === 'draft';

  function problemsFor(intent: Intent) {
    const mustBeWhole = intent === 'publish' || !isDraft;
    const problems = mustBeWhole ? missingParts(draft).map((part) => missing[part]) : [];
    if (!NewBulletin.safeParse(draft).success) problems.push('Correct the fields that are marked.');

    return problems.join(' ');
  }

  const confirmPublishing = () =>
    confirm({
      title: 'Publish this edition?',
      message: bulletin.announced
        ? 'Anyone can read it again. Members get no second notification.'
        : 'Anyone can read it, and members get a notification.',
      confirmLabel: 'Publish',
    });

  async function attempt(intent: Intent) {
    setTried(intent);
    if (saving.isPending || problemsFor(intent)) return;

    if (intent === 'save' || (await confirmPublishing())) saving.mutate(intent);
  }

  function progress() {
    if (saving.isPending) return 'Saving…';
    if (isSendingPhoto) return 'A photo is still being sent.';

    return hasChanges(draft) ? 'Not saved yet, but kept in this browser' : 'All changes are saved';
  }

  return (
    <Stack gap="xs" className={classes.saveBar}>
      {tried && <ErrorText error={problemsFor(tried)} />}
      {draft.isMerged && (
        <Text role="alert" fw={600}>
          Someone else changed this edition. Their changes have been added to yours, and where you
          both changed a block, both versions are kept. Look it over, then save again.
        </Text>
      )}
      {!(draft.isMerged && isClash(saving.error)) && <ErrorText error={saving.error} />}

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
    </Stack>
  );
}
