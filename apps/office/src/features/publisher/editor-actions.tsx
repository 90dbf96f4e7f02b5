import { Button, Group, Stack } from '@mantine/core';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';

interface Request {
  isPending: boolean;
  error: Error | string | null;
}

interface EditorActionsProps {
  noun: string;
  saving: Request;
  /** Left out while the thing is new. */
  removal?: Request & { mutate: () => void };
  /** What removing it means for readers. */
  consequence: string;
}

export function EditorActions({ noun, saving, removal, consequence }: EditorActionsProps) {
  async function askToRemove() {
    const question = {
      title: `Remove this ${noun}?`,
      message: consequence,
      confirmLabel: 'Remove',
    };
    if (await confirm(question)) removal?.mutate();
  }

  return (
    <Stack gap="sm">
      <ErrorText error={saving.error ?? removal?.error} />
      <Group justify="space-between">
        <Button type="submit" loading={saving.isPending}>
          Save {noun}
        </Button>
        {removal && (
          <Button variant="subtle" loading={removal.isPending} onClick={() => void askToRemove()}>
            Remove {noun}
          </Button>
        )}
      </Group>
    </Stack>
  );
}
