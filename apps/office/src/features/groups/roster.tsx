import { Button, Group, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { GroupMember, StaffGroup } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { ParishTime } from '../../ui/parish-time';
import { Section } from '../../ui/section';
import { AddMemberDialog } from './add-member-dialog';
import { refreshGroups } from './use-groups';

interface RosterProps {
  group: StaffGroup;
  people: GroupMember[];
}

export function Roster({ group, people }: RosterProps) {
  const waiting = people.filter(({ status }) => status === 'requested');
  const members = people.filter(({ status }) => status === 'member');
  const [isAdding, dialog] = useDisclosure();

  const add = !group.archived && (
    <Button variant="default" onClick={dialog.open}>
      Add someone
    </Button>
  );

  return (
    <>
      {waiting.length > 0 && (
        <Section title="Asking to join">
          <People group={group} people={waiting} />
        </Section>
      )}

      <Section title="Members" actions={add}>
        {members.length > 0 ? (
          <People group={group} people={members} />
        ) : (
          <Text c="dimmed">
            Nobody yet.{' '}
            {group.isPrivate
              ? 'A private group has only those whom you add.'
              : 'Add someone, or let people join in the app.'}
          </Text>
        )}
        {isAdding && <AddMemberDialog group={group} onClose={dialog.close} />}
      </Section>
    </>
  );
}

function People({ group, people }: RosterProps) {
  return (
    <Table>
      <Table.Tbody>
        {people.map((person) => (
          <PersonRow key={person.userId} group={group} person={person} />
        ))}
      </Table.Tbody>
    </Table>
  );
}

function PersonRow({ group, person }: { group: StaffGroup; person: GroupMember }) {
  const { api, queryClient } = useServices();
  const name = person.displayName ?? 'Someone with no name given';
  const isWaiting = person.status === 'requested';
  const dismissal = isWaiting ? 'Decline' : 'Remove';

  const approve = useMutation({
    mutationFn: () => api.approveGroupMember(group.id, person.userId),
    onSuccess: () => refreshGroups(queryClient),
  });
  const remove = useMutation({
    mutationFn: () =>
      isWaiting
        ? api.declineRequest(group.id, person.userId)
        : api.removeGroupMember(group.id, person.userId),
    onSuccess: () => refreshGroups(queryClient),
  });

  async function askToRemove() {
    const agreed = await confirm({
      title: `${dismissal} ${person.displayName ?? 'this person'}?`,
      message: `They will not get the messages of ${group.name}.`,
      confirmLabel: dismissal,
    });
    if (agreed) remove.mutate();
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        {name}
        <Text size="sm" c="dimmed">
          {isWaiting ? 'Asked' : 'Joined'} <ParishTime instant={person.joinedAt} />
        </Text>
        <ErrorText error={approve.error ?? remove.error} />
      </Table.Th>
      <Table.Td>
        <Group justify="flex-end" gap="xs">
          {isWaiting && (
            <Button variant="default" loading={approve.isPending} onClick={() => approve.mutate()}>
              Approve
            </Button>
          )}
          <Button variant="subtle" loading={remove.isPending} onClick={() => void askToRemove()}>
            {dismissal}
          </Button>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}
