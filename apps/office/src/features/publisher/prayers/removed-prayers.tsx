import { Button, Stack, Table, Text, VisuallyHidden } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { ErrorText } from '../../../ui/error-text';
import { toast } from '../../../ui/toast';
import { languageNames } from '../language-names';
import type { RemovedPrayer } from './use-prayers';

export function RemovedPrayers({ prayers }: { prayers: RemovedPrayer[] }) {
  if (prayers.length === 0) {
    return (
      <Text c="dimmed">A prayer that you remove is kept here, so that you can restore it.</Text>
    );
  }

  return (
    <Stack gap="sm">
      <Text c="dimmed">A restored prayer comes back as it was, and people’s stars with it.</Text>
      <Table layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Prayer</Table.Th>
            <Table.Th w="8rem">Language</Table.Th>
            <Table.Th w="10rem">
              <VisuallyHidden>Actions</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {prayers.map((prayer) => (
            <Table.Tr key={prayer.id + prayer.language}>
              <Table.Td lang={prayer.language}>
                <Text fw={600}>{prayer.title}</Text>
                <Text ff="heading" c="dimmed" lineClamp={1}>
                  {prayer.text}
                </Text>
              </Table.Td>
              <Table.Td>{languageNames[prayer.language]}</Table.Td>
              <Table.Td ta="right">
                <RestoreButton prayer={prayer} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Stack>
  );
}

export function RestoreButton({ prayer }: { prayer: RemovedPrayer }) {
  const { api, queryClient } = useServices();
  const restoring = useMutation({
    mutationFn: () => api.restorePrayer(prayer),
    onSuccess: () => toast(`Restored ${prayer.title}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['publisher', 'prayers'] }),
  });

  return (
    <>
      <Button
        variant="default"
        size="compact-md"
        aria-label={`Restore ${prayer.title}`}
        loading={restoring.isPending}
        onClick={() => restoring.mutate()}
      >
        Restore
      </Button>
      <ErrorText error={restoring.error} />
    </>
  );
}
