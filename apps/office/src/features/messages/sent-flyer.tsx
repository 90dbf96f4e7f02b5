import { Button, Group, Stack } from '@mantine/core';
import type { FlyerPage } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { toast } from '../../ui/toast';
import { FlyerPages } from './flyer-pages';

export function SentFlyer({ pages }: { pages: FlyerPage[] }) {
  const { api, queryClient } = useServices();
  const { parish, role } = useGrant();
  const ids = pages.map(({ id }) => id);

  const takingDown = useMutation({
    async mutationFn() {
      for (const id of ids) await api.takeDownPicture(parish.id, id);
    },
    onSuccess: () => toast('Flyer taken down'),
    // Messages, drafts, editions and the list of pictures may all have shown it.
    onSettled: () => queryClient.invalidateQueries(),
  });

  async function ask() {
    const hasAgreed = await confirm({
      title: 'Take this flyer down?',
      message:
        'It leaves every message, draft and edition that has it, and cannot be brought back. An email that was already opened may go on showing it.',
      confirmLabel: 'Take down',
    });
    if (hasAgreed) takingDown.mutate();
  }

  if (ids.length === 0) return null;

  return (
    <Stack gap="sm">
      <FlyerPages ids={ids} width={200} />
      <ErrorText error={takingDown.error} />
      {role !== 'leader' && (
        <Group>
          <Button variant="default" loading={takingDown.isPending} onClick={() => void ask()}>
            Take the flyer down
          </Button>
        </Group>
      )}
    </Stack>
  );
}
