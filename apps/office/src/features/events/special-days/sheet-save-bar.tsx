import { Button, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { limits, type Parish } from '@parish/contract';
import type { SheetEditor, SheetProblem } from '@parish/editing';
import { ErrorText } from '../../../ui/error-text';
import { StickyBar } from '../../../ui/sticky-bar';
import { mayDiscardWork } from '../../../ui/unsaved-work';
import { TellParishButton, ToldStatus } from './tell-parish';

const problemWords: Record<SheetProblem, string> = {
  unread: 'Correct or clear the times that could not be read.',
  untitled: 'Give each time a title.',
  tooMany: `A sheet can have ${limits.addedTimes} added times at most.`,
};

export function SheetSaveBar({ editor, parish }: { editor: SheetEditor; parish: Parish }) {
  const { sheet, hasChanges, needsSaving, problem } = editor;

  // The empty list lets it work from within a field.
  useHotkeys([['mod+Enter', editor.save]], []);

  async function discard() {
    if (await mayDiscardWork(true)) editor.discard();
  }

  function progress() {
    if (hasChanges) return 'Not saved yet. Ctrl+Enter or ⌘Enter saves.';
    if (needsSaving) return 'Not confirmed yet. If these times are right, save them as they are.';

    return <ToldStatus told={sheet.told} />;
  }

  return (
    <StickyBar>
      {editor.wasChangedMeanwhile && (
        <Text role="alert" fw={600}>
          These times were changed while you worked. The sheet now shows those changes with yours.
          Look it over, then save.
        </Text>
      )}
      <ErrorText error={problem ? problemWords[problem] : editor.error} />

      <Group gap="sm" justify="end">
        <Text c="dimmed" size="sm" mr="auto">
          {editor.lacksFeastMass && <b>No Mass counts for the feast. </b>}
          {progress()}
        </Text>
        {hasChanges && (
          <Button variant="default" onClick={() => void discard()}>
            Discard changes
          </Button>
        )}
        {needsSaving ? (
          <Button loading={editor.isSaving} onClick={editor.save}>
            Save
          </Button>
        ) : (
          <TellParishButton sheet={sheet} parish={parish} />
        )}
      </Group>
    </StickyBar>
  );
}
