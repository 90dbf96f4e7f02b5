import { Button, Group, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Church, Parish } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../data/api';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { Section } from '../../ui/section';
import { ChurchDialog } from './church-dialog';
import { refreshParishDetails } from './use-parish-details';

export function OtherChurches({ parish }: { parish: Parish }) {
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
              <ChurchRow key={church.id} church={church} />
            ))}
          </Table.Tbody>
        </Table>
      )}

      {isAdding && (
        <ChurchDialog
          title="Add a church"
          initial={{
            name: '',
            street: '',
            city: parish.city,
            region: parish.region,
            postalCode: '',
          }}
          save={(details) => api.addChurch(parish.id, details)}
          onClose={dialog.close}
        />
      )}
    </Section>
  );
}

function ChurchRow({ church }: { church: Church }) {
  const [isEditing, dialog] = useDisclosure();
  const remove = useMutation({
    mutationFn: () => api.removeChurch(church.id),
    onSuccess: refreshParishDetails,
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

        {isEditing && (
          <ChurchDialog
            title="Edit the church"
            initial={church}
            save={(details) => api.editChurch(church.id, details)}
            onClose={dialog.close}
          />
        )}
      </Table.Td>
    </Table.Tr>
  );
}
