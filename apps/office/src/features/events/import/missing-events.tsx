import { Table } from '@mantine/core';
import type { EventSummary } from '@parish/contract/office';
import { formatCount } from '../../../ui/numbers';
import { ScrollingTable } from '../../../ui/scrolling-table';
import { EventLines } from './event-lines';

const mostShown = 100;

export function MissingEvents({ events }: { events: EventSummary[] }) {
  return (
    <ScrollingTable label="No longer in the file">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>No longer in the file</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {events.slice(0, mostShown).map((event, index) => (
          <Table.Tr key={index}>
            <Table.Td>
              <EventLines event={event} />
            </Table.Td>
          </Table.Tr>
        ))}
        {events.length > mostShown && (
          <Table.Tr>
            <Table.Td>And {formatCount(events.length - mostShown)} more</Table.Td>
          </Table.Tr>
        )}
      </Table.Tbody>
    </ScrollingTable>
  );
}
