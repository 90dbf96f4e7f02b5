import { Button, Group, Table, Text } from '@mantine/core';
import type { StaffMember } from '@parish/contract';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { roleWords } from './role-words';
import { useAppoint, useRemove } from './use-staff';

export function StaffRow({ member }: { member: StaffMember }) {
  const appoint = useAppoint(member.parishId);
  const remove = useRemove();

  const name = member.displayName ?? member.email;
  const otherRole = member.role === 'admin' ? 'editor' : 'admin';

  async function askToChangeRole() {
    const agreed = await confirm({
      title: `Make ${name} an ${otherRole}?`,
      message: roleWords[otherRole].meaning,
      confirmLabel: `Make ${otherRole}`,
    });
    if (agreed) appoint.mutate({ email: member.email, role: otherRole });
  }

  async function askToRemove() {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message: 'They lose the parish’s desk at once. What they published stays.',
      confirmLabel: 'Remove',
    });
    if (agreed) remove.mutate(member);
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        {name}
        <Text size="sm" c="dimmed">
          {roleWords[member.role].name}
          {member.displayName && ` · ${member.email}`}
        </Text>
        <ErrorText error={remove.error ?? appoint.error} />
      </Table.Th>
      <Table.Td>
        <Group justify="flex-end" gap="xs">
          <Button
            variant="subtle"
            size="compact-md"
            loading={appoint.isPending}
            onClick={() => void askToChangeRole()}
          >
            Make {otherRole}
          </Button>
          <Button
            variant="subtle"
            size="compact-md"
            loading={remove.isPending}
            onClick={() => void askToRemove()}
          >
            Remove
          </Button>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}
