import { Button, Group, Table, Text } from '@mantine/core';
import { appointedAddress, type StaffMember } from '@parish/contract';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { roleWords } from './role-words';
import { useChangeRole, useRemove } from './use-staff';

export function StaffRow({ member }: { member: StaffMember }) {
  const changeRole = useChangeRole(member);
  const remove = useRemove();

  const address = appointedAddress(member);
  const name = member.displayName ?? address;
  const otherRole = member.role === 'admin' ? 'editor' : 'admin';

  async function askToChangeRole() {
    const agreed = await confirm({
      title: `Make ${name} an ${otherRole}?`,
      message: roleWords[otherRole].meaning,
      confirmLabel: `Make ${otherRole}`,
    });
    if (agreed) changeRole.mutate(otherRole);
  }

  async function askToRemove() {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message:
        'They lose the parish’s desk at once, and are signed out everywhere. What they published stays.',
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
          {member.displayName && ` · ${address}`}
        </Text>
        <ErrorText error={remove.error ?? changeRole.error} />
      </Table.Th>
      <Table.Td>
        <Group justify="flex-end" gap="xs">
          <Button
            variant="subtle"
            size="compact-md"
            loading={changeRole.isPending}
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
