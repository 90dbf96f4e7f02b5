import { Table, Text } from '@mantine/core';
import type { Disagreement } from '@parish/contract/office';
import { ScrollingTable } from '../../../ui/scrolling-table';
import { EventLines } from './event-lines';

export function Disagreements({ disagreements = [] }: { disagreements?: Disagreement[] }) {
  if (disagreements.length === 0) return null;

  return (
    <>
      <div>
        <Text fw={600}>Changed both here and in the calendar</Text>
        <Text c="dimmed">
          Your change stays. If the calendar is right, correct the event under Events.
        </Text>
      </div>
      <ScrollingTable label="Changed in both places">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="50%">Parishioners see</Table.Th>
            <Table.Th>The calendar says</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {disagreements.map(({ here, there }, index) => (
            <Table.Tr key={index}>
              <Table.Td valign="top">
                <EventLines event={here} />
              </Table.Td>
              <Table.Td valign="top">
                <EventLines event={there} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </ScrollingTable>
    </>
  );
}
