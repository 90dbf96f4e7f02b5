import { Button, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { appointedAddress, type StaffGroup } from '@parish/contract';
import type { Leader } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { Section } from '../../ui/section';
import { AppointLeaderDialog } from './appoint-leader-dialog';
import { refreshGroups } from './use-groups';

export function Leaders({ group, leaders }: { group: StaffGroup; leaders: Leader[] }) {
  const isAdmin = useGrant().role === 'admin';
  const [isAppointing, dialog] = useDisclosure();

  const appoint = isAdmin && !group.archived && (
    <Button variant="default" onClick={dialog.open}>
      Appoint a leader
    </Button>
  );

  return (
    <Section title="Leaders" actions={appoint}>
      {leaders.length > 0 ? (
        <Table>
          <Table.Tbody>
            {leaders.map((leader) => (
              <LeaderRow key={leader.userId} leader={leader} isRemovable={isAdmin} />
            ))}
          </Table.Tbody>
        </Table>
      ) : (
        <Text c="dimmed">
          None yet. An admin can appoint a volunteer to write to this group and keep its roster.
        </Text>
      )}
      {isAppointing && <AppointLeaderDialog group={group} onClose={dialog.close} />}
    </Section>
  );
}

function LeaderRow({ leader, isRemovable }: { leader: Leader; isRemovable: boolean }) {
  const { api, queryClient } = useServices();
  const address = appointedAddress({ email: leader.email, phone: null });
  const name = leader.displayName ?? address;

  const remove = useMutation({
    mutationFn: () => api.removeLeader(leader.groupId, leader.userId),
    onSuccess: () => refreshGroups(queryClient),
  });

  async function askToRemove() {
    const agreed = await confirm({
      title: `Remove ${name} as a leader?`,
      message:
        'They can no longer write to the group or see its roster, and are signed out everywhere. What they sent stays.',
      confirmLabel: 'Remove',
    });
    if (agreed) remove.mutate();
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        {name}
        {leader.displayName && (
          <Text size="sm" c="dimmed">
            {address}
          </Text>
        )}
        <ErrorText error={remove.error} />
      </Table.Th>
      <Table.Td ta="right">
        {isRemovable && (
          <Button variant="subtle" loading={remove.isPending} onClick={() => void askToRemove()}>
            Remove
          </Button>
        )}
      </Table.Td>
    </Table.Tr>
  );
}
