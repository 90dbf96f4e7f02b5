import { Button, Group, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { StaffChurch, StaffParish } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { Section } from '../../ui/section';
import { ChurchDialog } from './church-dialog';
import { refreshParishDetails } from './use-parish-details';

export function OtherChurches({ parish }: { parish: StaffParish }) {
  const [isAdding, dialog] = useDisclosure();

  return (
    <Section
      title="Other churches"
      actions={
        <Button variant="default" onClick={dialog.open}>
          Add a church
        </Button>
      }
    >
      {parish.churches.length === 0 ? (
        <Text c="dimmed">Add a mission or a second church, and events can be held there.</Text>
      ) : (
        <Table>
          <Table.Tbody>
            {parish.churches.map((church) => (
              <ChurchRow key={church.id} parish={parish} church={church} />
            ))}
          </Table.Tbody>
        </Table>
      )}

      {isAdding && <ChurchDialog parish={parish} onClose={dialog.close} />}
    </Section>
  );
}

function ChurchRow({ parish, church }: { parish: StaffParish; church: StaffChurch }) {
  const { api, queryClient } = useServices();
  const [isEditing, dialog] = useDisclosure();
  const remove = useMutation({
    mutationFn: () => api.removeChurch(church.id),
    onSuccess: () => refreshParishDetails(queryClient),
  });

  async function askToRemove() {
    const agreed = await confirm({
      title: `Remove ${church.name}?`,
      message: 'It will no longer be listed with the parish.',
      confirmLabel: 'Remove',
    });
    if (agreed) remove.mutate();
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        {church.name}
        <Text size="sm" c="dimmed">
          {church.street}, {church.city}
        </Text>
        <ErrorText error={remove.error} />
      </Table.Th>
      <Table.Td>
        <Group justify="flex-end" gap="xs">
          <Button variant="subtle" onClick={dialog.open}>
            Edit
          </Button>
          <Button variant="subtle" loading={remove.isPending} onClick={() => void askToRemove()}>
            Remove
          </Button>
        </Group>

        {isEditing && <ChurchDialog parish={parish} church={church} onClose={dialog.close} />}
      </Table.Td>
    </Table.Tr>
  );
}
