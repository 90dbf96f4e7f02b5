import { Table } from '@mantine/core';
import type { CalendarReport } from '@parish/contract/office';
import { ScrollingTable } from '../../../ui/scrolling-table';
import { categoryNames } from '../words';

export function NewTitles({ report: { titles = [] } }: { report: CalendarReport }) {
  if (titles.length === 0) return null;

  return (
    <ScrollingTable label="To be added">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>To be added</Table.Th>
          <Table.Th>Kind</Table.Th>
          <Table.Th>Public</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {titles.map(({ title, count, category, held }) => (
          <Table.Tr key={title}>
            <Table.Td>{count > 1 ? `${title} (${count})` : title}</Table.Td>
            <Table.Td>{categoryNames[category]}</Table.Td>
            <Table.Td>{held ? 'When you approve it' : 'At once'}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </ScrollingTable>
  );
}
