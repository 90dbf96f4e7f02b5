import { Anchor, Badge, Button, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { groupKindOf, type StaffGroup } from '@parish/contract';
import { Link } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/numbers';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { GroupDialog } from './group-dialog';
import { kindWords } from './kind-words';
import { useGroups } from './use-groups';

export function GroupsPage() {
  const query = useGroups();
  const isStaff = useGrant().role !== 'leader';
  const [isCreating, dialog] = useDisclosure();

  return (
    <Page
      title="Groups"
      description={
        isStaff
          ? 'People join a group or are added to it, and get the messages that you send to it.'
          : 'The groups that you lead.'
      }
      actions={isStaff && <Button onClick={dialog.open}>New group</Button>}
    >
      <QueryState query={query}>{(groups) => <GroupTable groups={groups} />}</QueryState>
      {isCreating && <GroupDialog onClose={dialog.close} />}
    </Page>
  );
}

function GroupTable({ groups }: { groups: StaffGroup[] }) {
  if (groups.length === 0) {
    return (
      <EmptyState title="No groups yet">
        Start with one that already meets, such as the choir or the lectors.
      </EmptyState>
    );
  }

  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="50%">Group</Table.Th>
          <Table.Th>Joining</Table.Th>
          <Table.Th ta="right">Members</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {groups.map((group) => (
          <Table.Tr key={group.id}>
            <Table.Td>
              <Anchor component={Link} to={group.id} fw={600}>
                {group.name}
              </Anchor>
              <Text size="sm" c="dimmed" lineClamp={1}>
                {group.description}
              </Text>
            </Table.Td>
            <Table.Td>
              {joiningOf(group)}{' '}
              {group.requestCount > 0 && <Badge ml="xs">{group.requestCount} waiting</Badge>}
            </Table.Td>
            <Table.Td ta="right">{formatCount(group.memberCount)}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function joiningOf(group: StaffGroup): string {
  return group.archived ? 'Archived' : kindWords[groupKindOf(group)].name;
}
