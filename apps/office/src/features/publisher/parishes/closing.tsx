import { Button, Group, Text } from '@mantine/core';
import type { DirectoryEntry } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { toast } from '../../../ui/toast';

export function Closing({ parish }: { parish: DirectoryEntry }) {
  const { api, queryClient } = useServices();
  const change = useMutation({
    mutationFn: (closed: boolean) => api.setParishClosed(parish.id, closed),
    onSuccess: ({ closed }) => {
      toast(`${closed ? 'Closed' : 'Reopened'} ${parish.name}`);
      return queryClient.invalidateQueries({ queryKey: ['publisher'] });
    },
  });

  async function askToClose() {
    const agreed = await confirm({
      title: `Close ${parish.name}?`,
      message: 'It will leave search and show no times. Nothing is deleted, and you can reopen it.',
      confirmLabel: 'Close parish',
    });
    if (agreed) change.mutate(true);
  }

  return (
    <Group gap="sm">
      <ErrorText error={change.error} />
      {parish.closed && <Text fw={600}>This parish is closed.</Text>}
      <Button
        variant="default"
        onClick={() => (parish.closed ? change.mutate(false) : void askToClose())}
      >
        {parish.closed ? 'Reopen parish' : 'Close parish'}
      </Button>
    </Group>
  );
}
