import { Button, Group } from '@mantine/core';
import type { MessageComposer } from '@parish/editing';
import { confirm } from '../../../ui/confirm';

export function DeleteDraftButton({ composer }: { composer: MessageComposer }) {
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
    <Group>
      <Button
        variant="subtle"
        color="red"
        loading={composer.pending === 'delete'}
        disabled={composer.isBusy}
        onClick={() => void askThenDelete()}
      >
        Delete this message
      </Button>
    </Group>
  );
}
