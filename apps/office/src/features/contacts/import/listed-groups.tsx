import { Table, Text } from '@mantine/core';
import type { ContactReport } from '@parish/contract/office';
import { formatCount } from '../../../ui/numbers';
import { ScrollingTable } from '../../../ui/scrolling-table';
import { Section } from '../../../ui/section';

const stateWords = {
  existing: 'Already one of your groups',
  new: 'New, and private',
  archived: 'Archived, so nobody is put in it',
};

export function ListedGroups({ groups }: Pick<ContactReport, 'groups'>) {
  if (groups.length === 0) return null;

  return (
    <Section title="Groups">
      <ScrollingTable label="Groups in the file">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Group</Table.Th>
            <Table.Th>Status</Table.Th>
            <Table.Th ta="right">New members</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {groups.map(({ name, state, added }) => (
            <Table.Tr key={name}>
              <Table.Td>{name}</Table.Td>
              <Table.Td>{stateWords[state]}</Table.Td>
              <Table.Td ta="right">{formatCount(added)}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </ScrollingTable>
      <Text c="dimmed" size="sm">
        Only staff and its members see a private group. Nobody who left a group, or was removed, is
        put back.
      </Text>
    </Section>
  );
}
